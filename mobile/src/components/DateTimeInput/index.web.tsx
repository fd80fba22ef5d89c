import type { CSSProperties, ReactElement, SyntheticEvent } from "react";
import type { DateTimeInputProps } from "@/src/components/DateTimeInput/props";
import { colors } from "@/src/constants/colors";
import { CONTROL_HEIGHT, radii } from "@/src/constants/layout";
import { typography } from "@/src/constants/typography";

/** Without a maximum, browsers accept six-digit years. */
const LATEST_DATE = "2099-12-31";

export default function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minDate,
  maxDate = LATEST_DATE,
  isInvalid,
}: DateTimeInputProps): ReactElement {
  function reportValue({
    currentTarget: input,
  }: SyntheticEvent<HTMLInputElement>): void {
    const nextValue =
      input.value === "" && !input.validity.badInput ? null : input.value;
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      value={value ?? ""}
      {...(mode === "date" && { min: minDate, max: maxDate })}
      onChange={reportValue}
      // No change event fires between the empty and the partly filled state.
      onBlur={reportValue}
      style={{
        ...inputStyle,
        borderColor: isInvalid ? colors.danger : colors.inputBorder,
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  ...typography.input,
  backgroundColor: colors.surface,
  borderRadius: radii.md,
  borderStyle: "solid",
  borderWidth: 1,
  boxSizing: "border-box",
  color: colors.text,
  fontFamily:
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  height: CONTROL_HEIGHT,
  minWidth: 0,
  paddingInline: 10,
  width: "100%",
};
