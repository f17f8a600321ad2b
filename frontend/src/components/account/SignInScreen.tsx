import { type ReactNode, useState } from "react";
import { serverHealth } from "../../api/auth";
import { explain, useTask } from "../../hooks/useTask";
import { hostedSignIn } from "../../lib/hostedSignIn";
import { useObserved, useSession } from "../../store/session";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { Welcome } from "./Welcome";

export function SignInScreen(): ReactNode {
  const session = useSession();
  const { server, lapsed } = useObserved(session.state);
  const [fault, setFault] = useState<string>();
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

  return (
    <Welcome
      title="Welcome"
      line="Sign in with your company account. We send you a code, so there is no password."
    >
      {lapsed && !fault && (
        <Notice tone="info" message="Your session has ended. Sign in again to go on." />
      )}
      {!!fault && <Notice tone="bad" message={fault} />}
      {server && (
        <Button
          label={fault ? "Try again" : "Sign in"}
          icon="log-in-outline"
          busy={signIn.busy}
          onPress={() => signIn.run(server)}
        />
      )}
    </Welcome>
  );
}
