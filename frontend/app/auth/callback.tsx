import { router } from "expo-router";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { type ReactNode, useEffect } from "react";
import { Welcome } from "../../src/components/account/Welcome";
import { Button } from "../../src/components/Button";

/** Where a browser's sign-in popup lands. It tells the window that opened it, which closes it. */
export default function SignInReturn(): ReactNode {
  useEffect(() => void maybeCompleteAuthSession(), []);
  return (
    <Welcome title="Signing you in" line="This window closes by itself. If it stays, start again.">
      <Button look="outline" label="Start again" onPress={() => router.replace("/")} />
    </Welcome>
  );
}
