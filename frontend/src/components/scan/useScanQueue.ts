import { useRef, useState } from "react";
import { useLatest } from "../../hooks/useLatest";
import { explain } from "../../hooks/useTask";
import { type ScanSignal, signalScan } from "../../lib/feedback";
import type { NoticeProps } from "../Notice";
import type { Scan, ScanAnswer } from "./Scanner";

export type Answering = ScanAnswer | Promise<ScanAnswer>;

export const SIGNAL_TONES: Record<ScanSignal, NoticeProps["tone"]> = {
  good: "good",
  duplicate: "warning",
  refused: "bad",
};

export function refusalOf(error: unknown): ScanAnswer {
  return { signal: "refused", message: explain(error) };
}

export interface ScanQueue {
  take(scan: Scan): Promise<ScanSignal>;
  /** What to show of the last answer. */
  notice: NoticeProps | undefined;
}

/** Answers scans one at a time, in order, each with its sound. */
export function useScanQueue(onScan: (scan: Scan) => Answering): ScanQueue {
  const [notice, setNotice] = useState<NoticeProps>();
  const queue = useRef<Promise<unknown>>(Promise.resolve());
  // The web camera keeps the first callback that it is given.
  const latest = useLatest(onScan);

  function show({ signal, message, offer }: ScanAnswer): ScanSignal {
    const action = offer && {
      label: offer.label,
      onPress: () => (setNotice(undefined), inTurn(offer.take)),
    };
    signalScan(signal);
    setNotice(message ? { tone: SIGNAL_TONES[signal], message, action } : undefined);
    return signal;
  }

  function inTurn(work: () => Answering): Promise<ScanSignal> {
    const done = queue.current.then(work).catch(refusalOf).then(show);
    queue.current = done;
    return done;
  }

  return { take: (scan) => inTurn(() => latest.current(scan)), notice };
}
