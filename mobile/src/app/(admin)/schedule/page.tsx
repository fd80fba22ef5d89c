import {
  adminScheduleEndpoints,
  scheduleEndpoints,
  type ScheduleSlot,
} from "@hotcue/core/api/schedule";
import {
  formatSlotSummary,
  getDateRange,
  getWeekStart,
  listDateSlots,
  WEEK_DAY_COUNT,
} from "@hotcue/core/rules/schedule";
import { listCalendarDates } from "@hotcue/core/time/calendar";
import { formatDate } from "@hotcue/core/time/format";
import { getToday } from "@hotcue/core/time/venueTime";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import CopyWeekButton from "@/src/app/(admin)/schedule/CopyWeekButton";
import EditableDayCard from "@/src/app/(admin)/schedule/EditableDayCard";
import SlotFormModal from "@/src/app/(admin)/schedule/SlotFormModal";
import WeekPicker from "@/src/app/(admin)/schedule/WeekPicker";
import ResourceRemovalDialog from "@/src/components/AdminResourcePage/ResourceRemovalDialog";
import Button from "@/src/components/Button";
import QueryState from "@/src/components/QueryState";
import Row from "@/src/components/Row";
import Screen from "@/src/components/Screen";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export default function AdminSchedulePage(): ReactElement {
  const today = getToday(useVenueTime());
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const [editor, setEditor] = useState<{
    slot: ScheduleSlot | null;
    date: string;
  }>();
  const [slotToRemove, setSlotToRemove] = useState<ScheduleSlot>();
  const weekQuery = useEndpointQuery(scheduleEndpoints.get, {
    query: getDateRange(weekStart, WEEK_DAY_COUNT),
  });
  const slots = weekQuery.data?.items ?? [];
  const defaultDate = weekStart === getWeekStart(today) ? today : weekStart;

  return (
    <Screen
      title="Schedule editor"
      width="wide"
      secondaryActions={
        slots.length > 0 && (
          <CopyWeekButton
            weekStart={weekStart}
            slotCount={slots.length}
            onCopied={setWeekStart}
          />
        )
      }
      action={
        <Button
          label="Add slot"
          icon="plus"
          onPress={() => setEditor({ slot: null, date: defaultDate })}
        />
      }
    >
      <WeekPicker
        weekStart={weekStart}
        currentWeekStart={getWeekStart(today)}
        onChange={setWeekStart}
      />
      <QueryState query={weekQuery}>
        {() => (
          <Row isWrapping gap="md" style={styles.grid}>
            {listCalendarDates(weekStart, WEEK_DAY_COUNT).map((date) => (
              <EditableDayCard
                key={date}
                date={date}
                isToday={date === today}
                slots={listDateSlots(slots, date)}
                onEdit={(slot) => setEditor({ slot, date })}
                onRemove={setSlotToRemove}
              />
            ))}
          </Row>
        )}
      </QueryState>
      {editor && (
        <SlotFormModal
          {...editor}
          previousSlot={listDateSlots(slots, editor.date).at(-1)}
          onClose={() => setEditor(undefined)}
        />
      )}
      {slotToRemove && (
        <ResourceRemovalDialog
          endpoint={adminScheduleEndpoints.remove}
          noun="slot"
          id={slotToRemove.id}
          name={slotToRemove.performerName}
          message={`${formatDate(slotToRemove.date, "long")}, ${formatSlotSummary(slotToRemove)}. Members will no longer see this slot${slotToRemove.graphicUrl ? " or its graphic" : ""}.`}
          onClose={() => setSlotToRemove(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: "stretch" } });
