import { companyChangeSchema, countOf, DAY, parseInput } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../../constants/tokens";
import { companyCalls } from "../../../api/company";
import { useEntry } from "../../../hooks/useEntry";
import { useAdminChange } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { useProfile, useShift } from "../../../store/shift";
import { Field } from "../../Field";
import { FormDialog } from "../../FormDialog";
import { Row } from "../../Row";
import { useWhen } from "../useWhen";
import { EditablePanel } from "./EditablePanel";

const WHAT_GOES = "Names, contacts, notes, signatures and photos";

function RetentionDialog({ onClose }: { onClose(): void }): ReactNode {
  const send = useAdminChange();
  const when = useWhen();
  const { device } = useShift();
  const { ask } = usePrompts();
  const current = useProfile().company.retentionDays;
  const agreesToErase = (days: number): Promise<boolean> =>
    ask({
      title: `Erase personal data after ${countOf(days, "day")}?`,
      message: `${WHAT_GOES} will be erased from everything that finished before ${when(device.now() - days * DAY)}, and from the rest as it grows that old. This cannot be undone.`,
      confirm: "Start erasing",
      danger: true,
    });
  const entry = useEntry({ retentionDays: String(current ?? "") }, async (values) => {
    const { retentionDays } = parseInput(companyChangeSchema, values);
    const erasesMore = retentionDays && retentionDays < (current ?? Infinity);
    if (erasesMore && !(await agreesToErase(retentionDays))) return;
    await send(companyCalls.change({ retentionDays }));
    onClose();
  });
  return (
    <FormDialog title="Retention" entry={entry} onClose={onClose}>
      <Text style={font.body}>
        {WHAT_GOES} are erased this long after a package or order finishes. What happened and when
        stays, and still verifies.
      </Text>
      <Field
        form={entry.form}
        name="retentionDays"
        label="Days to keep"
        inputMode="numeric"
        placeholder="Empty keeps everything"
        autoFocus
      />
    </FormDialog>
  );
}

export function RetentionPanel(): ReactNode {
  const { retentionDays } = useProfile().company;
  return (
    <EditablePanel title="Retention" form={RetentionDialog}>
      <Row
        icon="hourglass-outline"
        caption="Personal data in finished records"
        title={
          retentionDays
            ? `Erased after ${countOf(retentionDays, "day")}`
            : "Kept until you erase it"
        }
      />
    </EditablePanel>
  );
}
