import { calendarDateSchema } from "@hotcue/core/api/fields";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/src/components/Button";
import DateTimeInput from "@/src/components/DateTimeInput";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import { useLayout } from "@/src/lib/ui/useLayout";

type Props = { value: string; today: string; onChange: (date: string) => void };

export default function DayPicker({
  value,
  today,
  onChange,
}: Props): ReactElement {
  const { isCompact } = useLayout();
  // Differs from `value` while a typed date is incomplete.
  const [inputValue, setInputValue] = useState<string | null>(value);

  function changeDate(text: string | null): void {
    setInputValue(text);
    const date = calendarDateSchema.safeParse(text).data;
    if (date) onChange(date);
  }

  return (
    <Row isWrapping>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        fill="surface"
        onPress={() => changeDate(addCalendarDays(value, -1))}
      />
      <View style={styles.input}>
        <DateTimeInput
          mode="date"
          label="Day"
          value={inputValue}
          onChange={changeDate}
        />
      </View>
      <IconButton
        icon="chevron-right"
        label="Next day"
        fill="surface"
        onPress={() => changeDate(addCalendarDays(value, 1))}
      />
      <Button
        label="Today"
        variant="secondary"
        style={isCompact && styles.compactButton}
        onPress={() => changeDate(today)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flexBasis: 140, flexGrow: 1, maxWidth: 200 },
  compactButton: { flexGrow: 1 },
});
