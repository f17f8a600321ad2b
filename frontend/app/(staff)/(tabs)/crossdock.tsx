export { DockHome as default } from "../../../src/components/dock/DockHome";
