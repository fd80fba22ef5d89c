import { studioClosureEndpoints } from "@hotcue/core/api/studioClosures";
import type { Studio } from "@hotcue/core/api/studios";
import { formatCount } from "@hotcue/core/labels";
import { validateClosurePeriod } from "@hotcue/core/rules/bookings";
import { createPeriod, getDayRange } from "@hotcue/core/time/periods";
import { MINUTE_MS } from "@hotcue/core/time/units";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import ClosurePreview from "@/src/app/(admin)/agenda/ClosurePreview";
import DateTimeField from "@/src/components/DateTimeField";
import FormModal from "@/src/components/FormModal";
import SelectField from "@/src/components/SelectField";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { listRecordOptions } from "@/src/lib/ui/options";
import { showToast } from "@/src/lib/ui/toast";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = {
  studios: readonly Studio[];
  /** The form starts with the remainder of this day. */
  date: string;
  onClose: () => void;
};

export default function CloseStudioModal({
  studios,
  date,
  onClose,
}: Props): ReactElement {
  const venueTime = useVenueTime();
  const { startMs, endMs } = getDayRange(date, venueTime.timeZone);
  const minuteStartMs =
    Math.floor(venueTime.now.getTime() / MINUTE_MS) * MINUTE_MS;
  const form = useZodForm(studioClosureEndpoints.create.body, {
    studioId: "",
    ...createPeriod({ startMs: Math.max(startMs, minuteStartMs), endMs }),
    reason: "",
  });
  const { control } = form;
  const period = studioClosureEndpoints.preview.query.safeParse(
    useWatch({ control }),
  ).data;
  const closeMutation = useEndpointMutation(studioClosureEndpoints.create, {
    onSuccess: ({ studioName, cancelledBookingCount }) =>
      showToast(
        `${studioName} closed, ${formatCount(cancelledBookingCount, "booking")} cancelled`,
      ),
  });

  return (
    <FormModal
      title="Close a studio"
      form={form}
      submitLabel="Close studio"
      isDestructive
      onSubmit={(body) => closeMutation.mutateAsync({ body })}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="studioId"
        label="Studio"
        options={listRecordOptions(studios)}
      />
      <DateTimeField control={control} name="startsAt" label="From" />
      <DateTimeField control={control} name="endsAt" label="Until" />
      {period && !validateClosurePeriod(period, venueTime) && (
        <ClosurePreview period={period} />
      )}
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="Every member sees this when they try to book."
      />
    </FormModal>
  );
}
