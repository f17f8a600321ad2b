/** Time that moves only when it is told to. */
export function steppedClock(start = Date.parse("2026-03-02T08:00:00Z")) {
  const timers = new Set();
  let now = start;
  return {
    now: () => now,
    later(delay, work) {
      const timer = { due: now + delay, work };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(by) {
      now += by;
      for (const timer of [...timers]) if (timer.due <= now && timers.delete(timer)) timer.work();
    },
  };
}
