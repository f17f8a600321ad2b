import type { TestMessage } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { companyCalls } from "../../../api/company";
import { useEntry } from "../../../hooks/useEntry";
import { useAdminChange } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { useProfile } from "../../../store/shift";
import { Button, ButtonRow } from "../../Button";
import { Field } from "../../Field";
import { FormDialog } from "../../FormDialog";
import { Panel } from "../ConsolePage";

const TESTS = {
  email: {
    title: "Test mail",
    label: "Email",
    inputMode: "email",
    taker: "mail server",
    own: "email",
  },
  sms: { title: "Test text", label: "Phone", inputMode: "tel", taker: "SMS gateway", own: "phone" },
} as const;

function TestDialog({
  channel,
  onClose,
}: Pick<TestMessage, "channel"> & { onClose(): void }): ReactNode {
  const { title, taker, own, ...box } = TESTS[channel];
  const send = useAdminChange();
  const { toast } = usePrompts();
  const entry = useEntry({ to: useProfile().user[own] ?? "" }, async (typed) => {
    const { to } = await send(companyCalls.testMessage({ channel, ...typed }));
    toast(`The ${taker} accepted it. Check that it reaches ${to}.`);
    onClose();
  });
  return (
    <FormDialog title={title} confirm="Send" entry={entry} onClose={onClose}>
      <Field form={entry.form} name="to" autoCapitalize="none" autoFocus {...box} />
    </FormDialog>
  );
}

export function TestMessagePanel(): ReactNode {
  const [channel, setChannel] = useState<TestMessage["channel"]>();
  return (
    <Panel title="Mail and texts" hint="Sign-in codes and pickup codes depend on them.">
      <ButtonRow>
        <Button
          grow
          look="outline"
          icon="mail-outline"
          label="Send a test mail"
          onPress={() => setChannel("email")}
        />
        <Button
          grow
          look="outline"
          icon="chatbubble-outline"
          label="Send a test text"
          onPress={() => setChannel("sms")}
        />
      </ButtonRow>
      {channel && <TestDialog channel={channel} onClose={() => setChannel(undefined)} />}
    </Panel>
  );
}
