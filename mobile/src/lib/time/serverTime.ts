import { SECOND_MS } from "@hotcue/core/time/units";
import { useSyncExternalStore } from "react";
import { getServerTimeMs, useClockStore } from "@/src/stores/clock";

/** Calls `onTick` at each whole second of server time and when the clock offset changes. */
function subscribeToTicks(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      SECOND_MS - (getServerTimeMs() % SECOND_MS),
    );
  }
  scheduleTick();
  const unsubscribeFromOffset = useClockStore.subscribe(onTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromOffset();
  };
}

/**
 * Evaluates `selectValue` on server time each second and re-renders only when its result changes.
 * The result must be constant within a second.
 */
export function useServerTime<Value extends number | string | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () =>
    selectValue(getServerTimeMs()),
  );
}

/** Returns the whole seconds from now until `deadlineMs` on server time, and 0 once it has passed. */
export function useSecondsUntil(deadlineMs: number): number {
  return useServerTime((nowMs) =>
    Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS)),
  );
}

/** Returns "9:05". */
export function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
