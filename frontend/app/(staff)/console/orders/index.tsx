export { OrderListPage as default } from "../../../../src/components/console/records/OrderPages";
