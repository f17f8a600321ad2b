import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Burst } from "../src/services/burst";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Types keys into a text, in place of its "|" or of what stands between two, then presses Enter. */
function typed(marked, keys, gap, wait = gap) {
  const burst = new Burst();
  const parts = marked.split("|");
  let text = parts.join("");
  for (let count = 1; count <= keys.length; count++) {
    burst.hear(text);
    text = parts[0] + keys.slice(0, count) + parts.at(-1);
    vi.advanceTimersByTime(count < keys.length ? gap : wait);
  }
  return burst.end(text);
}

test.for([
  ["|", ""],
  ["ann|", "ann"],
  ["1Z7Q|", "1Z7Q"],
  ["|1Z9", "1Z9"],
  ["ann |reed", "ann reed"],
  ["|old 5|", ""],
])("a scan into %s leaves %s", ([marked, rest]) => {
  for (const gap of [0, 50])
    expect(typed(marked, "1Z7Q4W2X", gap)).toEqual({ scan: "1Z7Q4W2X", rest });
});

test("a person's typing, a swiped word and a paste are no scans", () => {
  expect(typed("|", "1Z7Q4W2X", 100)).toBeUndefined();
  expect(typed("|", "Annabel", 0)).toBeUndefined();
  expect(typed("1Z|", "7Q4W2X0358204171", 0, 600)).toBeUndefined();
});
