import { DeliverStep } from "../../../src/components/mailroom/DeliverStep";
import { onChosenParcels } from "../../../src/components/parcels/ChosenParcels";

export default onChosenParcels(DeliverStep);
