import { type ReactNode, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { font } from "../../../constants/tokens";
import { serverHealth } from "../../api/auth";
import { explain, useTask } from "../../hooks/useTask";
import { hostedSignIn } from "../../lib/hostedSignIn";
import { useObserved, useSession } from "../../store/session";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { WaitingWork } from "../sync/WaitingWork";
import { ServerSetup } from "./ServerSetup";
import { Welcome } from "./Welcome";

export function SignInScreen(): ReactNode {
  const session = useSession();
  const { server, lapsed } = useObserved(session.state);
  const [fault, setFault] = useState<string>();
  const [moving, setMoving] = useState(false);
  const signIn = useTask(
    async (address: string) => {
      setFault(undefined);
      // Asked first, so that a server that is down shows here and not as a browser's error page.
      await session.connect(address).call(serverHealth);
      const proof = await hostedSignIn(address);
      if (proof) await session.signIn(address, proof);
      else setFault("Sign-in was not finished.");
    },
    (error) => setFault(explain(error)),
  );

  if (!server || moving)
    return <ServerSetup onDone={() => (setMoving(false), setFault(undefined))} />;
  return (
    <Welcome
      title="Welcome"
      line="Sign in with your company account. We send you a code, so there is no password."
    >
      {lapsed && !fault && (
        <Notice tone="info" message="Your session has ended. Sign in again to go on." />
      )}
      {!!fault && <Notice tone="bad" message={fault} />}
      <WaitingWork />
      <Button
        label={fault ? "Try again" : "Sign in"}
        icon="log-in-outline"
        busy={signIn.busy}
        onPress={() => signIn.run(server)}
      />
      {!session.fixedServer && (
        <View>
          <Text style={styles.server}>{server}</Text>
          <Button
            look="plain"
            label="Change server"
            disabled={signIn.busy}
            onPress={() => setMoving(true)}
          />
        </View>
      )}
    </Welcome>
  );
}

const styles = StyleSheet.create({
  server: { ...font.line, textAlign: "center" },
});
