import type { ReactNode } from "react";
import { GuardedStack } from "../../../src/components/GuardedStack";

export default function CounterLayout(): ReactNode {
  return <GuardedStack only="click_collect" />;
}
