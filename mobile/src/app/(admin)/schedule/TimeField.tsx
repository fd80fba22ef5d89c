import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import DateTimeInput from "@/src/components/DateTimeInput";
import FieldFrame from "@/src/components/FieldFrame";
import { useField, type FieldProps } from "@/src/lib/forms/useField";

/** Edits an "HH:mm" wall-clock time. */
export default function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const {
    value = null,
    setValue,
    frame,
  } = useField<string | null, Values, Output>(props);
  return (
    <FieldFrame {...frame}>
      <DateTimeInput
        mode="time"
        label={frame.label}
        value={value}
        onChange={setValue}
        isInvalid={frame.errorMessage !== undefined}
      />
    </FieldFrame>
  );
}
