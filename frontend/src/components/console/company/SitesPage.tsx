import type { Site } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { siteCalls } from "../../../api/company";
import { useEntry } from "../../../hooks/useEntry";
import { type Editor, useEditor } from "../../../store/editor";
import { useProfile } from "../../../store/shift";
import { Button } from "../../Button";
import { ChoiceField, Field } from "../../Field";
import { FormDialog } from "../../FormDialog";
import { ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import { COUNTRY_OPTIONS, getCountryName } from "./countries";

function useSiteEditor(): Editor<Site> {
  return useEditor(
    siteCalls,
    ({ name }) => name,
    "Its storage locations go with it, and history keeps its name. It must have no users and no open work.",
  );
}

function SiteDialog({ site, onClose }: { site?: Site; onClose(): void }): ReactNode {
  const { save } = useSiteEditor();
  const { sites, user } = useProfile();
  const country = (site ?? sites.find(({ id }) => id === user.siteId))?.country ?? "";
  const entry = useEntry(
    { name: site?.name ?? "", address: site?.address ?? "", country },
    (values) => save(site, values).then(onClose),
  );
  const { form } = entry;
  return (
    <FormDialog title={site ? "Edit site" : "Add site"} entry={entry} onClose={onClose}>
      <Field form={form} name="name" label="Name" autoFocus />
      <Field
        form={form}
        name="address"
        label="Address"
        placeholder="Shown on labels and in pickup messages"
      />
      <ChoiceField form={form} name="country" label="Country" options={COUNTRY_OPTIONS} />
    </FormDialog>
  );
}

export function SitesPage(): ReactNode {
  const { sites } = useProfile();
  const { remove } = useSiteEditor();
  const [editing, setEditing] = useState<{ site?: Site }>();
  return (
    <ConsolePage
      title="Sites"
      subtitle="Your mailrooms, stores and docks. A site's country says how phone numbers are read there."
      actions={<Button icon="add-outline" label="Add site" onPress={() => setEditing({})} />}
    >
      <DataTable
        label="Sites"
        list={{ items: sites }}
        columns={[
          { heading: "Name", share: 2, cell: ({ name }) => name },
          { heading: "Address", share: 3, cell: ({ address }) => address },
          { heading: "Country", share: 1.5, cell: ({ country }) => getCountryName(country) },
        ]}
        buttons={[
          {
            icon: "create-outline",
            label: ({ name }) => `Edit ${name}`,
            onPress: (site) => setEditing({ site }),
          },
          { icon: "trash-outline", label: ({ name }) => `Delete ${name}`, onPress: remove },
        ]}
      />
      {editing && <SiteDialog {...editing} onClose={() => setEditing(undefined)} />}
    </ConsolePage>
  );
}
