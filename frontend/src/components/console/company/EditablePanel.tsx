import { type ComponentProps, type ComponentType, type ReactNode, useState } from "react";
import { IconButton } from "../../Button";
import { Panel, PanelRows } from "../ConsolePage";

/** Rows that show some settings, with the dialog in which they are changed. */
export function EditablePanel({
  form: Form,
  children,
  ...panel
}: ComponentProps<typeof Panel> & { form: ComponentType<{ onClose(): void }> }): ReactNode {
  const [editing, setEditing] = useState(false);
  const label = `Edit ${panel.title.toLowerCase()}`;
  return (
    <Panel
      {...panel}
      end={<IconButton icon="create-outline" label={label} onPress={() => setEditing(true)} />}
    >
      <PanelRows>{children}</PanelRows>
      {editing && <Form onClose={() => setEditing(false)} />}
    </Panel>
  );
}
