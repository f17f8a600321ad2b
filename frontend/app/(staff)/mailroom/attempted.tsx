import { AttemptStep } from "../../../src/components/mailroom/AttemptStep";
import { onChosenParcels } from "../../../src/components/parcels/ChosenParcels";

export default onChosenParcels(AttemptStep);
