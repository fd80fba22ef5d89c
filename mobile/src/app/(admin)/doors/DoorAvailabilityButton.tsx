import {
  adminDoorEndpoints,
  doorInputSchema,
  type Door,
} from "@hotcue/core/api/doors";
import { useState, type ReactElement } from "react";
import Button from "@/src/components/Button";
import FormModal from "@/src/components/FormModal";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { showToast } from "@/src/lib/ui/toast";

const reasonSchema = doorInputSchema.pick({ disabledReason: true });

type Props = { door: Door };

/** Disables a door for everyone, with a reason, or enables it again. */
export default function DoorAvailabilityButton({ door }: Props): ReactElement {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const form = useZodForm(reasonSchema, { disabledReason: "" });
  const updateMutation = useEndpointMutation(adminDoorEndpoints.update, {
    onSuccess: ({ name, disabledReason }) =>
      showToast(`${name} ${disabledReason === null ? "enabled" : "disabled"}`),
  });
  const params = { id: door.id };
  const isEnabled = door.disabledReason === null;
  const label = isEnabled ? "Disable" : "Enable";

  function openForm(): void {
    form.reset();
    setIsFormOpen(true);
  }

  function enableDoor(): Promise<Door> {
    return updateMutation.mutateAsync({
      params,
      body: { disabledReason: null },
    });
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={`${label} ${door.name}`}
        variant="link"
        onPress={isEnabled ? openForm : enableDoor}
      />
      {isFormOpen && (
        <FormModal
          title={`Disable ${door.name}`}
          form={form}
          submitLabel="Disable door"
          isDestructive
          onSubmit={(body) => updateMutation.mutateAsync({ params, body })}
          onClose={() => setIsFormOpen(false)}
        >
          <TextField
            control={form.control}
            name="disabledReason"
            label="Reason"
            hint="Members see this. Nobody can unlock the door from the app until you enable it again."
          />
        </FormModal>
      )}
    </>
  );
}
