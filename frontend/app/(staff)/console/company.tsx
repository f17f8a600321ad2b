export { CompanyPage as default } from "../../../src/components/console/company/CompanyPage";
