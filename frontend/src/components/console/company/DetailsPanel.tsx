import { companyChangeSchema, parseInput } from "@handtrail/domain";
import moment from "moment";
import type { ReactNode } from "react";
import { companyCalls } from "../../../api/company";
import { useEntry } from "../../../hooks/useEntry";
import { useAdminChange } from "../../../store/editor";
import { useProfile } from "../../../store/shift";
import type { Option } from "../../Chips";
import { ChoiceField, Field } from "../../Field";
import { FormDialog } from "../../FormDialog";
import { Row } from "../../Row";
import { EditablePanel } from "./EditablePanel";

const zoneName = (zone: string): string => zone.replaceAll("_", " ");

function zoneOptions(current: string): Option<string>[] {
  // moment.tz.names() also has obsolete aliases, such as Asia/Calcutta.
  const countryZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));
  const zones = new Set([...countryZones, "UTC", current]);
  return [...zones].sort().map((value) => ({ value, label: zoneName(value) }));
}

function DetailsDialog({ onClose }: { onClose(): void }): ReactNode {
  const send = useAdminChange();
  const { name, timezone, gs1Prefix } = useProfile().company;
  const entry = useEntry({ name, timezone, gs1Prefix: gs1Prefix ?? "" }, async (values) => {
    await send(companyCalls.change(parseInput(companyChangeSchema, values)));
    onClose();
  });
  const { form } = entry;
  return (
    <FormDialog title="Company details" entry={entry} onClose={onClose}>
      <Field form={form} name="name" label="Name" autoFocus />
      <ChoiceField form={form} name="timezone" label="Time zone" options={zoneOptions(timezone)} />
      <Field
        form={form}
        name="gs1Prefix"
        label="GS1 company prefix"
        inputMode="numeric"
        placeholder="Only if GS1 has issued you one"
      />
    </FormDialog>
  );
}

export function DetailsPanel(): ReactNode {
  const { name, timezone, gs1Prefix } = useProfile().company;
  return (
    <EditablePanel title="Details" form={DetailsDialog}>
      <Row icon="business-outline" caption="Name" title={name} />
      <Row icon="time-outline" caption="Time zone" title={zoneName(timezone)} />
      <Row
        icon="barcode-outline"
        caption="GS1 company prefix"
        title={gs1Prefix ?? "None"}
        facts={["With one, a master's label carries an SSCC"]}
      />
    </EditablePanel>
  );
}
