import { createContext, useContext, useSyncExternalStore } from "react";
import type { Observable } from "../services/observable";
import type { Session } from "../services/session";

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error("There is no session above this screen.");
  return session;
}

export function useObserved<T>({ subscribe, get }: Observable<T>): T {
  return useSyncExternalStore(subscribe, get);
}
