export { OrderPage as default } from "../../../../src/components/console/records/OrderPages";
