import { guestPassEndpoints } from "@hotcue/core/api/guestPasses";
import { getVisitDateRange } from "@hotcue/core/rules/guestPasses";
import type { ReactElement } from "react";
import DateField from "@/src/components/DateField";
import FormModal from "@/src/components/FormModal";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { shareGuestPass } from "@/src/lib/resources/guestPasses";
import { useProfile } from "@/src/lib/resources/profile";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { onClose: () => void };

export default function InviteModal({ onClose }: Props): ReactElement {
  const { user, venue } = useProfile();
  const dateRange = getVisitDateRange(user, useVenueTime());
  const form = useZodForm(guestPassEndpoints.create.body, {
    guestName: "",
    visitDate: dateRange.minDate,
    note: "",
  });
  const createMutation = useEndpointMutation(guestPassEndpoints.create, {
    onSuccess: (pass) => shareGuestPass(pass, venue.name),
  });
  return (
    <FormModal
      title="Invite a guest"
      form={form}
      submitLabel="Create pass"
      onSubmit={(body) => createMutation.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="guestName"
        label="Guest name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      <DateField
        control={form.control}
        name="visitDate"
        label="Visit date"
        hint="The pass works until midnight. A guest arriving after midnight needs the next day's date."
        {...dateRange}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        hint="Your guest never sees this."
      />
    </FormModal>
  );
}
