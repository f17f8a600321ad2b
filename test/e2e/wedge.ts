import { setTimeout as sleep } from "node:timers/promises";

const NAMED_KEYS = {
  "\r": { key: "Enter", windowsVirtualKeyCode: 13, text: "\r" },
  "\n": { key: "Enter", windowsVirtualKeyCode: 13, text: "\r" },
  "\t": { key: "Tab", windowsVirtualKeyCode: 9 },
};

// One CDP session per page, never detached: detaching resets the page's offline emulation.
const cdpSessions = new WeakMap();

/**
 * Scans as a hand scanner does, ten a second. Unlike Playwright's keyboard, it does not wait for the
 * page between keys. A `whole` scan comes as one string, as Android's scanner services send it.
 */
export async function wedge(page, codes, { end = "\r", whole = false } = {}) {
  const input = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, input);
  const sent = [];
  for (const code of [codes].flat()) {
    if (whole) sent.push(input.send("Input.insertText", { text: code + end }));
    for (const key of whole ? "" : code + end) {
      for (const type of ["keyDown", "keyUp"])
        sent.push(
          input.send("Input.dispatchKeyEvent", {
            type,
            ...(NAMED_KEYS[key] ?? { key, text: key }),
          }),
        );
    }
    await sleep(100);
  }
  await Promise.all(sent);
}

/** The time that a person needs between typing and pulling the trigger. */
export const reachForScanner = (page) =>
  page.evaluate(async () => {
    for (let tick = 0; tick < 12; tick++) await new Promise((resolve) => setTimeout(resolve, 80));
  });
