import {
  adminBookingEndpoints,
  type AdminBooking,
} from "@hotcue/core/api/bookings";
import { formatBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import type { ReactElement } from "react";
import FormModal from "@/src/components/FormModal";
import ListRow from "@/src/components/ListRow";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { useProfile } from "@/src/lib/resources/profile";

type Props = { booking: AdminBooking; onClose: () => void };

export default function CancelBookingModal({
  booking,
  onClose,
}: Props): ReactElement {
  const { timeZone } = useProfile().venue;
  const form = useZodForm(adminBookingEndpoints.cancel.body, { reason: "" });
  const cancelMutation = useEndpointMutation(adminBookingEndpoints.cancel, {
    successMessage: "Booking cancelled",
  });
  return (
    <FormModal
      title="Cancel this booking?"
      form={form}
      submitLabel="Cancel booking"
      cancelLabel="Keep booking"
      isDestructive
      onSubmit={(body) =>
        cancelMutation.mutateAsync({ params: { id: booking.id }, body })
      }
      onClose={onClose}
    >
      <ListRow
        title={booking.userName}
        subtitle={`${booking.studioName}, ${formatBookingPeriod(booking, timeZone)}`}
      />
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The member sees this in the app and in an e-mail."
      />
    </FormModal>
  );
}
