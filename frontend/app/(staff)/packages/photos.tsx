import { PhotoStep } from "../../../src/components/parcels/PhotoStep";
import { onChosenParcels } from "../../../src/components/parcels/ChosenParcels";

export default onChosenParcels(PhotoStep);
