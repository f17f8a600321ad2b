export { MasterPage as default } from "../../../../src/components/console/records/MasterPages";
