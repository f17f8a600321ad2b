export { LocationList as default } from "../../../src/components/directory/AdminLists";
