import { getBookingState } from "@hotcue/core/rules/bookingState";
import { formatDate } from "@hotcue/core/time/format";
import {
  getDayRange,
  parsePeriod,
  type Period,
} from "@hotcue/core/time/periods";
import { getToday, resolveInstant } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StudioAgenda } from "@/src/app/(admin)/agenda/useDayAgenda";
import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/ui/useLayout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const BAR_KINDS = {
  confirmed: { label: "Booked", color: colors.action },
  completed: { label: "Completed", color: colors.textSecondary },
  closed: { label: "Closed", color: colors.surfaceDark },
};

function getInitials(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join("")
    .toUpperCase();
}

type Props = { date: string; agendas: readonly StudioAgenda[] };

/** Draws one day of every studio on a shared time axis. `StudioAgendaCard` gives the same data as text. */
export default function TimelineCard({ date, agendas }: Props): ReactElement {
  const venueTime = useVenueTime();
  const { isCompact } = useLayout();
  const day = getDayRange(date, venueTime.timeZone);

  function getOffsetPercent(instantMs: number): number {
    const fraction = (instantMs - day.startMs) / (day.endMs - day.startMs);
    return 100 * Math.min(1, Math.max(0, fraction));
  }

  function renderBar(
    entry: Period & { id: string },
    kind: keyof typeof BAR_KINDS,
    label: string,
  ): ReactElement {
    const { startMs, endMs } = parsePeriod(entry);
    return (
      <View
        key={entry.id}
        style={[
          styles.bar,
          {
            backgroundColor: BAR_KINDS[kind].color,
            left: `${getOffsetPercent(startMs)}%`,
            right: `${100 - getOffsetPercent(endMs)}%`,
          },
        ]}
      >
        {!isCompact && (
          <AppText
            variant="badge"
            color="textInverse"
            numberOfLines={1}
            align="center"
          >
            {label}
          </AppText>
        )}
      </View>
    );
  }

  const tickIntervalHours = isCompact ? 6 : 2;
  const ticks = Array.from({ length: 24 / tickIntervalHours }, (_, index) => {
    const time = `${String(index * tickIntervalHours).padStart(2, "0")}:00`;
    const instantMs = resolveInstant(date, time, venueTime.timeZone).getTime();
    return { time, left: `${getOffsetPercent(instantMs)}%` as const };
  });
  const nameWidth = isCompact ? 76 : 110;

  return (
    <Card title={formatDate(date, "long")}>
      <View aria-hidden style={styles.chart}>
        <View style={[styles.axis, { marginLeft: nameWidth + spacing.sm }]}>
          {ticks.map(({ time, left }) => (
            <AppText
              key={time}
              variant="badge"
              color="textSecondary"
              style={[styles.tickLabel, { left }]}
            >
              {time}
            </AppText>
          ))}
        </View>
        {agendas.map(({ id, name, bookings, closures }) => (
          <Row key={id}>
            <AppText
              variant={isCompact ? "badge" : "label"}
              numberOfLines={2}
              style={{ width: nameWidth }}
            >
              {name}
            </AppText>
            <View style={[styles.track, { height: isCompact ? 28 : 40 }]}>
              {ticks.slice(1).map(({ time, left }) => (
                <View key={time} style={[styles.gridLine, { left }]} />
              ))}
              {closures.map((closure) =>
                renderBar(closure, "closed", closure.reason),
              )}
              {bookings.map((booking) => {
                const state = getBookingState(booking, venueTime);
                return (
                  state !== "cancelled" &&
                  renderBar(booking, state, getInitials(booking.userName))
                );
              })}
              {date === getToday(venueTime) && (
                <View
                  style={[
                    styles.gridLine,
                    styles.nowLine,
                    { left: `${getOffsetPercent(venueTime.now.getTime())}%` },
                  ]}
                />
              )}
            </View>
          </Row>
        ))}
        <Row gap="lg" justify="flex-end" isWrapping>
          {Object.values(BAR_KINDS).map(({ label, color }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="secondary">{label}</AppText>
            </Row>
          ))}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  axis: { height: spacing.lg },
  tickLabel: { position: "absolute" },
  track: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.border,
    borderRadius: radii.sm,
    borderWidth: 1,
    flex: 1,
    overflow: "hidden",
  },
  gridLine: {
    backgroundColor: colors.border,
    bottom: 0,
    position: "absolute",
    top: 0,
    width: 1,
  },
  nowLine: { backgroundColor: colors.brand, width: 2 },
  bar: {
    borderRadius: radii.sm / 2,
    bottom: 3,
    justifyContent: "center",
    marginRight: 1,
    overflow: "hidden",
    position: "absolute",
    top: 3,
  },
  swatch: { borderRadius: radii.pill, height: 10, width: 10 },
});
