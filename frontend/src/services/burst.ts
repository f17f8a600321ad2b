/** Slower than any hand scanner's keys, and faster than any person's. */
const TICK = 70;
const PAUSE_TICKS = 7;
/** A word that a soft keyboard puts in at one go is as fast as a scan, but has no digit. */
const CODE_LIKE = /^(?=.*\d).{4}/s;

/** What a hand scanner sends after a scan. */
export const SCAN_END = /[\r\n\t]/;

/**
 * Tells a hand scanner's typing from a person's, in a field that takes both. It counts timer ticks
 * rather than time, so that a busy moment of the app's own is not taken for a pause.
 */
export class Burst {
  private timer?: ReturnType<typeof setInterval>;
  private before = "";
  private ticks = 0;
  private lastKeyTick = 0;

  /** Call it at each change, with the text as it was before. */
  hear(before: string): void {
    if (!this.timer) {
      [this.before, this.ticks] = [before, 0];
      this.timer = setInterval(() => {
        if (++this.ticks - this.lastKeyTick >= PAUSE_TICKS) this.stop();
      }, TICK);
    }
    this.lastKeyTick = this.ticks;
  }

  /** At Enter or Tab: the scan that has just been typed into the text, if any, and what is left. */
  end(text: string): { scan: string; rest: string } | undefined {
    if (!this.timer) return undefined;
    this.stop();
    const { before } = this;
    let caret = 0;
    if (text.startsWith(before)) caret = before.length;
    else while (!text.endsWith(before.slice(caret))) caret++;
    const added = text.length - before.length;
    const keptAll = added > 0 && text.startsWith(before.slice(0, caret));
    const [scan, rest] = keptAll ? [text.slice(caret, caret + added), before] : [text, ""];
    return CODE_LIKE.test(scan) && this.ticks < scan.length ? { scan, rest } : undefined;
  }

  stop(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }
}
