import { useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import ButtonRow from "@/src/components/ButtonRow";
import Dialog from "@/src/components/Dialog";
import { EnterKeyContext } from "@/src/components/LabelledInput/enterKeyContext";
import Notice from "@/src/components/Notice";
import { useFormSubmit } from "@/src/lib/forms/useFormSubmit";
import type { Form } from "@/src/lib/forms/useZodForm";

type Props<Values extends FieldValues, Output> = {
  title: string;
  form: Form<Values, Output>;
  /** Replaces "Save". The Enter key then does not submit, since such an action may be irreversible. */
  submitLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The modal closes when this resolves. A rejection is shown by its field or in the footer, and the input stays. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  children: ReactNode;
};

export default function FormModal<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  onSubmit,
  onClose,
  children,
}: Props<Values, Output>): ReactElement {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async (values) => {
      await onSubmit(values);
      onClose();
    },
  );
  // On a phone, the return key only closes the keyboard.
  const isSubmittedByEnter =
    Platform.OS === "web" && submitLabel === undefined && !isConfirmingDiscard;
  // The invalid field can be scrolled out of view.
  const fieldErrorSummary =
    Object.keys(errors).length > 0
      ? "Check the marked fields above."
      : undefined;

  function requestClose(): void {
    if (isSubmitting) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  const footer = isConfirmingDiscard ? (
    <>
      <AppText variant="rowTitle" role="alert">
        Discard your changes?
      </AppText>
      <ButtonRow>
        <Button
          label="Keep editing"
          variant="secondary"
          onPress={() => setIsConfirmingDiscard(false)}
        />
        <Button label="Discard" variant="danger" onPress={onClose} />
      </ButtonRow>
    </>
  ) : (
    <>
      <Notice tone="danger" message={errorMessage ?? fieldErrorSummary} />
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={requestClose}
        />
        <Button
          label={submitLabel ?? "Save"}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isSubmitting}
          isOnlineOnly
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <Dialog title={title} onClose={requestClose} footer={footer}>
      <EnterKeyContext value={isSubmittedByEnter ? submitForm : undefined}>
        {children}
      </EnterKeyContext>
    </Dialog>
  );
}
