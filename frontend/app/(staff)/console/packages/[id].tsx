export { ParcelPage as default } from "../../../../src/components/console/records/ParcelPages";
