import type { StorageLocation } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { likelyBin } from "../../services/bins";
import { useBins } from "../../store/bins";
import { useWorkView } from "../../store/shift";
import { Card, Section } from "../Card";
import { BinRow } from "../directory/BinRow";
import { BinSheet } from "../directory/BinSheet";
import type { ChosenProps } from "../parcels/ChosenParcels";
import { ConfirmStep } from "../parcels/ConfirmStep";
import { answerBin, NOT_A_BIN } from "../scan/answerBin";
import { type ScanAnswer, Scanner } from "../scan/Scanner";

const WORDS = {
  held: { title: "Hold for pickup", confirm: "Confirm hold", done: "Held for pickup" },
  transferred_mailroom: {
    title: "Transfer to mailroom",
    confirm: "Confirm transfer",
    done: "Transferred to the mailroom",
  },
};

/** Puts parcels somewhere, with the likely place already chosen. */
function PlaceStep({ parcels, status }: ChosenProps & { status: keyof typeof WORDS }): ReactNode {
  const view = useWorkView();
  const bins = useBins();
  const [bin, setBin] = useState<StorageLocation | undefined>(() =>
    likelyBin(parcels[0], status, view.parcels(), bins),
  );
  const [choosing, setChoosing] = useState(false);

  function pick(scanned: StorageLocation): ScanAnswer {
    setBin(scanned);
    setChoosing(false);
    return { signal: "good" };
  }

  return (
    <>
      <ConfirmStep
        parcels={parcels}
        {...WORDS[status]}
        intentFor={({ id }, note) => ({
          type: `package.${status}`,
          recordId: id,
          values: { locationId: bin?.id, note },
        })}
      >
        {bin && (
          <Card flush>
            <BinRow bin={bin} caption="Location" onPress={() => setChoosing(true)} />
          </Card>
        )}
        {bins.length > 0 && (
          <Section
            title={bin ? "Or scan a bin" : "Scan a bin"}
            link={bin ? undefined : { label: "Choose", onPress: () => setChoosing(true) }}
          >
            <Scanner
              compact
              noTyping
              label="Bin"
              onScan={(scan) => answerBin(scan, bins, pick) ?? NOT_A_BIN}
            />
          </Section>
        )}
      </ConfirmStep>
      {choosing && <BinSheet bins={bins} onPick={setBin} onClose={() => setChoosing(false)} />}
    </>
  );
}

export const HoldStep = (props: ChosenProps): ReactNode => <PlaceStep {...props} status="held" />;
export const TransferStep = (props: ChosenProps): ReactNode => (
  <PlaceStep {...props} status="transferred_mailroom" />
);
