import { useCallback, useEffect, useState } from "react";
import { type LeftWork, workLeftOn } from "../services/leftWork";
import { useSession } from "./session";

/** Everyone's waiting work on this phone, and how to read it afresh. */
export function useLeftWork(): [LeftWork[], () => Promise<void>] {
  const { device } = useSession();
  const [work, setWork] = useState<LeftWork[]>([]);
  const reload = useCallback(() => workLeftOn(device).then(setWork), [device]);
  useEffect(() => void reload(), [reload]);
  return [work, reload];
}
