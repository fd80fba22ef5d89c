import type { ScheduleSlot } from "@hotcue/core/api/schedule";
import { PERFORMER_ROLE_LABELS } from "@hotcue/core/labels";
import { formatSlotSummary } from "@hotcue/core/rules/schedule";
import { formatDate } from "@hotcue/core/time/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DividedList from "@/src/components/DividedList";
import IconButton from "@/src/components/IconButton";
import ListRow from "@/src/components/ListRow";

type Props = {
  date: string;
  isToday: boolean;
  slots: ScheduleSlot[];
  /** `slot` is null when adding. */
  onEdit: (slot: ScheduleSlot | null) => void;
  onRemove: (slot: ScheduleSlot) => void;
};

export default function EditableDayCard({
  date,
  isToday,
  slots,
  onEdit,
  onRemove,
}: Props): ReactElement {
  const dateText = formatDate(date, "long");
  return (
    <Card
      title={isToday ? `Today, ${formatDate(date)}` : dateText}
      tone={isToday ? "info" : undefined}
      action={
        <Button
          label="Add"
          accessibilityLabel={`Add to ${dateText}`}
          icon="plus"
          variant="link"
          onPress={() => onEdit(null)}
        />
      }
      style={styles.card}
    >
      <DividedList>
        {slots.length === 0 && (
          <AppText variant="secondary">Nothing scheduled.</AppText>
        )}
        {slots.map((slot) => {
          const slotName = `${slot.performerName}, ${formatDate(date)} ${slot.start}`;
          return (
            <ListRow
              key={slot.id}
              title={slot.performerName}
              subtitle={`${formatSlotSummary(slot)} · ${PERFORMER_ROLE_LABELS[slot.role]}${slot.graphicUrl ? " · Has a graphic" : ""}`}
            >
              <IconButton
                icon="edit"
                label={`Edit ${slotName}`}
                onPress={() => onEdit(slot)}
              />
              <IconButton
                icon="trash-2"
                label={`Remove ${slotName}`}
                color="danger"
                onPress={() => onRemove(slot)}
              />
            </ListRow>
          );
        })}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: 420, flexGrow: 1, flexShrink: 1 },
});
