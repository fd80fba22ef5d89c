import { formatDate } from "@hotcue/core/time/format";
import { getToday } from "@hotcue/core/time/venueTime";
import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { Platform, Pressable, StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import type { DateTimeInputProps } from "@/src/components/DateTimeInput/props";
import Icon from "@/src/components/Icon";
import { inputStyles } from "@/src/constants/inputStyles";
import { useVenueTime } from "@/src/lib/useVenueTime";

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
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { icon, pattern, parseValue } = MODES[mode];
  const pickerValue = value || (mode === "date" ? (minDate ?? today) : "18:00");
  const boxStyle = [
    inputStyles.box,
    styles.box,
    isInvalid && inputStyles.invalid,
  ];
  // iOS shows an inline control that always has a value; Android opens a dialog while the picker is mounted.
  const isInline = Platform.OS === "ios";

  const picker = (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={parseValue(pickerValue)}
      minimumDate={minDate ? parseISO(minDate) : undefined}
      maximumDate={maxDate ? parseISO(`${maxDate}T23:59`) : undefined}
      onValueChange={(_, date) => {
        setIsDialogOpen(false);
        onChange(format(date, pattern));
      }}
      onDismiss={() => setIsDialogOpen(false)}
    />
  );

  if (isInline && value) return <View style={boxStyle}>{picker}</View>;

  const valueText =
    mode === "date" ? formatDate(pickerValue, "withYear") : pickerValue;
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={value ? valueText : undefined}
        onPress={() =>
          isInline ? onChange(pickerValue) : setIsDialogOpen(true)
        }
        style={boxStyle}
      >
        <AppText variant="input" color={value ? "text" : "textSecondary"}>
          {value ? valueText : "Choose…"}
        </AppText>
        <Icon name={icon} color="textSecondary" />
      </Pressable>
      {isDialogOpen && picker}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    justifyContent: "space-between",
    width: "100%",
  },
});
