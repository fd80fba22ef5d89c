import { getBookingPeriod } from "@hotcue/core/rules/bookings";
import { getWeekday } from "@hotcue/core/time/calendar";
import {
  hasOverlap,
  parsePeriod,
  type Period,
} from "@hotcue/core/time/periods";
import { bookings, studioClosures } from "@hotcue/server/db/schema/bookings";
import {
  getSeedDate,
  getSeedInstant,
  type SeedContext,
} from "./seedContext.ts";
import type { SeededVenue } from "./venue.ts";

type BookingValues = typeof bookings.$inferInsert;
type Session = [time: string, durationMinutes: number];

const FIRST_DAY_OFFSET = -35;
// Short enough that no resident exceeds the limit on future bookings.
const LAST_DAY_OFFSET = 3;

const SESSIONS: Session[] = [
  ["10:00", 90],
  ["12:30", 120],
  ["15:00", 90],
  ["17:00", 60],
  ["18:30", 120],
  ["21:00", 60],
  ["23:00", 150],
];

function getSessionPeriod(
  context: SeedContext,
  dayOffset: number,
  [time, durationMinutes]: Session,
): Period {
  return getBookingPeriod({
    startsAt: getSeedInstant(context, dayOffset, time),
    durationMinutes,
  });
}

/** Returns the test member's bookings: one in each state, and room for two more. */
function listTestMemberBookings(
  context: SeedContext,
  { studioIds, users }: SeededVenue,
): BookingValues[] {
  const { studioA, studioB, vinylBooth } = studioIds;
  const userId = users.member.id;
  return [
    {
      userId,
      studioId: studioA,
      ...getSessionPeriod(context, 1, ["18:00", 90]),
    },
    {
      userId,
      studioId: studioB,
      ...getSessionPeriod(context, -3, ["19:00", 120]),
    },
    {
      userId,
      studioId: studioA,
      ...getSessionPeriod(context, -9, ["20:00", 60]),
      state: "cancelled",
      cancellationReason: "The left monitor is being repaired.",
    },
    {
      userId,
      studioId: vinylBooth,
      ...getSessionPeriod(context, -16, ["16:30", 60]),
    },
  ];
}

/** Returns a deterministic selection of `SESSIONS`, denser in the first studios and late in the week. */
function listResidentSessions(
  context: SeedContext,
  studioIds: string[],
): (Period & { studioId: string })[] {
  const dayOffsets = Array.from(
    { length: LAST_DAY_OFFSET - FIRST_DAY_OFFSET + 1 },
    (_, index) => FIRST_DAY_OFFSET + index,
  );
  return dayOffsets.flatMap((dayOffset, dayIndex) => {
    const isPeakDay = getWeekday(getSeedDate(context, dayOffset)) >= 4;
    return studioIds.flatMap((studioId, studioIndex) =>
      SESSIONS.filter(
        (_, sessionIndex) =>
          (dayIndex * 5 + sessionIndex * 7 + studioIndex * 3) % 11 <
          (isPeakDay ? 6 : 4) - studioIndex,
      ).map((session) => ({
        studioId,
        ...getSessionPeriod(context, dayOffset, session),
      })),
    );
  });
}

export async function seedBookings(
  context: SeedContext,
  venue: SeededVenue,
): Promise<void> {
  const { studioIds, users } = venue;
  const testMemberBookings = listTestMemberBookings(context, venue);
  const freeSessions = listResidentSessions(
    context,
    Object.values(studioIds),
  ).filter(
    (session) =>
      !testMemberBookings.some(
        (booking) =>
          booking.studioId === session.studioId &&
          hasOverlap(parsePeriod(booking), parsePeriod(session)),
      ),
  );
  const residentBookings = users.residents.flatMap(
    ({ id: userId }, residentIndex) =>
      freeSessions
        .filter((_, index) => index % users.residents.length === residentIndex)
        .map((session) => ({ ...session, userId })),
  );
  await context.transaction
    .insert(bookings)
    .values([...testMemberBookings, ...residentBookings]);
  await context.transaction.insert(studioClosures).values({
    studioId: studioIds.studioB,
    startsAt: getSeedInstant(context, LAST_DAY_OFFSET + 2, "09:00"),
    endsAt: getSeedInstant(context, LAST_DAY_OFFSET + 2, "17:00"),
    reason: "We're installing a new mixer.",
  });
}
