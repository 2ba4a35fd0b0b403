import minBy from 'lodash/minBy.js';

/** A clock that changes only through `advance` and `setTime`. */
export function createFakeClock(startMs) {
  let nowMs = startMs;
  const timers = new Set();

  function findNextTimer(deadlineMs) {
    return minBy(
      [...timers].filter((timer) => timer.dueAt <= deadlineMs),
      'dueAt',
    );
  }

  return {
    now: () => nowMs,
    getOffsetMs: () => 0,
    setInterval(callback, intervalMs) {
      const timer = { callback, intervalMs, dueAt: nowMs + intervalMs };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    /** Runs and awaits each interval callback that is due within `durationMs`, in time order. */
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        nowMs = timer.dueAt;
        timer.dueAt += timer.intervalMs;
        await timer.callback();
      }
      nowMs = endMs;
    },

    /** Jumps to `timeMs` and runs no callback, as when the system suspends the process. */
    setTime(timeMs) {
      for (const timer of timers) {
        timer.dueAt += timeMs - nowMs;
      }
      nowMs = timeMs;
    },
  };
}
