export { LogPage as default } from "../../../src/components/console/company/LogPage";
