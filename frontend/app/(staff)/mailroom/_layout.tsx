import type { ReactNode } from "react";
import { GuardedStack } from "../../../src/components/GuardedStack";

export default function MailroomLayout(): ReactNode {
  return <GuardedStack only="internal_ops" />;
}
