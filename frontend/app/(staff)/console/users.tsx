export { UsersPage as default } from "../../../src/components/console/people/UsersPage";
