import { getToday } from "@hotcue/core/time/venueTime";
import type { ReactElement } from "react";
import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import DaySlotList from "@/src/components/DaySlotList";
import QueryState from "@/src/components/QueryState";
import { useAppNavigation } from "@/src/lib/ui/navigation";
import { useSchedule } from "@/src/lib/resources/schedule";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

export default function LineupCard(): ReactElement {
  const { openScreen } = useAppNavigation();
  const scheduleQuery = useSchedule();
  const today = getToday(useVenueTime());
  return (
    <Card
      title="Today's lineup"
      action={
        <Button
          label="See all"
          accessibilityLabel="See all lineups"
          variant="link"
          onPress={() => openScreen("Schedule")}
        />
      }
    >
      <QueryState query={scheduleQuery} isInline>
        {(schedule) => <DaySlotList schedule={schedule} date={today} />}
      </QueryState>
    </Card>
  );
}
