import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import LabelledInput from "@/src/components/LabelledInput";
import { useField, type FieldProps } from "@/src/lib/forms/useField";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  TextInputProps;

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const { value, setValue, markTouched, registerInput, frame } = useField<
    string | null,
    Values,
    Output
  >({ control, name, label, hint });
  return (
    <LabelledInput
      {...(inputProps.inputMode === "email" && {
        autoCapitalize: "none",
        autoCorrect: false,
      })}
      {...inputProps}
      {...frame}
      ref={registerInput}
      value={value ?? ""}
      onChangeText={setValue}
      onBlur={markTouched}
    />
  );
}
