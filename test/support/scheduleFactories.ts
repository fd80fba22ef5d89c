import { getCalendarDate } from "@hotcue/core/time/venueTime";
import { images } from "@hotcue/server/db/schema/images";
import { scheduleSlots } from "@hotcue/server/db/schema/schedule";
import { insertTestRow } from "./factories.ts";
import { TIME_ZONE } from "./venueTime.ts";

type Target = Parameters<typeof insertTestRow>[0];

export const TEST_SLOT = {
  date: "2027-03-10",
  start: "21:00",
  end: "23:00",
  role: "dj",
  performerName: "Nadia Flux",
  room: "Main room",
} as const;

/** Creates a slot for today. With `graphicData`, it has that image as its uploaded graphic. */
export async function createTestSlot(
  target: Target,
  {
    graphicData,
    ...overrides
  }: Partial<typeof scheduleSlots.$inferInsert> & { graphicData?: Buffer } = {},
) {
  const now = target.clock.getCurrentTime();
  const graphic =
    graphicData &&
    (await insertTestRow(target, images, {
      data: graphicData,
      createdAt: now.toISOString(),
    }));
  return insertTestRow(target, scheduleSlots, {
    ...TEST_SLOT,
    date: getCalendarDate(now, TIME_ZONE),
    graphicId: graphic?.id,
    ...overrides,
  });
}

/** Creates two sets on Saturday 13 March, the later of which ends at 02:00, and a class on Sunday. */
export async function createWeekendSlots(target: Target) {
  await createTestSlot(target, {
    date: "2027-03-13",
    start: "23:00",
    end: "02:00",
    performerName: "Closing set",
  });
  await createTestSlot(target, {
    date: "2027-03-13",
    performerName: "Opening set",
  });
  await createTestSlot(target, {
    date: "2027-03-14",
    start: "13:00",
    end: "15:00",
    role: "instructor",
    performerName: "Sunday class",
    room: "Lab",
  });
}
