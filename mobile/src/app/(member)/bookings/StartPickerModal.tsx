import { bookingInputSchema } from "@hotcue/core/api/bookings";
import { validateBookingStart } from "@hotcue/core/rules/bookings";
import { getToday } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import DateTimeField from "@/src/components/DateTimeField";
import FormModal from "@/src/components/FormModal";
import { refineWithRule } from "@/src/lib/forms/refineWithRule";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const startSchema = bookingInputSchema.pick({ startsAt: true });

type Props = {
  initialStartsAt: string;
  onPick: (startsAt: string) => void;
  onClose: () => void;
};

export default function StartPickerModal({
  initialStartsAt,
  onPick,
  onClose,
}: Props): ReactElement {
  const venueTime = useVenueTime();
  const form = useZodForm(
    refineWithRule(startSchema, ({ startsAt }) =>
      validateBookingStart(startsAt, venueTime),
    ),
    { startsAt: initialStartsAt },
  );
  return (
    <FormModal
      title="Choose a date and time"
      form={form}
      submitLabel="Use this time"
      onSubmit={({ startsAt }) => onPick(startsAt)}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="startsAt"
        label="Session start"
        hint="In the venue's local time."
        minDate={getToday(venueTime)}
      />
    </FormModal>
  );
}
