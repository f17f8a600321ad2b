import {
  binName,
  countOf,
  type Parcel,
  standingName,
  type StorageLocation,
  type Tone,
} from "@handtrail/domain";
import { type ReactNode, useRef, useState } from "react";
import { useTask } from "../../hooks/useTask";
import {
  compareShelf,
  shelfCorrections,
  type ShelfLine,
  type Sighting,
} from "../../services/shelfCheck";
import { Observable } from "../../services/observable";
import type { WorkView } from "../../services/workView";
import { useBins } from "../../store/bins";
import { usePrompts } from "../../store/prompts";
import { useObserved } from "../../store/session";
import { useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button, TitleBarButton } from "../Button";
import { CardList, ListTools } from "../CardList";
import { BinSheet } from "../directory/BinSheet";
import { Notice } from "../Notice";
import { Pill, PillRow } from "../Pill";
import { answerBin } from "../scan/answerBin";
import { answerParcel } from "../scan/answerParcel";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { useKeptRefusals } from "../scan/useKeptRefusals";
import { Screen } from "../Screen";
import { binOf, ParcelRow, personOf } from "./ParcelRow";

const SIGHTINGS: Record<Sighting, { label: string; tone: Tone }> = {
  found: { label: "Found", tone: "good" },
  missing: { label: "Missing", tone: "bad" },
  misplaced: { label: "Misplaced", tone: "warning" },
  closed: { label: "Unexpected", tone: "neutral" },
};
const TALLIED = ["found", "missing", "misplaced"] as const;

interface Check {
  binId?: string;
  /** Undefined until the check of this bin has begun. */
  scannedIds?: string[];
  /** The record has been corrected, and nothing scanned since. */
  corrected?: boolean;
}

function linesOf(
  bin: StorageLocation | undefined,
  { scannedIds = [] }: Check,
  view: WorkView,
): ShelfLine[] {
  const scanned = scannedIds.flatMap((id) => view.parcel(id) ?? []);
  return bin ? compareShelf(bin, view.parcels(), scanned) : [];
}

function ShelfRow({
  line: { parcel, sighting },
  view,
}: {
  line: ShelfLine;
  view: WorkView;
}): ReactNode {
  const onRecord =
    sighting === "closed"
      ? standingName(parcel).toLowerCase()
      : (binOf(parcel, view.ledger) ?? "no bin");
  const isStray = sighting === "misplaced" || sighting === "closed";
  return (
    <ParcelRow
      parcel={parcel}
      view={view}
      facts={[isStray && `On record: ${onRecord}`, personOf(parcel, view.ledger)]}
      end={<Pill {...SIGHTINGS[sighting]} />}
    />
  );
}

/** What a bin holds by the record, and after its parcels are scanned, how the shelf differs. */
export function ShelfCheck({ binId }: { binId?: string }): ReactNode {
  const shift = useShift();
  const view = useWorkView();
  const bins = useBins();
  const { toast } = usePrompts();
  // Outside React's state, since a scan must see the one before it, rendered or not.
  const [state] = useState(() => new Observable<Check>({ binId }));
  const check = useObserved(state);
  const [choosing, setChoosing] = useState(false);
  const bin = bins.find(({ id }) => id === check.binId);
  const lines = linesOf(bin, check, view);
  const corrections =
    bin && check.scannedIds && !check.corrected ? shelfCorrections(bin, lines) : [];
  const setAside = useRef(new Map<string | undefined, Check>());

  /** A stray look at the next bin's barcode must not lose a check, so each bin's is kept. */
  function open(next: StorageLocation): ScanAnswer {
    setChoosing(false);
    setAside.current.set(state.get().binId, state.get());
    state.set(setAside.current.get(next.id) ?? { binId: next.id });
    return { signal: "good" };
  }

  function sight({ id, locationId }: Parcel): ScanAnswer {
    const { binId: openId, scannedIds = [] } = state.get();
    if (!openId) return { signal: "refused", message: "Scan the bin first, then its parcels." };
    state.set({ binId: openId, scannedIds: [...scannedIds, id] });
    return { signal: locationId === openId ? "good" : "duplicate" };
  }

  const { onScan, refusals } = useKeptRefusals(
    (scan) => answerBin(scan, bins, open) ?? answerParcel(scan, shift, sight),
  );
  const correct = useTask(async () => {
    await shift.record(...corrections);
    if (state.get() === check) state.set({ ...check, corrected: true });
    toast(`${countOf(corrections.length, "record")} corrected`);
  });

  const footer = check.scannedIds ? (
    <>
      <PillRow>
        {TALLIED.map((kind) => (
          <Pill
            key={kind}
            tone={SIGHTINGS[kind].tone}
            label={`${lines.filter(({ sighting }) => sighting === kind).length} ${kind}`}
          />
        ))}
      </PillRow>
      {corrections.length > 0 && (
        <Button
          label="Correct the record"
          icon="checkmark-outline"
          busy={correct.busy}
          onPress={correct.run}
        />
      )}
    </>
  ) : (
    lines.length > 0 && (
      <Button
        look="outline"
        label="The bin is empty"
        onPress={() => state.set({ ...check, scannedIds: [] })}
      />
    )
  );

  return (
    <>
      <Screen
        title={bin ? `Shelf check · ${binName(bin)}` : "Shelf check"}
        body="list"
        tools={
          <TitleBarButton
            icon="location-outline"
            label="Choose bin"
            onPress={() => setChoosing(true)}
          />
        }
        footer={footer}
      >
        <ListTools>
          <Scanner compact label={bin ? "Tracking number" : "Bin"} onScan={onScan} />
        </ListTools>
        <CardList
          items={lines}
          header={
            refusals ||
            (lines.length > 0 && !check.scannedIds && (
              <Notice
                tone="info"
                message={`${countOf(lines.length, "parcel")} on record. Scan all that the bin holds.`}
              />
            ))
          }
          row={(line) =>
            check.scannedIds ? (
              <ShelfRow line={line} view={view} />
            ) : (
              <ParcelRow parcel={line.parcel} view={view} />
            )
          }
          blank={
            <Blank
              icon="file-tray-stacked-outline"
              title={bin ? "Nothing is on record here" : "Scan a bin"}
              hint={
                bin ? "Scan what the bin holds, or the next bin." : "Then scan each parcel in it."
              }
            />
          }
        />
      </Screen>
      {choosing && <BinSheet bins={bins} onPick={open} onClose={() => setChoosing(false)} />}
    </>
  );
}
