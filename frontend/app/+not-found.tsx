import { router } from "expo-router";
import type { ReactNode } from "react";
import { Welcome } from "../src/components/account/Welcome";
import { Button } from "../src/components/Button";

export default function NotFound(): ReactNode {
  return (
    <Welcome title="No such page" line="The link may be old or mistyped.">
      <Button label="Go to the start" onPress={() => router.replace("/")} />
    </Welcome>
  );
}
