import type { Booking } from "@hotcue/core/api/bookings";
import { BOOKING_STATE_LABELS } from "@hotcue/core/labels";
import {
  getBookingState,
  isBookingInProgress,
} from "@hotcue/core/rules/bookingState";
import type { ReactElement } from "react";
import Badge from "@/src/components/Badge";
import { BOOKING_STATE_TONES } from "@/src/constants/statusTones";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { booking: Booking };

export default function BookingBadge({ booking }: Props): ReactElement {
  const venueTime = useVenueTime();
  if (isBookingInProgress(booking, venueTime))
    return <Badge label="On now" tone="success" />;
  const state = getBookingState(booking, venueTime);
  return (
    <Badge
      label={BOOKING_STATE_LABELS[state]}
      tone={BOOKING_STATE_TONES[state]}
    />
  );
}
