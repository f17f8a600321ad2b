import {
  ADDRESS_NAMES,
  addressFor,
  type Channel,
  CHANNEL_NAMES,
  channelSchema,
  channelsOf,
} from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import type { ChannelResult } from "../../api/notifier";
import { explain, useTask } from "../../hooks/useTask";
import { goBack } from "../../lib/navigation";
import { useNotifier } from "../../store/notifier";
import { usePrompts } from "../../store/prompts";
import { useOffline } from "../../store/shift";
import { Button, ButtonRow } from "../Button";
import { Card } from "../Card";
import { Notice, type NoticeProps } from "../Notice";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { MessagePreview } from "./MessagePreview";
import { CHANNEL_ICONS, MessageRow } from "./MessageRow";
import type { OrderProps } from "./onOrder";
import { CorrectCustomerDialog } from "./OrderDialogs";

const TITLE = "Notify customer";

function upshotOf(results: ChannelResult[]): NoticeProps {
  const some = (wanted: ChannelResult["status"]): boolean =>
    results.some(({ status }) => status === wanted);
  if (some("sent"))
    return { tone: "good", message: "The customer has the codes, though not by every channel." };
  if (some("queued"))
    return {
      tone: "warning",
      message: "Nothing has gone yet. The new codes work as soon as a message does.",
    };
  return {
    tone: "bad",
    message: "Nothing was sent. Check the customer’s details, or try another channel.",
  };
}

export function NotifyStep({ order, file }: OrderProps): ReactNode {
  const notifier = useNotifier();
  const offline = useOffline();
  const { toast } = usePrompts();
  const [unticked, setUnticked] = useState<Channel[]>([]);
  const [hadCodes] = useState(!!order.noticeId);
  const [editing, setEditing] = useState(false);
  const [results, setResults] = useState<ChannelResult[]>();
  const [fault, setFault] = useState<string>();
  const channels = channelsOf(order).filter((channel) => !unticked.includes(channel));

  const send = useTask(
    async () => {
      setFault(undefined);
      const sent = await notifier.send(order.id, channels);
      file.reload();
      if (sent.some(({ status }) => status !== "sent")) return setResults(sent);
      toast(`${channels.map((channel) => CHANNEL_NAMES[channel]).join(" and ")} sent`);
      goBack();
    },
    (error) => setFault(explain(error)),
  );

  function channelRow(channel: Channel): ReactNode {
    const address = addressFor(order, channel);
    const checked = channels.includes(channel);
    const toggled = checked
      ? [...unticked, channel]
      : unticked.filter((other) => other !== channel);
    return (
      <Row
        key={channel}
        icon={CHANNEL_ICONS[channel]}
        tone="neutral"
        title={CHANNEL_NAMES[channel]}
        facts={[address ?? `Add the customer’s ${ADDRESS_NAMES[channel]}`]}
        checked={address ? checked : undefined}
        onPress={() => (address ? setUnticked(toggled) : setEditing(true))}
      />
    );
  }

  if (results) {
    return (
      <Screen
        title={TITLE}
        footer={
          <ButtonRow>
            <Button grow look="outline" label="Start again" onPress={() => setResults(undefined)} />
            <Button grow label="Done" onPress={goBack} />
          </ButtonRow>
        }
      >
        <Notice {...upshotOf(results)} />
        <Card flush>
          {results.map((result) => (
            <MessageRow
              key={result.channel}
              {...result}
              facts={[addressFor(order, result.channel)]}
            />
          ))}
        </Card>
      </Screen>
    );
  }
  return (
    <>
      <Screen
        title={TITLE}
        fault={fault ?? (offline ? "Notifying a customer needs a connection." : undefined)}
        footer={
          <Button
            delayActivation
            label="Send"
            icon="send-outline"
            disabled={channels.length === 0}
            busy={send.busy}
            onPress={send.run}
          />
        }
      >
        {hadCodes && (
          <Notice tone="info" message="New codes are sent, and the earlier ones stop working." />
        )}
        {order.status === "received" && (
          <Notice tone="warning" message="Not every parcel is shelved yet." />
        )}
        <Card flush>{channelSchema.options.map(channelRow)}</Card>
        <MessagePreview order={order} channels={channels} />
      </Screen>
      {editing && (
        <CorrectCustomerDialog order={order} file={file} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
