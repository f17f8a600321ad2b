export { CustodyPage as default } from "../../../src/components/console/custody/CustodyPage";
