import type { ReactNode } from "react";
import { GuardedStack } from "../../../src/components/GuardedStack";

export default function DockLayout(): ReactNode {
  return <GuardedStack only="crossdock" />;
}
