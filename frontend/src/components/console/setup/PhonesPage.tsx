import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { font } from "../../../../constants/tokens";
import { phoneSetup } from "../../../api/auth";
import { useRemote } from "../../../store/remote";
import { Awaiting } from "../../Blank";
import { Notice } from "../../Notice";
import { Row } from "../../Row";
import { Abreast, ConsolePage, Panel, PanelRows } from "../ConsolePage";

const STEPS = [
  {
    icon: "person-add-outline",
    title: "Invite the person",
    how: "Under Users, with their role and site.",
  },
  {
    icon: "qr-code-outline",
    title: "Open Handtrail and scan the code",
    how: "If the phone was set up before, tap Change server first.",
  },
  {
    icon: "checkmark-circle-outline",
    title: "Check the address and tap Connect",
    how: "It must be the one under the code.",
  },
  { icon: "log-in-outline", title: "Sign in", how: "Each person gets a code by email or text." },
] as const;

export function PhonesPage(): ReactNode {
  const { data, error, refetch } = useRemote(phoneSetup);
  return (
    <ConsolePage
      title="Set up a phone"
      subtitle="Once for each phone, however many people share it"
    >
      <Abreast>
        <Panel
          title="Set-up code"
          hint="It holds only this server's address, so it is safe to pin up."
        >
          {!data && <Awaiting error={error} retry={refetch} />}
          {!!data?.qrImage && (
            <Image
              source={{ uri: data.qrImage }}
              accessibilityLabel="Set-up QR code"
              style={styles.code}
            />
          )}
          {data && (
            <Text selectable style={styles.address}>
              {data.server}
            </Text>
          )}
          {data?.qrImage === null && (
            <Notice
              tone="warning"
              message="There is no code yet, because phones connect only over HTTPS. Ask whoever runs the server to give it an address that starts with https://"
            />
          )}
        </Panel>
        <Panel title="What to do">
          <PanelRows>
            {STEPS.map(({ how, ...step }, index) => (
              <Row key={step.title} caption={`Step ${index + 1}`} facts={[how]} {...step} />
            ))}
          </PanelRows>
        </Panel>
      </Abreast>
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  code: { width: 260, height: 260, alignSelf: "center" },
  address: { ...font.heading, textAlign: "center" },
});
