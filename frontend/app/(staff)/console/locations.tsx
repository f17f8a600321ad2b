export { LocationsPage as default } from "../../../src/components/console/setup/LocationsPage";
