import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { Platform } from "react-native";
import { useProfile } from "../../store/shift";
import { Blank, Loading } from "../Blank";
import { Screen } from "../Screen";
import type * as ConsoleBundle from "./consoleBundle";

type ExportName = keyof typeof ConsoleBundle;

function LazyConsoleComponent({ exportName }: { exportName: ExportName }): ReactNode {
  // React.lazy caches a failed import, whereas a query can be retried.
  const bundle = useQuery({
    queryKey: ["console bundle"],
    queryFn: () => import("./consoleBundle"),
    staleTime: "static",
    gcTime: Infinity,
  });

  if (bundle.data) {
    const Component = bundle.data[exportName];
    return <Component />;
  }
  return (
    <Screen title="Admin console">
      {bundle.isFetching ? (
        <Loading />
      ) : (
        <Blank
          icon="cloud-offline-outline"
          tone="warning"
          title="Could not load the console"
          hint="Check the connection and try again. If Handtrail has just been updated, reload this page."
          action={{ label: "Try again", onPress: bundle.refetch }}
        />
      )}
    </Screen>
  );
}

/**
 * Creates a route that renders `exportName` from the console's bundle, which is imported on first
 * use. The console is for admins in a browser; on a phone, admins use the Settings tab.
 */
export function createConsoleRoute(exportName: ExportName): ComponentType {
  return function ConsoleRoute(): ReactNode {
    const { user } = useProfile();
    if (Platform.OS !== "web" || user.role !== "admin") return <Redirect href="/" />;
    return <LazyConsoleComponent exportName={exportName} />;
  };
}
