import { listTodaySlots, WEEK_DAY_COUNT } from "@hotcue/core/rules/schedule";
import { listCalendarDates } from "@hotcue/core/time/calendar";
import { getToday } from "@hotcue/core/time/venueTime";
import { useState, type ReactElement } from "react";
import DayCard from "@/src/app/(member)/schedule/DayCard";
import LineupPreview from "@/src/app/(member)/schedule/LineupPreview";
import ShareLineupButton from "@/src/app/(member)/schedule/ShareLineupButton";
import Button from "@/src/components/Button";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import SegmentedControl from "@/src/components/SegmentedControl";
import { listLabelOptions } from "@/src/lib/ui/options";
import { findLineup, useSchedule } from "@/src/lib/resources/schedule";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const PERIOD_LABELS = { today: "Today", week: "Week" };

export default function SchedulePage(): ReactElement {
  const [period, setPeriod] = useState<keyof typeof PERIOD_LABELS>("today");
  const scheduleQuery = useSchedule();
  const venueTime = useVenueTime();
  const today = getToday(venueTime);
  // On a date with no slots of its own, this is last night's lineup for as long as it runs.
  const lineup =
    scheduleQuery.data &&
    findLineup(
      scheduleQuery.data,
      listTodaySlots(scheduleQuery.data.items, venueTime).at(-1)?.date,
    );

  return (
    <Screen
      title="Schedule"
      footer={
        period === "today" && lineup && <ShareLineupButton lineup={lineup} />
      }
    >
      <SegmentedControl
        options={listLabelOptions(PERIOD_LABELS)}
        value={period}
        onChange={setPeriod}
      />
      <QueryState query={scheduleQuery}>
        {(schedule) =>
          period === "week" ? (
            listCalendarDates(today, WEEK_DAY_COUNT).map((date) => (
              <DayCard
                key={date}
                schedule={schedule}
                date={date}
                lineup={findLineup(schedule, date)}
              />
            ))
          ) : (
            <>
              <DayCard schedule={schedule} date={today} />
              {lineup ? (
                <LineupPreview schedule={schedule} date={lineup.date} />
              ) : (
                <Button
                  label="See the week"
                  icon="calendar"
                  variant="light"
                  onPress={() => setPeriod("week")}
                />
              )}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
