import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import DateTimeInput from "@/src/components/DateTimeInput";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";
import { DEFAULT_PERIOD } from "@/src/lib/resources/accessHours";

export type Period = { start: string; end: string };

type Props = {
  dayName: string;
  periods: Period[];
  onChange: (periods: Period[]) => void;
};

function describeDay(periods: Period[]): string {
  if (periods.length === 0) return "No access";
  if (periods.some(({ start, end }) => !start || !end))
    return "Needs a start and an end";
  if (periods.some(({ start, end }) => start === end)) return "24 hours";
  return periods.some(({ start, end }) => end < start)
    ? "Ends the next day"
    : "";
}

export default function DayHoursEditor({
  dayName,
  periods,
  onChange,
}: Props): ReactElement {
  function renderTimeInput(
    period: Period,
    boundary: keyof Period,
  ): ReactElement {
    return (
      <DateTimeInput
        mode="time"
        label={`${dayName} ${boundary}`}
        value={period[boundary]}
        isInvalid={period[boundary] === ""}
        onChange={(time) =>
          onChange(
            periods.map((other) =>
              other === period ? { ...period, [boundary]: time ?? "" } : other,
            ),
          )
        }
      />
    );
  }

  return (
    <View style={styles.day}>
      <Row>
        <AppText variant="bodyStrong">{dayName}</AppText>
        <AppText variant="secondary" style={styles.summary}>
          {describeDay(periods)}
        </AppText>
        <IconButton
          icon="plus"
          label={`Add hours on ${dayName}`}
          onPress={() => onChange([...periods, DEFAULT_PERIOD])}
        />
      </Row>
      {periods.map((period, index) => (
        <Row key={index} gap="xs" style={styles.period}>
          {renderTimeInput(period, "start")}
          <AppText variant="secondary">–</AppText>
          {renderTimeInput(period, "end")}
          <IconButton
            icon="x"
            label={`Remove hours on ${dayName}`}
            color="textSecondary"
            onPress={() =>
              onChange(periods.filter((other) => other !== period))
            }
          />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { borderBottomColor: colors.border, borderBottomWidth: 1 },
  summary: { flex: 1 },
  period: { paddingBottom: spacing.md },
});
