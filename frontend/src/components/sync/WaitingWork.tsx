import { countOf } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useLeftWork } from "../../store/leftWork";
import { useObserved, useSession } from "../../store/session";
import { Notice } from "../Notice";

/** For the sign-in screen: whose work this phone still holds. */
export function WaitingWork(): ReactNode {
  const current = useObserved(useSession().state).server;
  const [work] = useLeftWork();
  return work.map(({ server, userId, userName, count }) => (
    <Notice
      key={server + userId}
      tone="warning"
      icon="cloud-upload-outline"
      message={`Work is waiting on this phone: ${countOf(count, "change")} by ${userName}. It is kept until they sign in ${server === current ? "here" : `to ${server}`}.`}
    />
  ));
}
