import {
  type Channel,
  CHANNEL_NAMES,
  type CustomerNotification,
  type Tone,
} from "@handtrail/domain";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import type { IconName } from "../Icon";
import { Pill } from "../Pill";
import { Row } from "../Row";

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  email: "mail-outline",
  sms: "chatbubble-outline",
};

const LOOKS: Record<CustomerNotification["status"], { label: string; tone: Tone }> = {
  sent: { label: "Sent", tone: "good" },
  queued: { label: "Queued", tone: "warning" },
  failed: { label: "Failed", tone: "bad" },
};

interface MessageRowProps extends Pick<CustomerNotification, "channel" | "status" | "reason"> {
  facts: (string | null)[];
}

/** How one message to a customer fared. */
export function MessageRow({ channel, status, reason, facts }: MessageRowProps): ReactNode {
  return (
    <Row
      icon={CHANNEL_ICONS[channel]}
      tone={LOOKS[status].tone}
      title={CHANNEL_NAMES[channel]}
      facts={facts}
      end={<Pill {...LOOKS[status]} />}
    >
      {!!reason && (
        <Text style={font.fact}>
          {status === "queued" ? `${reason} It will be tried again.` : reason}
        </Text>
      )}
    </Row>
  );
}
