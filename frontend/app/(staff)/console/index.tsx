export { OverviewPage as default } from "../../../src/components/console/overview/OverviewPage";
