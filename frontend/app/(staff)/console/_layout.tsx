export { ConsoleShell as default } from "../../../src/components/console/ConsoleShell";
