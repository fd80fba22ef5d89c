import { getDateRange, WEEK_DAY_COUNT } from "@hotcue/core/rules/schedule";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { formatDate } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";

type Props = {
  weekStart: string;
  currentWeekStart: string;
  onChange: (weekStart: string) => void;
};

export default function WeekPicker({
  weekStart,
  currentWeekStart,
  onChange,
}: Props): ReactElement {
  const { from, to } = getDateRange(weekStart, WEEK_DAY_COUNT);
  return (
    <Card>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          fill="actionSoft"
          onPress={() => onChange(addCalendarDays(weekStart, -WEEK_DAY_COUNT))}
        />
        <View style={styles.label}>
          <AppText
            variant="rowTitle"
            align="center"
            aria-live="polite"
          >{`${formatDate(from, "dayMonth")} – ${formatDate(to, "withYear")}`}</AppText>
          {weekStart === currentWeekStart ? (
            <AppText variant="secondary">This week</AppText>
          ) : (
            <Button
              label="Back to this week"
              variant="link"
              onPress={() => onChange(currentWeekStart)}
            />
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label="Next week"
          fill="actionSoft"
          onPress={() => onChange(addCalendarDays(weekStart, WEEK_DAY_COUNT))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { alignItems: "center", flex: 1 } });
