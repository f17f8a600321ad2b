import {
  type Channel,
  type CustomerMail,
  customerMail,
  customerText,
  type Order,
  pickupDeadline,
  pickupLink,
  PIN_DIGITS,
  smsSegments,
  TOKEN_BYTES,
} from "@handtrail/domain";
import { getRandomValues } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../../constants/tokens";
import { useProfile, useShift } from "../../store/shift";
import { Card, Section } from "../Card";
import { Icon } from "../Icon";
import { Notice } from "../Notice";

const examplePin = (): string =>
  getRandomValues(new Uint32Array(PIN_DIGITS))
    .map((draw) => draw % 10)
    .join("");

function MailBlock({ block }: { block: CustomerMail["blocks"][number] }): ReactNode {
  if (typeof block === "string") return <Text style={styles.words}>{block}</Text>;
  if ("code" in block) return <Text style={styles.code}>{block.code}</Text>;
  if ("link" in block) return <Text style={styles.link}>{block.label}</Text>;
  return (
    <View role="img" aria-label={block.alt} style={styles.picture}>
      <Icon name="qr-code-outline" size={64} color={palette.text} />
    </View>
  );
}

/** The very words that the server will send, around an example PIN. */
export function MessagePreview({
  order,
  channels,
}: {
  order: Order;
  channels: Channel[];
}): ReactNode {
  const { server, device } = useShift();
  const { company, sites } = useProfile();
  const [pin] = useState(examplePin);
  const site = sites.find(({ id }) => id === order.siteId);
  if (!site || channels.length === 0) return null;

  const deadline = pickupDeadline(new Date(device.now()).toISOString());
  const codes = { pin, link: pickupLink(server, "XX".repeat(TOKEN_BYTES)) };
  const facts = { company, site, order, deadline, codes };
  const [text, mail] = [customerText(facts), customerMail(facts)];
  const segmentCount = smsSegments(text);
  return (
    <Section title="Preview">
      <Notice
        tone="neutral"
        message={`${pin} is an example. Only the customer sees the real codes.`}
      />
      {channels.includes("sms") && (
        <Card>
          <Text style={font.tag}>
            {segmentCount > 1 ? `SMS · sent in ${segmentCount} parts` : "SMS"}
          </Text>
          <Text style={[styles.words, styles.bubble]}>{text}</Text>
        </Card>
      )}
      {channels.includes("email") && (
        <Card>
          <Text style={font.tag}>Email</Text>
          <Text style={font.strong}>{mail.subject}</Text>
          {mail.blocks.map((block, index) => (
            <MailBlock key={index} block={block} />
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  words: { ...font.line, color: palette.text },
  bubble: { padding: space.md, borderRadius: corner.lg, backgroundColor: palette.muted },
  code: {
    ...font.title,
    padding: space.sm,
    borderRadius: corner.md,
    backgroundColor: palette.tealWash,
    color: palette.tealDark,
    letterSpacing: 6,
    textAlign: "center",
  },
  link: { ...font.link, color: palette.teal },
  picture: { alignItems: "center" },
});
