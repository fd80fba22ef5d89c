import { meEndpoints } from "@hotcue/core/api/me";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import Notice from "@/src/components/Notice";
import TextField from "@/src/components/TextField";
import { useEndpointMutation } from "@/src/lib/api/useEndpointMutation";
import { useFormSubmit } from "@/src/lib/forms/useFormSubmit";
import { useZodForm } from "@/src/lib/forms/useZodForm";
import { useProfile } from "@/src/lib/resources/profile";

export default function DisplayNameForm(): ReactElement {
  const { displayName } = useProfile().user;
  const form = useZodForm(meEndpoints.update.body, { displayName });
  const updateMutation = useEndpointMutation(meEndpoints.update, {
    successMessage: "Name saved",
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    (body) => updateMutation.mutateAsync({ body }),
  );

  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown on your card, to staff at the door and to your guests."
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Notice tone="danger" message={errorMessage} />
      <Button
        label="Save name"
        isOnlineOnly
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
