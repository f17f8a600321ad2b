export { RoundScreen as default } from "../../../src/components/mailroom/RoundScreen";
