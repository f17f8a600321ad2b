import {
  attemptsLeft,
  bareScan,
  countOf,
  orderNoField,
  type PickupMatch,
  pickupObstacle,
  readPickupCode,
  Refusal,
  refuse,
} from "@handtrail/domain";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Text } from "react-native";
import { font } from "../../../constants/tokens";
import { goBack } from "../../lib/navigation";
import { checkCode } from "../../services/handOver";
import { usePrompts } from "../../store/prompts";
import { useOffline, useShift, useWorkView } from "../../store/shift";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { Row } from "../Row";
import { type Scan, type ScanAnswer, Scanner, type ScanTaker } from "../scan/Scanner";
import { Screen } from "../Screen";
import { OrderSheet } from "./OrderSheet";
import { PinBox } from "./PinBox";
import { ReleaseStep } from "./ReleaseStep";

/** Checks one customer's code after another. Opened from an order, it starts with that one picked. */
export function PickupDesk(): ReactNode {
  const { id: cameFrom } = useLocalSearchParams<{ id?: string }>();
  const shift = useShift();
  const view = useWorkView();
  const offline = useOffline();
  const { toast } = usePrompts();
  const [chosenId, setChosenId] = useState(cameFrom);
  const [choosing, setChoosing] = useState(false);
  const [match, setMatch] = useState<PickupMatch & { qrToken?: string }>();
  const [spentToken, setSpentToken] = useState<string>();
  const [scanKey] = useState(shift.device.newId);
  const scanner = useRef<ScanTaker>(null);
  useEffect(() => void shift.courier.syncNow(), [shift]);

  const open = view.orders().filter(({ finishedAt }) => !finishedAt);
  const waiting = open.filter(({ noticeId }) => noticeId);
  const picked =
    open.find(({ id }) => id === chosenId) ??
    (waiting.length === 1 && !cameFrom ? waiting[0] : undefined);
  const obstacle = picked && pickupObstacle(picked, shift.device.now());

  async function checkQr(qrToken: string): Promise<void> {
    // The last customer's phone may still be in sight, and must not cost the next an attempt.
    if (qrToken === spentToken) refuse("order_closed", "That order has just been released.");
    setMatch({ ...(await checkCode(shift, { qrToken, orderId: picked?.id }, scanKey)), qrToken });
  }

  async function onEntry(typed: string): Promise<void> {
    const qrToken = readPickupCode(bareScan(typed));
    if (qrToken) await checkQr(qrToken);
    else setMatch(await checkCode(shift, { pin: typed, orderId: picked?.id }));
  }

  function pickByNumber(raw: string): ScanAnswer {
    const orderNo = orderNoField.safeParse(raw).data;
    const order = open.find((each) => each.orderNo === orderNo);
    if (!order) return { signal: "refused", message: "That is not a pickup QR code." };
    setChosenId(order.id);
    return { signal: "good" };
  }

  async function onScan({ raw }: Scan): Promise<ScanAnswer> {
    const qrToken = readPickupCode(bareScan(raw));
    if (!qrToken) return pickByNumber(raw);
    setChoosing(false);
    try {
      await checkQr(qrToken);
      return { signal: "good" };
    } catch (error) {
      const orderId = error instanceof Refusal && error.problem.details?.recordId;
      if (!orderId || orderId === picked?.id) throw error;
      const take = (): ScanAnswer => (
        router.navigate(`/counter/orders/${orderId}`),
        { signal: "good" }
      );
      return { signal: "refused", message: error.message, offer: { label: "Open order", take } };
    }
  }

  if (match) {
    const onReleased = (): void => {
      toast(`Released to ${match.order.customerName}`);
      if (cameFrom) return goBack();
      setSpentToken(match.qrToken);
      setChosenId(undefined);
      setMatch(undefined);
    };
    return (
      <ReleaseStep
        match={match}
        surprise={!!chosenId && chosenId !== match.order.id}
        onReleased={onReleased}
        onBack={() => setMatch(undefined)}
      />
    );
  }

  const pinEntry = picked && (
    <>
      <Row
        icon="bag-handle-outline"
        title={
          <Text style={font.strong} numberOfLines={1}>
            {picked.customerName}
          </Text>
        }
        facts={[!obstacle && `${countOf(attemptsLeft(picked), "attempt")} left`, picked.orderNo]}
        end={<Text style={font.link}>Change</Text>}
        onPress={() => setChoosing(true)}
      />
      {obstacle ? (
        <>
          <Notice tone="bad" message={obstacle.message} />
          <Button
            label={picked.noticeId ? "Re-notify" : "Notify"}
            icon="notifications-outline"
            onPress={() => router.navigate(`/counter/notify?id=${picked.id}`)}
          />
        </>
      ) : (
        <PinBox key={picked.id} autoFocus={chosenId !== cameFrom} onEntry={onEntry} />
      )}
    </>
  );
  return (
    <>
      <Screen
        title="Customer pickup"
        footer={
          pinEntry ?? (
            <Button icon="keypad-outline" label="Enter a PIN" onPress={() => setChoosing(true)} />
          )
        }
      >
        {offline && (
          <Notice
            tone="bad"
            message="Pickup needs a connection, since only the server can check a code."
          />
        )}
        <Scanner
          ref={scanner}
          noTyping
          label="Pickup code"
          prompt="Scan the QR code in the customer’s message."
          onScan={onScan}
        />
      </Screen>
      {choosing && (
        <OrderSheet
          title="Whose order?"
          orders={open}
          onScan={(raw) => (setChoosing(false), scanner.current?.take({ raw }))}
          onPick={({ id }) => setChosenId(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
