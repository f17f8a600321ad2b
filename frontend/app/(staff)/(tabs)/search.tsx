export { SearchHome as default } from "../../../src/components/search/SearchHome";
