export { ScanToOpen as default } from "../../../src/components/search/ScanToOpen";
