import { TransferStep } from "../../../src/components/mailroom/PlaceStep";
import { onChosenParcels } from "../../../src/components/parcels/ChosenParcels";

export default onChosenParcels(TransferStep);
