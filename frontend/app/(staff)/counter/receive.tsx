export { ReceiveOrder as default } from "../../../src/components/counter/ReceiveOrder";
