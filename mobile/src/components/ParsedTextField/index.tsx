import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import LabelledInput from "@/src/components/LabelledInput";
import { useField, type FieldProps } from "@/src/lib/forms/useField";

type Props<Value, Values extends FieldValues, Output> = FieldProps<
  Values,
  Output
> &
  TextInputProps & {
    parseText: (text: string) => Value;
    /** Gives the initial text. */
    formatValue: (value: Value) => string;
  };

/** A text input for a value that is not text. It keeps what was typed and stores the parsed value in the form. */
export default function ParsedTextField<
  Value,
  Values extends FieldValues,
  Output,
>({
  control,
  name,
  label,
  hint,
  parseText,
  formatValue,
  ...inputProps
}: Props<Value, Values, Output>): ReactElement {
  const { value, setValue, markTouched, registerInput, frame } = useField<
    Value,
    Values,
    Output
  >({ control, name, label, hint });
  const [text, setText] = useState(
    value === undefined ? "" : formatValue(value),
  );

  function changeText(nextText: string): void {
    setText(nextText);
    setValue(parseText(nextText));
  }

  return (
    <LabelledInput
      {...inputProps}
      {...frame}
      ref={registerInput}
      value={text}
      onChangeText={changeText}
      onBlur={markTouched}
    />
  );
}
