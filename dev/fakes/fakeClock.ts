import type { Clock } from "@hotcue/server/gateways/clock";

export type FakeClock = Clock & {
  /** The clock runs on from `date`; null returns it to the system time. */
  setTime(date: Date | null): void;
  /** The clock stays at `date` until the next call that changes it. */
  freezeTime(date: Date): void;
  advanceTime(durationMs: number): void;
};

export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  let frozenMs: number | null = null;

  return {
    getCurrentTime: () => new Date((frozenMs ?? Date.now()) + offsetMs),
    setTime(date) {
      frozenMs = null;
      offsetMs = date ? date.getTime() - Date.now() : 0;
    },
    freezeTime(date) {
      frozenMs = date.getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
