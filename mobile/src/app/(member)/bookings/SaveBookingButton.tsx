import {
  bookingEndpoints,
  type Booking,
  type BookingInput,
} from "@hotcue/core/api/bookings";
import type { MemberStudio } from "@hotcue/core/api/studios";
import { getBookingAccessWarning } from "@hotcue/core/rules/bookingAccess";
import { getBookingPeriod } from "@hotcue/core/rules/bookings";
import {
  formatBookingPeriod,
  formatBookingTimes,
} from "@hotcue/core/rules/bookingSlots";
import { useState, type ReactElement } from "react";
import Button from "@/src/components/Button";
import ConfirmDialog from "@/src/components/ConfirmDialog";
import Notice from "@/src/components/Notice";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useProfile } from "@/src/lib/resources/profile";

type Props = {
  studio: MemberStudio;
  request: BookingInput;
  editedBooking: Booking | undefined;
  isRefused: boolean;
  onSaved: () => void;
};

/** Books at once. Asks first for a change, and when the member could not unlock the studio throughout. */
export default function SaveBookingButton({
  studio,
  request,
  editedBooking,
  isRefused,
  onSaved,
}: Props): ReactElement {
  const { user, tier, venue } = useProfile();
  const { timeZone } = venue;
  const [isConfirming, setIsConfirming] = useState(false);
  const createMutation = useEndpointMutation(bookingEndpoints.create, {
    successMessage: `${studio.name} booked`,
    onSuccess: onSaved,
  });
  const updateMutation = useEndpointMutation(bookingEndpoints.update, {
    successMessage: "Booking changed",
    onSuccess: onSaved,
  });

  const period = getBookingPeriod(request);
  const summary = `${studio.name}, ${formatBookingPeriod(period, timeZone)}`;
  const accessWarning = getBookingAccessWarning(
    period,
    { user, tier, studio },
    timeZone,
  );
  const isUnchanged =
    editedBooking?.studioId === studio.id &&
    editedBooking.startsAt === period.startsAt &&
    editedBooking.endsAt === period.endsAt;
  const actionLabel = `${editedBooking ? "Change to" : "Book"} ${studio.name}, ${formatBookingTimes(period, timeZone)}`;
  const confirmation = editedBooking
    ? {
        title: "Change this booking?",
        message: `From ${editedBooking.studioName}, ${formatBookingPeriod(editedBooking, timeZone)}\nTo ${summary}`,
        confirmLabel: "Change booking",
      }
    : {
        title: "Book without door access?",
        message: summary,
        confirmLabel: "Book anyway",
      };

  function saveBooking(): Promise<Booking> {
    return editedBooking
      ? updateMutation.mutateAsync({
          params: { id: editedBooking.id },
          body: request,
        })
      : createMutation.mutateAsync({ body: request });
  }

  return (
    <>
      <Button
        label={
          isUnchanged ? "Choose another studio, time or length" : actionLabel
        }
        icon={isRefused ? "lock" : undefined}
        isDisabled={isRefused || isUnchanged}
        isOnlineOnly
        onPress={() =>
          editedBooking || accessWarning ? setIsConfirming(true) : saveBooking()
        }
      />
      {isConfirming && (
        <ConfirmDialog
          {...confirmation}
          cancelLabel="Go back"
          onConfirm={saveBooking}
          onClose={() => setIsConfirming(false)}
        >
          <Notice tone="warning" message={accessWarning} />
        </ConfirmDialog>
      )}
    </>
  );
}
