import { type Master, type MasterPaper, paperFileName, paperUrl } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useTask } from "../../hooks/useTask";
import { printPdf } from "../../lib/documents";
import type { Shift } from "../../services/shift";
import { useShift } from "../../store/shift";
import { Button, ButtonRow } from "../Button";

export async function printPaper(shift: Shift, master: Master, paper: MasterPaper): Promise<void> {
  const bytes = await shift.online(`Printing a ${paper}`, (backend) =>
    backend.download(paperUrl(master.id, paper)),
  );
  await printPdf(paperFileName(master, paper), bytes);
}

/** Prints a shipped master's papers, as often as the printer needs. */
export function PrintButtons({ master }: { master: Master }): ReactNode {
  const shift = useShift();
  const manifest = useTask(() => printPaper(shift, master, "manifest"));
  const label = useTask(() => printPaper(shift, master, "label"));
  return (
    <ButtonRow>
      <Button
        grow
        look="outline"
        label="Print manifest"
        busy={manifest.busy}
        onPress={manifest.run}
      />
      <Button grow icon="print-outline" label="Print label" busy={label.busy} onPress={label.run} />
    </ButtonRow>
  );
}
