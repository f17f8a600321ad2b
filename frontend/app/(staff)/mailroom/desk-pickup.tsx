import { DeskPickupStep } from "../../../src/components/mailroom/DeskPickup";
import { onChosenParcels } from "../../../src/components/parcels/ChosenParcels";

export default onChosenParcels(DeskPickupStep);
