import { doorEndpoints, type MemberDoor } from "@hotcue/core/api/doors";
import type { Page } from "@hotcue/core/api/paging";
import { MINUTE_MS, SECOND_MS } from "@hotcue/core/time/units";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useClockStore } from "@/src/stores/clock";
import { useIsOffline } from "@/src/stores/connectivity";

/** Returns the time from `nowMs` to the earliest `nextChangeAt`, within 1 s to 1 min. The upper bound picks up admin changes. */
export function getDoorRefetchDelayMs(
  doors: readonly Pick<MemberDoor, "nextChangeAt">[],
  nowMs: number,
): number {
  const delaysMs = doors.map(({ nextChangeAt }) =>
    nextChangeAt === null ? Infinity : Date.parse(nextChangeAt) - nowMs,
  );
  return Math.max(SECOND_MS, Math.min(MINUTE_MS, ...delaysMs));
}

/** Lists the doors, and again whenever the access to one of them is due to change. */
export function useDoors(): UseQueryResult<Page<MemberDoor>> {
  const clockOffsetMs = useClockStore((state) => state.clockOffsetMs);
  const isOffline = useIsOffline();
  return useEndpointQuery(
    doorEndpoints.list,
    {},
    {
      refetchInterval: ({ state }) =>
        !isOffline &&
        getDoorRefetchDelayMs(
          state.data?.items ?? [],
          Date.now() + clockOffsetMs,
        ),
    },
  );
}
