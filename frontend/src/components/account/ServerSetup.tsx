import { readServerAddress, refuse } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { StyleSheet, Text } from "react-native";
import { corner, font, palette, space } from "../../../constants/tokens";
import { serverHealth } from "../../api/auth";
import { explain, useTask } from "../../hooks/useTask";
import { useObserved, useSession } from "../../store/session";
import { Button } from "../Button";
import { TextBox } from "../Field";
import { Notice } from "../Notice";
import { Scanner } from "../scan/Scanner";
import { Welcome } from "./Welcome";

interface ConfirmationProps {
  address: string;
  onConnected(): void;
  onBack(): void;
}

/** Anyone can put up a QR code, so nothing is sent to an address until a person has read it. */
function Confirmation({ address, onConnected, onBack }: ConfirmationProps): ReactNode {
  const session = useSession();
  const [fault, setFault] = useState<string>();
  const connect = useTask(
    async () => {
      setFault(undefined);
      await session
        .connect(address)
        .call(serverHealth)
        .catch(() =>
          refuse(
            "no_server",
            "No Handtrail server answers there. Check the address and the connection.",
          ),
        );
      await session.moveTo(address);
      onConnected();
    },
    (error) => setFault(explain(error)),
  );
  return (
    <Welcome
      title="Is this your server?"
      line="Connect only if it is the address that your admin gave you."
    >
      <Text style={styles.address}>{address}</Text>
      {!!fault && <Notice tone="bad" message={fault} />}
      <Button label="Connect" icon="link-outline" busy={connect.busy} onPress={connect.run} />
      <Button look="plain" label="Use another address" disabled={connect.busy} onPress={onBack} />
    </Welcome>
  );
}

/** Tells this phone which installation it belongs to. */
export function ServerSetup({ onDone }: { onDone(): void }): ReactNode {
  const { server } = useObserved(useSession().state);
  const [typed, setTyped] = useState("");
  const [fault, setFault] = useState<string>();
  const [address, setAddress] = useState<string>();
  const takeTyped = useTask(
    async () => setAddress(readServerAddress(typed)),
    (error) => setFault(explain(error)),
  );

  if (address)
    return (
      <Confirmation address={address} onConnected={onDone} onBack={() => setAddress(undefined)} />
    );
  return (
    <Welcome
      low
      title="Set up this phone"
      line="Scan the code under Set up a phone in your company's web console."
    >
      <Scanner
        noTyping
        label="Server address"
        onScan={({ raw }) => {
          setAddress(readServerAddress(raw));
          return { signal: "good" };
        }}
      />
      <TextBox
        label="Or type the server's address"
        placeholder="parcels.example.com"
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="go"
        value={typed}
        error={fault}
        onChangeText={(text) => (setTyped(text), setFault(undefined))}
        onSubmitEditing={() => takeTyped.run()}
      />
      <Button label="Continue" onPress={takeTyped.run} />
      {!!server && <Button look="plain" label="Cancel" onPress={onDone} />}
    </Welcome>
  );
}

const styles = StyleSheet.create({
  address: {
    ...font.heading,
    padding: space.lg,
    borderRadius: corner.md,
    textAlign: "center",
    backgroundColor: palette.muted,
  },
});
