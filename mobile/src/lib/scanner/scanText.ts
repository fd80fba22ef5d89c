import type {
  ArrivalCounts,
  Arrivals,
  TicketCounts,
} from "@hotcue/core/api/checkIn";
import type { ScanDetails, ScanResponse } from "@hotcue/core/api/scan";
import { formatCount, SCAN_KIND_LABELS } from "@hotcue/core/labels";
import type { ScanKind, VenueTime } from "@hotcue/core/model";
import { formatRelativeDate, formatTimeRange } from "@hotcue/core/time/format";
import { getCalendarDate } from "@hotcue/core/time/venueTime";

export const NO_CONNECTION_MESSAGE = "No connection — cannot verify";

export function joinPhrases(
  ...phrases: (string | false | null | undefined)[]
): string {
  return phrases.filter(Boolean).join(" · ");
}

/** Returns "Card · Resident", "Guest pass · invited by Maya Okafor" or "Ticket · Open Decks Night". */
export function describeSubject({
  kind,
  tierName,
  hostName,
  event,
}: ScanDetails & { kind: ScanKind | null }): string {
  return joinPhrases(
    kind && SCAN_KIND_LABELS[kind],
    tierName,
    hostName && `invited by ${hostName}`,
    event?.title,
  );
}

export function describeBooking(
  { kind, result, booking }: ScanResponse,
  venueTime: VenueTime,
): string | null {
  if (kind !== "member" || result !== "ok") return null;
  if (!booking) return "No upcoming booking";
  const { studioName, startsAt, endsAt } = booking;
  const { now, timeZone } = venueTime;
  const times = formatTimeRange(startsAt, endsAt, timeZone);
  if (Date.parse(startsAt) <= now.getTime())
    return `Booked now · ${studioName}\n${times}`;
  const day = formatRelativeDate(
    getCalendarDate(startsAt, timeZone),
    venueTime,
  );
  return `Next booking · ${studioName}\n${day}, ${times}`;
}

export function formatTicketCounts({
  validCount,
  totalCount,
}: TicketCounts): string {
  return `${validCount} of ${formatCount(totalCount, "ticket")} left`;
}

export function formatArrivalCounts({
  arrivedCount,
  expectedCount,
}: ArrivalCounts): string {
  return `${arrivedCount} of ${expectedCount} in`;
}

/** Returns the two lines of the scanner's header. Several running events are added up. */
export function summarizeArrivals({ events, guests }: Arrivals): {
  title: string | undefined;
  counts: string;
} {
  const ticketTotals = { arrivedCount: 0, expectedCount: 0 };
  for (const event of events) {
    ticketTotals.arrivedCount += event.arrivedCount;
    ticketTotals.expectedCount += event.expectedCount;
  }
  return {
    title:
      events.length > 1
        ? formatCount(events.length, "event")
        : events[0]?.title,
    counts: joinPhrases(
      events.length > 0 && formatArrivalCounts(ticketTotals),
      guests.expectedCount > 0 &&
        `${guests.arrivedCount} of ${formatCount(guests.expectedCount, "guest")}`,
    ),
  };
}
