import type { VenueTime } from "@hotcue/core/model";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { useMemo } from "react";
import { useProfile } from "@/src/lib/resources/profile";
import { useServerTime } from "@/src/lib/time/serverTime";

/** Returns the time parameters for core's rules, on server time. Updates at the start of each minute. */
export function useVenueTime(): VenueTime {
  const { timeZone } = useProfile().venue;
  const minuteStartMs = useServerTime((nowMs) => nowMs - (nowMs % MINUTE_MS));
  // The added millisecond puts an instant on the minute, such as a slot's start, in the past during that minute.
  return useMemo(
    () => ({ now: new Date(minuteStartMs + 1), timeZone }),
    [minuteStartMs, timeZone],
  );
}
