export { FindMasterScreen as default } from "../../../src/components/dock/FindMasterScreen";
