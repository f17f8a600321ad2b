export { ImportPage as default } from "../../../../src/components/console/setup/ImportPage";
