import { type ReactNode, useState } from "react";
import { Section } from "../Card";
import { Notice } from "../Notice";
import type { Scan, ScanAnswer } from "./Scanner";
import { type Answering, refusalOf } from "./useScanQueue";

interface KeptRefusals {
  onScan(scan: Scan): Answering;
  /** For the head of the screen's list. */
  refusals: ReactNode;
}

/** For scans that come in a stream: a refusal stays on show, where the next answer would replace it. */
export function useKeptRefusals(answer: (scan: Scan) => Answering): KeptRefusals {
  const [kept, setKept] = useState<ScanAnswer[]>([]);
  const besides = (answers: ScanAnswer[], message?: string): ScanAnswer[] =>
    answers.filter((other) => other.message !== message);

  async function keeping(work: () => Answering): Promise<ScanAnswer> {
    const given = await Promise.resolve().then(work).catch(refusalOf);
    if (given.signal !== "refused") return given;
    setKept((earlier) => [given, ...besides(earlier, given.message)]);
    return { signal: "refused" };
  }

  return {
    onScan: (scan) => keeping(() => answer(scan)),
    refusals: kept.length > 0 && (
      <Section title="Refused" link={{ label: "Dismiss", onPress: () => setKept([]) }}>
        {kept.map(({ message = "", offer }) => (
          <Notice
            key={message}
            tone="bad"
            message={message}
            action={
              offer && {
                label: offer.label,
                onPress: () => (setKept(besides(kept, message)), keeping(offer.take)),
              }
            }
          />
        ))}
      </Section>
    ),
  };
}
