import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { useKeyboardOverlap } from "../src/hooks/useKeyboard";

const emitKeyboardEvent = (name, endCoordinates) =>
  act(() => DeviceEventEmitter.emit(name, { endCoordinates }));

function renderOverlap(viewHeight) {
  const { result } = renderHook(useKeyboardOverlap);
  act(() => result.current.onLayout({ nativeEvent: { layout: { height: viewHeight } } }));
  return result;
}

afterEach(() => emitKeyboardEvent("keyboardDidHide", { screenY: 800, height: 0 }));

test("the overlap is the part of the view below the keyboard's top edge", () => {
  const result = renderOverlap(740);
  emitKeyboardEvent("keyboardDidShow", { screenY: 500, height: 300 });
  expect(result.current.overlap).toBe(240);
});

test("the overlap returns to 0 although Android's hide event excludes the system bars", () => {
  const result = renderOverlap(800);
  emitKeyboardEvent("keyboardDidShow", { screenY: 500, height: 252 });
  emitKeyboardEvent("keyboardDidHide", { screenY: 728, height: 0 });
  expect(result.current.overlap).toBe(0);
});

test("a view that mounts while the keyboard is open avoids it", () => {
  emitKeyboardEvent("keyboardDidShow", { screenY: 500, height: 300 });
  expect(renderOverlap(800).current.overlap).toBe(300);
});
