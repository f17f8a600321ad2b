export { PickupDesk as default } from "../../../src/components/counter/PickupDesk";
