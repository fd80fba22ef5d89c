import type { Booking } from "@hotcue/core/api/bookings";
import { formatRelativeBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import {
  getBookingState,
  isBookingInProgress,
  validateBookingEditable,
} from "@hotcue/core/rules/bookingState";
import type { ReactElement } from "react";
import BookingBadge from "@/src/components/BookingBadge";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import Card from "@/src/components/Card";
import IconRow from "@/src/components/IconRow";
import ListRow from "@/src/components/ListRow";
import { BOOKING_STATE_TONES } from "@/src/constants/statusTones";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { booking: Booking; onChange: () => void; onCancel: () => void };

export default function BookingCard({
  booking,
  onChange,
  onCancel,
}: Props): ReactElement {
  const { studioName, cancellationReason } = booking;
  const venueTime = useVenueTime();
  const periodText = formatRelativeBookingPeriod(booking, venueTime);
  const isInProgress = isBookingInProgress(booking, venueTime);
  const editRefusal = validateBookingEditable(booking, venueTime);
  return (
    <Card
      tone={
        isInProgress
          ? "success"
          : BOOKING_STATE_TONES[getBookingState(booking, venueTime)]
      }
    >
      <ListRow title={studioName} subtitle={periodText}>
        <BookingBadge booking={booking} />
      </ListRow>
      {cancellationReason !== null && (
        <IconRow
          icon="alert-circle"
          iconColor="danger"
          text={`Cancelled by the venue: ${cancellationReason}`}
        />
      )}
      {isInProgress && editRefusal && (
        <IconRow icon="lock" text={editRefusal.message} />
      )}
      {!editRefusal && (
        <ButtonRow>
          <Button
            label="Change"
            accessibilityLabel={`Change ${studioName}, ${periodText}`}
            icon="edit-2"
            variant="secondary"
            isOnlineOnly
            onPress={onChange}
          />
          <Button
            label="Cancel"
            accessibilityLabel={`Cancel ${studioName}, ${periodText}`}
            variant="dangerOutline"
            isOnlineOnly
            onPress={onCancel}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
