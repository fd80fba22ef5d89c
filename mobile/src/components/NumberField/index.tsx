import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import ParsedTextField from "@/src/components/ParsedTextField";
import type { FieldProps } from "@/src/lib/forms/useField";

/** Returns NaN for anything but digits, so that the form's schema reports its own message. */
function parseWholeNumber(text: string): number {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

export default function NumberField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return (
    <ParsedTextField
      {...props}
      inputMode="numeric"
      parseText={parseWholeNumber}
      formatValue={String}
    />
  );
}
