import { studioEndpoints, type Availability } from "@hotcue/core/api/studios";
import type { BookingUsage } from "@hotcue/core/rules/bookings";
import { listTakenSlots } from "@hotcue/core/rules/bookingSlots";
import { isFutureBooking } from "@hotcue/core/rules/bookingState";
import { hasOverlap, parsePeriod } from "@hotcue/core/time/periods";
import { SECOND_MS } from "@hotcue/core/time/units";
import type { TimeRange } from "@hotcue/core/time/venueTime";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useUpcomingBookings } from "@/src/lib/resources/bookings";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const AVAILABILITY_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export type StudioUsage = BookingUsage & {
  /** The member's own bookings of the studio. */
  ownRanges: TimeRange[];
};

/** Loads what a booking of `studioId` competes with, omitting the booking `editedBookingId`. */
export function useBookingUsage(
  studioId: string | undefined,
  editedBookingId: string | undefined,
): { availabilityQuery: UseQueryResult<Availability>; usage: StudioUsage } {
  const venueTime = useVenueTime();
  const { confirmedBookings } = useUpcomingBookings();
  const availabilityQuery = useEndpointQuery(
    studioEndpoints.getAvailability,
    { params: { id: studioId ?? "" } },
    {
      enabled: studioId !== undefined,
      refetchInterval: AVAILABILITY_REFETCH_INTERVAL_MS,
    },
  );
  const availability = availabilityQuery.data;

  const releasedBooking = confirmedBookings.find(
    (booking) =>
      booking.id === editedBookingId && booking.studioId === studioId,
  );
  const releasedRange = releasedBooking && parsePeriod(releasedBooking);
  const otherBookings = confirmedBookings.filter(
    ({ id }) => id !== editedBookingId,
  );
  return {
    availabilityQuery,
    usage: {
      takenRanges: (availability ? listTakenSlots(availability) : []).filter(
        (slot) => !releasedRange || !hasOverlap(slot, releasedRange),
      ),
      closures: availability?.closures ?? [],
      futureBookingCount: otherBookings.filter((booking) =>
        isFutureBooking(booking, venueTime),
      ).length,
      ownRanges: otherBookings
        .filter((booking) => booking.studioId === studioId)
        .map(parsePeriod),
    },
  };
}
