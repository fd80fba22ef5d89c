import { formatDate } from "@hotcue/core/time/format";
import { getToday } from "@hotcue/core/time/venueTime";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import type { DateTimeInputProps } from "@/src/components/DateTimeInput/props";
import PickerButton from "@/src/components/PickerButton";
import { inputStyles } from "@/src/constants/inputStyles";
import { spacing } from "@/src/constants/layout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

// The picker shows the device-local fields of a Date. Writing and reading the same
// fields keeps the text unchanged in every device time zone.
const MODES = {
  date: {
    icon: "calendar",
    pattern: "yyyy-MM-dd",
    parseValue: (date: string): Date => parseISO(`${date}T12:00`),
  },
  time: {
    icon: "clock",
    pattern: "HH:mm",
    parseValue: (time: string): Date => parseISO(`2001-01-15T${time}`),
  },
} as const;

export default function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  minDate,
  maxDate,
  isInvalid,
}: DateTimeInputProps): ReactElement {
  const today = getToday(useVenueTime());
  const { icon, pattern, parseValue } = MODES[mode];
  const pickerValue = value || (mode === "date" ? (minDate ?? today) : "18:00");
  const pickerProps = {
    mode,
    value: parseValue(pickerValue),
    minimumDate: minDate ? parseISO(minDate) : undefined,
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
    onValueChange: (_: unknown, date: Date): void =>
      onChange(format(date, pattern)),
  };
  // The iOS picker is an inline control that cannot be empty.
  const isInline = Platform.OS === "ios";

  function openPicker(): void {
    if (isInline) onChange(pickerValue);
    // As a component, the Android dialog resets its selection to `value` on every render.
    else DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true });
  }

  if (isInline && value)
    return (
      <View
        style={[
          inputStyles.box,
          inputStyles.picker,
          styles.inline,
          isInvalid && inputStyles.invalid,
        ]}
      >
        <DateTimePicker accessibilityLabel={label} {...pickerProps} />
      </View>
    );

  const valueText =
    mode === "date" ? formatDate(pickerValue, "withYear") : pickerValue;
  return (
    <PickerButton
      label={label}
      valueText={value ? valueText : undefined}
      icon={icon}
      isInvalid={isInvalid}
      onPress={openPicker}
    />
  );
}

const styles = StyleSheet.create({ inline: { paddingHorizontal: spacing.xs } });
