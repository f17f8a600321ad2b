import { Refusal } from "@handtrail/domain";
import { useRef, useState } from "react";
import { Unreachable } from "../api/backend";
import { usePrompts } from "../store/prompts";

/** An error in words for the user. Only ours are written for them. */
export function explain(error: unknown): string {
  return error instanceof Refusal || error instanceof Unreachable
    ? error.message
    : "Something went wrong. Try again.";
}

export interface Task<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
}

/** Runs a button's work once at a time, so that a double tap counts once. A failure shows as a toast. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Task<Args> {
  const { toast } = usePrompts();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      if (onError) onError(error);
      else toast(explain(error), "bad");
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, busy };
}
