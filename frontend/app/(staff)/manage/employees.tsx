export { EmployeeList as default } from "../../../src/components/directory/AdminLists";
