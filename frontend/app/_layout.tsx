import { fetch } from "expo/fetch";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { overHttp } from "../src/api/httpBackend";
import { Welcome } from "../src/components/account/Welcome";
import { AppRoot } from "../src/components/AppRoot";
import { Button } from "../src/components/Button";
import { homeServer } from "../src/lib/host";
import { thisDevice } from "../src/lib/thisDevice";
import { Session } from "../src/services/session";

const session = new Session(
  thisDevice,
  overHttp(fetch),
  process.env.EXPO_PUBLIC_SERVER_URL || homeServer,
);

export default function RootLayout(): ReactNode {
  return <AppRoot session={session} />;
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Welcome title="Something went wrong" line="Everything that you saved is still on this phone.">
      <Button label="Try again" onPress={retry} />
    </Welcome>
  );
}
