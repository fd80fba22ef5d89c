import {
  scheduleEndpoints,
  type Lineup,
  type Schedule,
} from "@hotcue/core/api/schedule";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { shareFile } from "@/src/lib/device/share";

/** Reads the server's default range. With no dates in its key, the cached copy is still found after the date changes. */
export function useSchedule(): UseQueryResult<Schedule> {
  return useEndpointQuery(scheduleEndpoints.get, { query: {} });
}

export function findLineup(
  { lineups }: Schedule,
  date: string | undefined,
): Lineup | undefined {
  return lineups.find((lineup) => lineup.date === date);
}

export function shareLineup({ date, graphicUrl }: Lineup): Promise<void> {
  return shareFile({
    url: graphicUrl,
    fileName: `lineup-${date}.jpg`,
    mimeType: "image/jpeg",
  });
}
