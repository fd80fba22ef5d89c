import { formatNumber } from "@hotcue/core/labels";
import { formatDate } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  listAxisTicks,
  sumValues,
} from "@/src/app/(admin)/dashboard/chartScale";
import AppText from "@/src/components/AppText";
import { colors, type ColorName } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";
import { typography } from "@/src/constants/typography";

const PLOT_HEIGHT = 160;
const LABEL_HEIGHT = typography.badge.lineHeight;
const DATE_LABEL_WIDTH = 52;
const MAX_DATE_LABEL_COUNT = 5;
const DAYS_PER_WEEK = 7;
const MAX_LABEL_FONT_SCALE = 1.2;

export type ChartDay = {
  date: string;
  /** One value for each series, from the bottom of the bar. */
  values: number[];
};

type Props = {
  /** The text alternative. */
  description: string;
  seriesColors: ColorName[];
  /** Consecutive days, ending today. */
  days: ChartDay[];
};

function formatAxisDate(
  date: string,
  dayIndex: number,
  dayCount: number,
): string | null {
  const ageDays = dayCount - 1 - dayIndex;
  if (ageDays === 0) return "Today";
  if (dayCount <= DAYS_PER_WEEK) return formatDate(date).slice(0, 3);
  const labelInterval = Math.ceil(dayCount / MAX_DATE_LABEL_COUNT);
  return ageDays % labelInterval === 0 ? formatDate(date, "dayMonth") : null;
}

export default function DayBarChart({
  description,
  seriesColors,
  days,
}: Props): ReactElement {
  const ticks = listAxisTicks(
    Math.max(...days.map((day) => sumValues(day.values))),
  );
  const unitHeight = PLOT_HEIGHT / Math.max(...ticks);
  const labelProps = {
    variant: "badge",
    color: "textSecondary",
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AppText
            key={tick}
            {...labelProps}
            align="right"
            style={styles.label}
          >
            {formatNumber(tick)}
          </AppText>
        ))}
      </View>
      <View style={styles.plot}>
        {ticks.map((tick) => (
          <View
            key={tick}
            style={[styles.gridLine, { bottom: tick * unitHeight }]}
          />
        ))}
        {days.map(({ date, values }, dayIndex) => (
          <View key={date} style={styles.day}>
            <View style={styles.bar}>
              {seriesColors.map((color, seriesIndex) => (
                <View
                  key={color}
                  style={{
                    backgroundColor: colors[color],
                    height: Math.ceil((values[seriesIndex] ?? 0) * unitHeight),
                  }}
                />
              ))}
            </View>
            <AppText
              {...labelProps}
              align="center"
              style={[styles.label, styles.dateLabel]}
            >
              {formatAxisDate(date, dayIndex, days.length)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingBottom: LABEL_HEIGHT + spacing.sm,
    paddingRight: spacing.sm,
    paddingTop: LABEL_HEIGHT / 2,
  },
  valueAxis: {
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    marginVertical: -LABEL_HEIGHT / 2,
  },
  plot: { flex: 1, flexDirection: "row", height: PLOT_HEIGHT },
  gridLine: {
    backgroundColor: colors.border,
    height: 1,
    left: 0,
    position: "absolute",
    right: 0,
  },
  day: { alignItems: "center", flex: 1, justifyContent: "flex-end" },
  bar: {
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    flexDirection: "column-reverse",
    maxWidth: 36,
    overflow: "hidden",
    width: "68%",
  },
  label: { fontWeight: "500" },
  dateLabel: {
    left: "50%",
    marginLeft: -DATE_LABEL_WIDTH / 2,
    maxWidth: DATE_LABEL_WIDTH,
    width: DATE_LABEL_WIDTH,
    position: "absolute",
    top: PLOT_HEIGHT + 6,
  },
});
