import { LOCK_ERROR_MESSAGE } from "@hotcue/core/api/doors";
import { evaluateDoorAccess } from "@hotcue/core/rules/doorAccess";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { bookings, studios } from "@hotcue/server/db/schema/bookings";
import { doors, type unlockLogs } from "@hotcue/server/db/schema/doors";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { users } from "@hotcue/server/db/schema/users";
import { getOnlyRow } from "@hotcue/server/db/database";
import { eq } from "drizzle-orm";
import type { SeedContext } from "./seedContext.ts";
import type { SeededVenue } from "./venue.ts";
import type { Visit } from "./visits.ts";

type UnlockLogValues = typeof unlockLogs.$inferInsert;

/** One request in this many gets no answer from the lock. */
const LOCK_ERROR_INTERVAL = 53;
const MAX_LEAD_MINUTES = 12;

export async function buildUnlockLogs(
  { transaction, timeZone }: SeedContext,
  { doorIds }: SeededVenue,
  visits: Visit[],
): Promise<UnlockLogValues[]> {
  const tierRows = await transaction.select().from(tiers);
  const frontDoor = getOnlyRow(
    await transaction.select().from(doors).where(eq(doors.id, doorIds.front)),
  );
  const sessions = await transaction
    .select({ booking: bookings, door: doors, user: users })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(studios, eq(studios.id, bookings.studioId))
    .innerJoin(doors, eq(doors.id, studios.doorId))
    .where(eq(bookings.state, "confirmed"))
    .orderBy(bookings.startsAt, studios.name);
  const requests = [
    ...visits
      .filter((visit) => !visit.isDoorStaffed)
      .map(({ user, at }) => ({ user, at, door: frontDoor, bookings: [] })),
    ...sessions.map(({ booking, door, user }, index) => ({
      user,
      at: shiftInstant(
        booking.startsAt,
        -(index % MAX_LEAD_MINUTES) * MINUTE_MS,
      ),
      door,
      bookings: [{ ...booking, doorId: door.id }],
    })),
  ];
  return requests.map((request, index) => {
    const { user, door, at } = request;
    const tier = tierRows.find(({ id }) => id === user.tierId) ?? null;
    const { isAllowed, reason } = evaluateDoorAccess(
      { ...request, tier },
      { now: new Date(at), timeZone },
    );
    const log = { userId: user.id, doorId: door.id, at };
    if (!isAllowed) return { ...log, result: "denied", reason };
    return index % LOCK_ERROR_INTERVAL === 0
      ? { ...log, result: "lock_error", reason: LOCK_ERROR_MESSAGE }
      : { ...log, result: "ok", reason: `${door.name} unlocked` };
  });
}
