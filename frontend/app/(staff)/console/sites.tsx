export { SitesPage as default } from "../../../src/components/console/company/SitesPage";
