export { EmployeesPage as default } from "../../../../src/components/console/setup/EmployeesPage";
