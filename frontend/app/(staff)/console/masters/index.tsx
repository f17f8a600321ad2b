export { MasterListPage as default } from "../../../../src/components/console/records/MasterPages";
