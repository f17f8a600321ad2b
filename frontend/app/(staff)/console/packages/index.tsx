export { ParcelListPage as default } from "../../../../src/components/console/records/ParcelPages";
