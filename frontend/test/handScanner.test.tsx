import { screen } from "expo-router/testing-library";
import { Platform, TextInput } from "react-native";
import { memoryBackend } from "../../test/support/memoryBackend";
import { holdFocus } from "../src/lib/wedgeFocus";
import { isZebraHandheld } from "../src/lib/zebra";
import { fire, launch, settle, tap, type } from "./support/app";

jest.mock("../src/lib/zebra", () => ({ isZebraHandheld: jest.fn() }));

const SCANNER_INPUT = "Hand scanner input";

async function launchReceivingRun({ isZebra = false } = {}) {
  isZebraHandheld.mockReturnValue(isZebra);
  const backend = memoryBackend();
  await launch(backend, backend.clerk, { path: "/packages/run?module=internal_ops" });
  return backend;
}

const getTrackingNumbers = (backend) =>
  backend.ledger.packages.own().map(({ trackingNo }) => trackingNo);

test("a blur ends a scan only on Android, where a Tab moves the focus", async () => {
  const backend = await launchReceivingRun();
  await type(SCANNER_INPUT, "ABC-1234");
  await fire(screen.getByLabelText(SCANNER_INPUT), "blur");
  expect(getTrackingNumbers(backend)).toEqual(Platform.select({ android: ["ABC-1234"], ios: [] }));
});

test("a Zebra scan needs no Enter", async () => {
  const backend = await launchReceivingRun({ isZebra: true });
  await type(SCANNER_INPUT, "ABC-1234");
  await settle(500);
  await type(SCANNER_INPUT, "ABC-1234ABC-5678");
  await settle(500);
  expect(getTrackingNumbers(backend)).toEqual(["ABC-1234", "ABC-5678"]);
});

test("a pause between a Zebra's single keys does not end a scan", async () => {
  const backend = await launchReceivingRun({ isZebra: true });
  for (const text of ["A", "AB", "AB1", "AB12", "AB123"]) await type(SCANNER_INPUT, text);
  await settle(500);
  expect(getTrackingNumbers(backend)).toEqual([]);
});

test("a Zebra starts its camera only on request", async () => {
  await launchReceivingRun({ isZebra: true });
  expect(screen.queryByTestId("camera")).toBeNull();
  await tap("Use camera");
  expect(screen.getByTestId("camera")).toBeOnTheScreen();
});

test.each([
  { hasNativeFocus: false, expectedCalls: 2 },
  { hasNativeFocus: true, expectedCalls: 1 },
])(
  "focus() is retried only if the platform refused it (%o)",
  ({ hasNativeFocus, expectedCalls }) => {
    jest.useFakeTimers();
    // As in React Native, focus() records the input whether or not the platform accepts.
    let focusedInput = null;
    const input = {
      focus: jest.fn(() => (focusedInput = input)),
      blur: () => (focusedInput = null),
      isFocused: () => focusedInput === input,
    };
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockImplementation(() => focusedInput);

    const releaseFocus = holdFocus(input, () => hasNativeFocus);
    jest.advanceTimersByTime(1000);
    releaseFocus();

    expect(input.focus).toHaveBeenCalledTimes(expectedCalls);
  },
);
