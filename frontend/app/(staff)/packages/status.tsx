import { StatusEventStep } from "../../../src/components/parcels/StatusEventStep";
import { onChosenParcels } from "../../../src/components/parcels/ChosenParcels";

export default onChosenParcels(StatusEventStep);
