import { getBookingPeriod } from "@hotcue/core/rules/bookings";
import { formatSlotTime, listDaySlots } from "@hotcue/core/rules/bookingSlots";
import { formatDate, formatDateTimeRange } from "@hotcue/core/time/format";
import {
  createPeriod,
  getDayRange,
  hasOverlap,
  parsePeriod,
} from "@hotcue/core/time/periods";
import {
  getToday,
  resolveInstant,
  type TimeRange,
} from "@hotcue/core/time/venueTime";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import SlotGrid, { type Slot } from "@/src/app/(member)/bookings/SlotGrid";
import StartPickerModal from "@/src/app/(member)/bookings/StartPickerModal";
import type { BookingDraft } from "@/src/app/(member)/bookings/useBookingDraft";
import type { StudioUsage } from "@/src/app/(member)/bookings/useBookingUsage";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import Notice from "@/src/components/Notice";
import { useLayout } from "@/src/lib/ui/useLayout";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

/** A phone fits the slots from this time to midnight, so on later days the earlier ones start collapsed. */
const DAYTIME_START = "10:00";

function getOccupancy(slot: TimeRange, usage: StudioUsage): Slot["occupancy"] {
  const coversSlot = (range: TimeRange): boolean => hasOverlap(range, slot);
  if (usage.closures.map(parsePeriod).some(coversSlot)) return "closed";
  if (usage.ownRanges.some(coversSlot)) return "yours";
  return usage.takenRanges.some(coversSlot) ? "taken" : null;
}

type Props = { draft: BookingDraft; usage: StudioUsage };

export default function StartTimeCard({ draft, usage }: Props): ReactElement {
  const { date, startsAt, durationMinutes, setStartsAt } = draft;
  const venueTime = useVenueTime();
  const { timeZone } = venueTime;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const { isCompact } = useLayout();
  const dayRange = getDayRange(date, timeZone);
  const dayClosures = usage.closures.filter((closure) =>
    hasOverlap(parsePeriod(closure), dayRange),
  );
  const selectedRange = startsAt
    ? parsePeriod(getBookingPeriod({ startsAt, durationMinutes }))
    : null;
  const slots = listDaySlots(date, venueTime).map((slot): Slot => ({
    startsAt: createPeriod(slot).startsAt,
    label: formatSlotTime(slot.startMs, timeZone),
    occupancy: getOccupancy(slot, usage),
    isSelected: selectedRange !== null && hasOverlap(slot, selectedRange),
  }));

  const daytimeStartsAt = resolveInstant(
    date,
    DAYTIME_START,
    timeZone,
  ).toISOString();
  const hasEarlyStart = startsAt !== undefined && startsAt < daytimeStartsAt;
  if (hasEarlyStart && !isExpanded) setIsExpanded(true);
  const isCollapsed = isCompact && !isExpanded && date !== getToday(venueTime);
  const visibleSlots = isCollapsed
    ? slots.filter((slot) => slot.startsAt >= daytimeStartsAt)
    : slots;

  return (
    <Card
      title="Start time"
      action={
        <Button
          label={formatDate(date)}
          accessibilityLabel={`${formatDate(date)}, choose a date and time`}
          icon="calendar"
          variant="link"
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      {dayClosures.map((closure) => (
        <Notice
          key={closure.startsAt + closure.endsAt}
          tone="info"
          message={`Closed ${formatDateTimeRange(closure.startsAt, closure.endsAt, timeZone)}. ${closure.reason}`}
        />
      ))}
      {isCollapsed && (
        <Button
          label={`Show times before ${DAYTIME_START}`}
          icon="chevron-up"
          style={styles.expandButton}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {slots.length > 0 ? (
        <SlotGrid
          slots={visibleSlots}
          value={startsAt}
          onChange={setStartsAt}
        />
      ) : (
        <AppText variant="secondary">
          No start times are left today. Choose another day.
        </AppText>
      )}
      {isPickerOpen && (
        <StartPickerModal
          initialStartsAt={
            startsAt ??
            visibleSlots[0]?.startsAt ??
            createPeriod(dayRange).endsAt
          }
          onPick={setStartsAt}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps the touch target clear of the date button above it.
  expandButton: { marginBottom: -12, marginTop: -2 },
});
