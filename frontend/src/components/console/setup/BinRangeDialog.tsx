import {
  binName,
  type BinPlace,
  type BinRange,
  binsInRange,
  countOf,
  Refusal,
  SIZE_NAMES,
} from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../../constants/tokens";
import { binGeneration } from "../../../api/directory";
import { useEntry } from "../../../hooks/useEntry";
import { useAdminChange } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { optionsOf } from "../../Chips";
import { ChoiceField, Field } from "../../Field";
import { FormDialog } from "../../FormDialog";
import { Notice } from "../../Notice";
import { ToggleField } from "../../Toggle";

/** None while the ranges are half typed. Saving says what is wrong with them. */
function binsSoFar(range: Pick<BinRange, "zones" | "shelves" | "bins">): BinPlace[] {
  try {
    return binsInRange(range);
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

export function BinRangeDialog({
  siteId,
  onClose,
}: {
  siteId: string;
  onClose(): void;
}): ReactNode {
  const send = useAdminChange();
  const { toast } = usePrompts();
  const entry = useEntry(
    { zones: "", shelves: "", bins: "", size: "M", chilled: false },
    async (range) => {
      const { added, existing } = await send(binGeneration({ ...range, siteId }));
      toast(
        `${countOf(added, "location")} added${existing > 0 ? `, ${countOf(existing, "was", "were")} there already` : ""}`,
      );
      onClose();
    },
  );
  const { form } = entry;
  const names = binsSoFar(form.watch()).map(binName);
  const shown = names.length > 3 ? [names[0], names[1], "…", names.at(-1)] : names;

  return (
    <FormDialog title="Generate bins" confirm="Generate" entry={entry} onClose={onClose}>
      <Text style={font.line}>
        Each takes a range, a list or both, such as 01-12 or A-C, Cold. Bins that exist stay as they
        are.
      </Text>
      <Field form={form} name="zones" label="Zones" placeholder="Such as A-C" autoFocus />
      <Field form={form} name="shelves" label="Shelves in each zone" placeholder="Such as 1-10" />
      <Field form={form} name="bins" label="Bins on each shelf" placeholder="Such as 1-20" />
      {names.length > 0 && (
        <Notice tone="info" message={`${countOf(names.length, "bin")}: ${shown.join(", ")}`} />
      )}
      <ChoiceField form={form} name="size" label="Size" options={optionsOf(SIZE_NAMES)} />
      <ToggleField form={form} name="chilled" label="Chilled" />
    </FormDialog>
  );
}
