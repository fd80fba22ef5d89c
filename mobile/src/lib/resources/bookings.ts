import { bookingEndpoints, type Booking } from "@hotcue/core/api/bookings";
import { MAX_PAGE_SIZE, type Page } from "@hotcue/core/api/paging";
import { getBookingState } from "@hotcue/core/rules/bookingState";
import { MINUTE_MS } from "@hotcue/core/time/units";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type UpcomingBookings = {
  /** Includes the bookings that the venue cancelled. */
  query: UseQueryResult<Page<Booking>>;
  /** Earliest first. Omits cached bookings that have since ended. */
  confirmedBookings: Booking[];
};

export function useUpcomingBookings(): UpcomingBookings {
  const venueTime = useVenueTime();
  const query = useEndpointQuery(
    bookingEndpoints.list,
    { query: { period: "upcoming", limit: MAX_PAGE_SIZE } },
    { refetchInterval: MINUTE_MS },
  );
  const confirmedBookings = (query.data?.items ?? []).filter(
    (booking) => getBookingState(booking, venueTime) === "confirmed",
  );
  return { query, confirmedBookings };
}
