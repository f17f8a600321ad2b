export { PhonesPage as default } from "../../../src/components/console/setup/PhonesPage";
