import { formatDate } from "@hotcue/core/time/format";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sumValues } from "@/src/app/(admin)/dashboard/chartScale";
import DayBarChart, {
  type ChartDay,
} from "@/src/app/(admin)/dashboard/DayBarChart";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import Dialog from "@/src/components/Dialog";
import DividedList from "@/src/components/DividedList";
import Divider from "@/src/components/Divider";
import Row from "@/src/components/Row";
import type { ColorName } from "@/src/constants/colors";
import { typography } from "@/src/constants/typography";

type Props = {
  title: string;
  /** The formatted total of the period. */
  total: string;
  /** Follows `total`: "from 12 tickets". */
  totalCaption: string;
  /** Names the unit of the value axis. */
  axisTitle: string;
  seriesColors: ColorName[];
  days: (ChartDay & { valueText: string })[];
  /** Replaces the content when every value is 0. */
  empty: ReactElement;
  /** The breakdown below the chart. */
  children: ReactNode;
};

/** A total, its chart by day, and a dialog with the chart's values as text. */
export default function ChartCard({
  title,
  total,
  totalCaption,
  axisTitle,
  seriesColors,
  days,
  empty,
  children,
}: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [peakDay] = days
    .filter((day) => sumValues(day.values) > 0)
    .sort((left, right) => sumValues(right.values) - sumValues(left.values));
  if (!peakDay)
    return (
      <Card title={title} style={styles.card}>
        {empty}
      </Card>
    );
  const caption = `${totalCaption} in the last ${days.length} days`;
  const dialogTitle = `${title} by day`;
  return (
    <Card
      title={title}
      action={
        <Button
          label="By day"
          accessibilityLabel={dialogTitle}
          variant="link"
          onPress={() => setIsDialogOpen(true)}
        />
      }
      style={styles.card}
    >
      <View>
        <AppText style={typography.hero}>{total}</AppText>
        <AppText variant="secondary">{caption}</AppText>
      </View>
      <AppText variant="badge" color="textSecondary">
        {axisTitle}
      </AppText>
      <DayBarChart
        description={`Bar chart. ${title}: ${total} ${caption}. The busiest day was ${formatDate(peakDay.date, "long")}: ${peakDay.valueText}.`}
        seriesColors={seriesColors}
        days={days}
      />
      <Divider />
      {children}
      {isDialogOpen && (
        <Dialog title={dialogTitle} onClose={() => setIsDialogOpen(false)}>
          <View tabIndex={0}>
            <DividedList>
              {[...days].reverse().map(({ date, valueText }) => (
                <Row key={date} accessible isWrapping justify="space-between">
                  <AppText variant="label">{formatDate(date)}</AppText>
                  <AppText>{valueText}</AppText>
                </Row>
              ))}
            </DividedList>
          </View>
        </Dialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
