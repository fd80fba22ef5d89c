import type { Schedule } from "@hotcue/core/api/schedule";
import { PERFORMER_ROLE_LABELS } from "@hotcue/core/labels";
import {
  formatSlotSummary,
  isSlotOnNow,
  listDateSlots,
  listTodaySlots,
} from "@hotcue/core/rules/schedule";
import { getToday } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import DividedList from "@/src/components/DividedList";
import ListRow from "@/src/components/ListRow";
import Row from "@/src/components/Row";
import { PERFORMER_ROLE_TONES } from "@/src/constants/statusTones";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

type Props = { schedule: Schedule; date: string };

export default function DaySlotList({ schedule, date }: Props): ReactElement {
  const venueTime = useVenueTime();
  const slots =
    date === getToday(venueTime)
      ? listTodaySlots(schedule.items, venueTime)
      : listDateSlots(schedule.items, date);
  if (slots.length === 0)
    return (
      <AppText variant="secondary">
        {date > schedule.to
          ? "Go online to see who's on."
          : "Nothing scheduled."}
      </AppText>
    );
  return (
    <DividedList>
      {slots.map((slot) => (
        <ListRow
          key={slot.id}
          title={slot.performerName}
          subtitle={`${slot.date < date ? "Last night, " : ""}${formatSlotSummary(slot)}`}
        >
          <Row isWrapping gap="xs" justify="flex-end" style={styles.badges}>
            {isSlotOnNow(slot, venueTime) && (
              <Badge label="On now" tone="success" />
            )}
            <Badge
              label={PERFORMER_ROLE_LABELS[slot.role]}
              tone={PERFORMER_ROLE_TONES[slot.role]}
            />
          </Row>
        </ListRow>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({ badges: { maxWidth: "42%" } });
