// The time on every phone of a test. It starts in the past, because readers clamp a position's
// recordedAt to the server's receivedAt, which is real time.
import { HOUR_MS, SECOND_MS } from '../../../functions/contract/time.js';

const STEP_MS = 30 * SECOND_MS;

let nowMs;
let pages;
resetClock();

/** To choose `startMs`, call this before the test creates a phone. */
export function resetClock(startMs = Date.now() - HOUR_MS) {
  nowMs = startMs;
  pages = [];
}

export function getClockTime() {
  return nowMs;
}

export function attachToClock(page) {
  pages.push(page);
}

/** Advances every open phone in lockstep, and awaits the fixes and ticks that become due. */
export async function advanceClock(durationMs) {
  const endMs = nowMs + durationMs;
  if (endMs > Date.now()) {
    throw new Error(
      `durationMs ${durationMs} passes real time. Call resetClock with an earlier startMs.`,
    );
  }
  while (nowMs < endMs) {
    const stepMs = Math.min(STEP_MS, endMs - nowMs);
    const openPages = pages.filter((page) => !page.isClosed());
    await Promise.all(
      openPages.map((page) => page.evaluate((ms) => globalThis.trailkin.clock.advance(ms), stepMs)),
    );
    nowMs += stepMs;
  }
}
