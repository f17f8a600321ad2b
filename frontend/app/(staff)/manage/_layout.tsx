import type { ReactNode } from "react";
import { GuardedStack } from "../../../src/components/GuardedStack";

export default function ManageLayout(): ReactNode {
  return <GuardedStack only="admin" />;
}
