export { MailroomHome as default } from "../../../src/components/mailroom/MailroomHome";
