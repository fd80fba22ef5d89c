import { adminOrderEndpoints } from "@hotcue/core/api/orders";
import type { ReactElement } from "react";
import FormModal from "@/src/components/FormModal";
import NumberField from "@/src/components/NumberField";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useZodForm } from "@/src/lib/forms/useZodForm";

type Props = { eventId: string; onClose: () => void };

export default function FreeTicketsModal({
  eventId,
  onClose,
}: Props): ReactElement {
  const form = useZodForm(adminOrderEndpoints.createComplimentary.body, {
    email: "",
    displayName: "",
    quantity: 1,
  });
  const giveMutation = useEndpointMutation(
    adminOrderEndpoints.createComplimentary,
    { successMessage: "Free tickets sent" },
  );
  return (
    <FormModal
      title="Give free tickets"
      form={form}
      submitLabel="Send tickets"
      onSubmit={(body) =>
        giveMutation.mutateAsync({ params: { id: eventId }, body })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        hint="They get a link to their tickets, and an account if they have none."
        inputMode="email"
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Name (optional)"
        hint="Lets door staff find them by name. An existing name is kept."
      />
      <NumberField control={form.control} name="quantity" label="Quantity" />
    </FormModal>
  );
}
