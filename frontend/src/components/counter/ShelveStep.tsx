import { binName, type Parcel, SIZE_NAMES, type StorageLocation } from "@handtrail/domain";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { explain, useTask } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { binLoads, type Goods, goodsOf, suggestBins } from "../../services/shelving";
import { useBins } from "../../store/bins";
import { usePrompts } from "../../store/prompts";
import { useShift, useWorkView } from "../../store/shift";
import { Blank } from "../Blank";
import { Button } from "../Button";
import { Section } from "../Card";
import { optionsOf } from "../Chips";
import { BinSheet } from "../directory/BinSheet";
import { ChoiceBox, FieldRow } from "../Field";
import { answerBin, NOT_A_BIN } from "../scan/answerBin";
import { type ScanAnswer, Scanner } from "../scan/Scanner";
import { Screen } from "../Screen";
import { Toggle } from "../Toggle";
import { BinChoice } from "./BinChoice";
import type { OrderProps } from "./onOrder";
import { ShelfList } from "./ShelfList";

const WORDS = {
  shelved: { title: "Shelve", confirm: "Shelve in", done: "Shelved in" },
  relocated: { title: "Relocate", confirm: "Move to", done: "Moved to" },
};

/** Puts an order's parcels in a bin, with the best one already chosen. */
function BinStep({
  order,
  file: { parcels },
  move,
}: OrderProps & { move: keyof typeof WORDS }): ReactNode {
  const shift = useShift();
  const view = useWorkView();
  const { ask, toast } = usePrompts();
  const bins = useBins(order.siteId);
  const loads = useMemo(() => binLoads(view.parcels()), [view]);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [stated, setStated] = useState<Partial<Goods>>({});
  const [picked, setPicked] = useState<StorageLocation>();
  const [browsing, setBrowsing] = useState(false);
  const [fault, setFault] = useState<string>();

  const words = WORDS[move];
  const candidates = parcels.filter(({ locationId }) => !locationId === (move === "shelved"));
  const moving = candidates.filter(({ id }) => !leftOut.includes(id));
  const staying = parcels.filter((parcel) => !moving.includes(parcel));
  const goods = { ...goodsOf(moving), ...stated };
  const suggested = suggestBins(bins, loads, { ...goods, moving, staying });
  const bin = picked ?? suggested[0];

  const save = useTask(
    async (into: StorageLocation) => {
      const name = binName(into);
      const doubt = {
        title: `${name} is not chilled`,
        message: "These goods must be kept cold. Put them there anyway?",
        confirm: "Put them there",
        danger: true,
      };
      if (goods.chilled && !into.chilled && !(await ask(doubt))) return;
      const values = {
        locationId: into.id,
        packageIds: moving.map(({ id }) => id),
        ...(move === "shelved" ? goods : stated),
      };
      await shift.record({ type: `order.${move}`, recordId: order.id, values });
      toast(`${words.done} ${name}`);
      goBack();
    },
    (error) => setFault(explain(error)),
  );

  function pick(chosen: StorageLocation): ScanAnswer {
    setPicked(chosen);
    setFault(undefined);
    return { signal: "good" };
  }

  const toggle = ({ id }: Parcel): void =>
    setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]);

  const title = `${words.title} ${order.orderNo}`;
  if (bins.length === 0) {
    return (
      <Screen title={title}>
        <Blank
          icon="location-outline"
          title="No storage locations yet"
          hint="An admin adds them in Settings. You can notify the customer without one."
        />
      </Screen>
    );
  }
  return (
    <>
      <Screen
        title={title}
        fault={fault}
        footer={
          <Button
            delayActivation
            icon="checkmark-outline"
            label={bin ? `${words.confirm} ${binName(bin)}` : words.title}
            disabled={!bin || moving.length === 0}
            busy={save.busy}
            onPress={() => bin && save.run(bin)}
          />
        }
      >
        <Scanner
          compact
          noTyping
          label="Bin barcode"
          onScan={(scan) => answerBin(scan, bins, pick) ?? NOT_A_BIN}
        />
        {candidates.length === 1 && move === "relocated" && (
          <ShelfList parcels={candidates} rowProps={() => ({ caption: "Now in" })} />
        )}
        {candidates.length > 1 && (
          <ShelfList
            parcels={candidates}
            rowProps={(parcel) => ({
              checked: moving.includes(parcel),
              onPress: () => toggle(parcel),
            })}
          />
        )}
        <FieldRow>
          <ChoiceBox
            label="Size"
            options={optionsOf(SIZE_NAMES)}
            value={goods.size}
            onChange={(size) => setStated({ ...stated, size })}
          />
          <View style={styles.besideBox}>
            <Toggle
              label="Chilled"
              value={goods.chilled}
              onChange={(chilled) => setStated({ ...stated, chilled })}
            />
          </View>
        </FieldRow>
        <Section
          title="Scan a bin, or pick one"
          link={{ label: "All locations", onPress: () => setBrowsing(true) }}
        >
          <BinChoice suggested={suggested} chosen={bin} loads={loads} onPick={pick} />
        </Section>
      </Screen>
      {browsing && <BinSheet bins={bins} onPick={pick} onClose={() => setBrowsing(false)} />}
    </>
  );
}

export const ShelveStep = (props: OrderProps): ReactNode => <BinStep {...props} move="shelved" />;
export const RelocateStep = (props: OrderProps): ReactNode => (
  <BinStep {...props} move="relocated" />
);

const styles = StyleSheet.create({
  besideBox: { marginTop: "auto" },
});
