export { CollectScreen as default } from "../../../src/components/mailroom/DeskPickup";
