import { useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { getErrorMessage, RefusalError } from "@/src/lib/api/errors";
import { findMountedFieldName, listErrors } from "@/src/lib/forms/useField";
import type { Form } from "@/src/lib/forms/useZodForm";
import { useAsyncAction } from "@/src/lib/ui/useAsyncAction";

type FormSubmit = {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The error of the latest submission, when no mounted field displays it. */
  errorMessage: string | undefined;
};

/** Validates `form` and calls `onSubmit`, one submission at a time. A rejection becomes a field or form error. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  onSubmit: (values: Output) => unknown,
): FormSubmit {
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const message = getErrorMessage(error);
      const fieldName =
        error instanceof RefusalError &&
        error.field &&
        findMountedFieldName(form.control, error.field);
      if (fieldName)
        form.setError(
          fieldName as FieldPath<Values>,
          { message },
          { shouldFocus: true },
        );
      else setErrorMessage(message);
    }
  }

  function showUnmountedFieldError(errors: unknown): void {
    setErrorMessage(
      listErrors(errors).find(
        ({ path }) => !findMountedFieldName(form.control, path),
      )?.message,
    );
  }

  const { runAction, isRunning } = useAsyncAction(() => {
    setErrorMessage(undefined);
    return form.handleSubmit(submitValues, showUnmountedFieldError)();
  });

  return { submitForm: runAction, isSubmitting: isRunning, errorMessage };
}
