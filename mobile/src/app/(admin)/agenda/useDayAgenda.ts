import {
  adminBookingEndpoints,
  type AdminBooking,
} from "@hotcue/core/api/bookings";
import { MAX_PAGE_SIZE, type Page } from "@hotcue/core/api/paging";
import {
  studioClosureEndpoints,
  type StudioClosure,
} from "@hotcue/core/api/studioClosures";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { callEndpoint } from "@/src/lib/api/client";
import { API_QUERY_SCOPE } from "@/src/lib/api/queryClient";

type NamedStudio = { id: string; name: string };
type DayEntries = { bookings: AdminBooking[]; closures: StudioClosure[] };
export type StudioAgenda = NamedStudio & DayEntries;

async function fetchAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor
    ? [...items, ...(await fetchAllPages(fetchPage, nextCursor))]
    : items;
}

async function fetchDayEntries(
  date: string,
  signal: AbortSignal,
): Promise<DayEntries> {
  const query = { date, limit: MAX_PAGE_SIZE };
  const [bookings, closures] = await Promise.all([
    fetchAllPages((cursor) =>
      callEndpoint(
        adminBookingEndpoints.list,
        { query: { ...query, cursor } },
        { signal },
      ),
    ),
    fetchAllPages((cursor) =>
      callEndpoint(
        studioClosureEndpoints.list,
        { query: { ...query, cursor } },
        { signal },
      ),
    ),
  ]);
  return { bookings, closures };
}

function groupByStudio(
  studios: readonly NamedStudio[],
  { bookings, closures }: DayEntries,
): StudioAgenda[] {
  const studioNames = new Map(studios.map(({ id, name }) => [id, name]));
  // A removed studio appears on the days on which it has bookings.
  for (const { studioId, studioName } of bookings)
    studioNames.set(studioId, studioName);
  return Array.from(studioNames, ([id, name]) => ({
    id,
    name,
    bookings: bookings.filter(({ studioId }) => studioId === id),
    closures: closures.filter(({ studioId }) => studioId === id),
  }));
}

/** Loads every booking and closure of `date`; a partial day would show taken time as free. */
export function useDayAgenda(
  date: string,
  studios: readonly NamedStudio[],
): UseQueryResult<StudioAgenda[]> {
  return useQuery({
    queryKey: [API_QUERY_SCOPE, "agenda", date],
    queryFn: ({ signal }) => fetchDayEntries(date, signal),
    select: (entries) => groupByStudio(studios, entries),
    subscribed: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
}
