import { custodyFileName, type Parcel } from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { custodyFileUrl } from "../../api/custody";
import { useTask } from "../../hooks/useTask";
import { handOverFile } from "../../lib/documents";
import { useShift } from "../../store/shift";
import { Button, ButtonRow } from "../Button";
import { Card, Section } from "../Card";

const FILES = {
  pdf: { label: "PDF report", icon: "document-text-outline", type: "application/pdf" },
  json: { label: "Signed bundle", icon: "shield-checkmark-outline", type: "application/json" },
} as const;

interface CustodyActionsProps {
  parcel: Pick<Parcel, "id" | "trackingNo">;
}

function FileButton({
  parcel,
  ending,
}: CustodyActionsProps & { ending: keyof typeof FILES }): ReactNode {
  const shift = useShift();
  const { label, icon, type } = FILES[ending];
  const { run, busy } = useTask(async () => {
    const bytes = await shift.online("Proof of custody", (backend) =>
      backend.download(custodyFileUrl(parcel.id, ending)),
    );
    await handOverFile(custodyFileName(parcel, ending), bytes, type);
  });
  return <Button grow look="outline" label={label} icon={icon} busy={busy} onPress={run} />;
}

/** A titled section that saves or shares a parcel's report and its signed bundle. */
export function CustodyActions({ parcel }: CustodyActionsProps): ReactNode {
  return (
    <Section title="Proof of custody">
      <Card>
        <Text style={font.line}>
          Send the report with a dispute or a damage claim. With the bundle, the other side can
          check that nothing was altered.
        </Text>
        <ButtonRow>
          <FileButton parcel={parcel} ending="pdf" />
          <FileButton parcel={parcel} ending="json" />
        </ButtonRow>
      </Card>
    </Section>
  );
}
