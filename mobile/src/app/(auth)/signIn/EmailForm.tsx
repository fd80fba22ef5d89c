import { authEndpoints } from "@hotcue/core/api/auth";
import type { ReactElement } from "react";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Notice from "@/src/components/Notice";
import TextField from "@/src/components/TextField";
import { callEndpoint } from "@/src/lib/api/client";
import { useFormSubmit } from "@/src/lib/forms/useFormSubmit";
import { useZodForm } from "@/src/lib/forms/useZodForm";

type Props = { initialEmail: string; onCodeSent: (email: string) => void };

export default function EmailForm({
  initialEmail,
  onCodeSent,
}: Props): ReactElement {
  const form = useZodForm(authEndpoints.requestCode.body, {
    email: initialEmail,
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (body) => {
      await callEndpoint(authEndpoints.requestCode, { body });
      onCodeSent(body.email);
    },
  );

  return (
    <>
      <AppText variant="cardTitle">Sign in or join</AppText>
      <TextField
        control={form.control}
        name="email"
        label="E-mail address"
        hint="We'll send you a code. No password needed."
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Notice tone="danger" message={errorMessage} />
      <Button
        label="Send code"
        variant="brand"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
