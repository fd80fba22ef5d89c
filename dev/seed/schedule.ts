import type { PerformerRole } from "@hotcue/core/model";
import { getWeekStart, WEEK_DAY_COUNT } from "@hotcue/core/rules/schedule";
import { getWeekday, listCalendarDates } from "@hotcue/core/time/calendar";
import { scheduleSlots } from "@hotcue/server/db/schema/schedule";
import { getSeedDate, type SeedContext } from "./seedContext.ts";

const SEEDED_WEEK_COUNT = 3;

type WeeklySlot = [
  weekday: number,
  start: string,
  end: string,
  role: PerformerRole,
  performerName: string,
  room: string,
];

const WEEKLY_SLOTS: WeeklySlot[] = [
  [1, "18:00", "19:30", "instructor", "Inês Carvalho", "Lab"],
  [1, "20:00", "23:00", "dj", "Slow Tide", "Main room"],
  [2, "17:00", "18:30", "instructor", "Marcus Bell", "Studio B"],
  [2, "19:00", "21:00", "dj", "Kofi Static", "Main room"],
  [2, "21:00", "23:30", "dj", "Junie B", "Main room"],
  [3, "18:30", "20:00", "instructor", "Hana Sato", "Lab"],
  [3, "20:00", "22:00", "dj", "Velvet Ohm", "Main room"],
  [3, "22:00", "00:00", "dj", "DJ Marrow", "Main room"],
  [4, "19:00", "20:30", "instructor", "Inês Carvalho", "Lab"],
  [4, "20:30", "22:00", "dj", "Lumen", "Main room"],
  [4, "22:00", "01:00", "dj", "Nadia Flux", "Main room"],
  [5, "17:00", "18:30", "instructor", "Marcus Bell", "Studio A"],
  [5, "20:00", "22:00", "dj", "Junie B", "Main room"],
  [5, "22:00", "23:30", "dj", "Oskar Dune", "Main room"],
  [5, "23:30", "03:00", "dj", "Kofi Static b2b Lumen", "Main room"],
  [6, "12:00", "14:00", "instructor", "Hana Sato", "Lab"],
  [6, "15:00", "17:00", "instructor", "Teo Marchetti", "Vinyl booth"],
  [6, "21:00", "23:00", "dj", "Velvet Ohm", "Main room"],
  [6, "23:00", "02:00", "dj", "Nadia Flux", "Main room"],
  [0, "13:00", "15:00", "instructor", "Teo Marchetti", "Lab"],
  [0, "16:00", "20:00", "dj", "Sunday Selectors", "Main room"],
];

/** Fills last week, this week and next week. */
export async function seedSchedule(context: SeedContext): Promise<void> {
  const dates = listCalendarDates(
    getWeekStart(getSeedDate(context, -WEEK_DAY_COUNT)),
    SEEDED_WEEK_COUNT * WEEK_DAY_COUNT,
  );
  await context.transaction
    .insert(scheduleSlots)
    .values(
      WEEKLY_SLOTS.flatMap(([weekday, start, end, role, performerName, room]) =>
        dates
          .filter((date) => getWeekday(date) === weekday)
          .map((date) => ({ date, start, end, role, performerName, room })),
      ),
    );
}
