export { SettingsHome as default } from "../../../src/components/account/SettingsHome";
