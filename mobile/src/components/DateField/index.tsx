import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import DateTimeInput from "@/src/components/DateTimeInput";
import FieldFrame from "@/src/components/FieldFrame";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import { useField, type FieldProps } from "@/src/lib/forms/useField";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  minDate?: string;
  maxDate?: string;
  /** Adds a button that stores null. */
  isClearable?: boolean;
};

/** Edits a "YYYY-MM-DD" calendar date. */
export default function DateField<Values extends FieldValues, Output>({
  minDate,
  maxDate,
  isClearable = false,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {
    value = null,
    setValue,
    frame,
  } = useField<string | null, Values, Output>(fieldProps);
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <DateTimeInput
          mode="date"
          label={frame.label}
          value={value}
          onChange={setValue}
          minDate={minDate}
          maxDate={maxDate}
          isInvalid={frame.errorMessage !== undefined}
        />
        {isClearable && value ? (
          <IconButton
            icon="x"
            label="Clear date"
            color="textSecondary"
            onPress={() => setValue(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}
