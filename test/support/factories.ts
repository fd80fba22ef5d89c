import { DAY_MS, HOUR_MS } from "@hotcue/core/time/units";
import { getCalendarDate, shiftInstant } from "@hotcue/core/time/venueTime";
import type { AppContext } from "@hotcue/server/context";
import { bookings, studios } from "@hotcue/server/db/schema/bookings";
import { doors } from "@hotcue/server/db/schema/doors";
import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { events, orders, tickets } from "@hotcue/server/db/schema/ticketing";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { users } from "@hotcue/server/db/schema/users";
import { createSession } from "@hotcue/server/modules/auth/sessionService";
import { generateSecret } from "@hotcue/server/secrets";
import { eq, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { randomBytes } from "node:crypto";
import { MemoryDatabase } from "../standIn/memoryDatabase.ts";
import type { StandIn } from "../standIn/standIn.ts";
import { TIME_ZONE } from "./venueTime.ts";

// Factories insert rows directly and apply no rule. `target` is a test server, the stand-in or an AppContext.
type Target = Pick<AppContext | StandIn, "database" | "clock">;
type Overrides<Table extends PgTable> = Partial<Table["$inferInsert"]>;

const ALL_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: "00:00",
  end: "00:00",
}));

export async function insertTestRow<Table extends PgTable>(
  { database }: Target,
  table: Table,
  values: Overrides<Table>,
): Promise<Table["$inferSelect"]> {
  const [row] = await database.insert(table).values(values).returning();
  return row;
}

function getInstantFromNow({ clock }: Target, offsetMs = 0) {
  return shiftInstant(clock.getCurrentTime(), offsetMs);
}

export function createTestDoor(
  target: Target,
  overrides: Overrides<typeof doors> = {},
) {
  return insertTestRow(target, doors, {
    name: "Front door",
    lockDeviceId: "lock.front_door",
    ...overrides,
  });
}

export function createTestTier(
  target: Target,
  overrides: Overrides<typeof tiers> = {},
) {
  return insertTestRow(target, tiers, {
    name: "Resident",
    privileges: ["Studio A and Studio B"],
    guestPassesPerMonth: 2,
    doorIds: [],
    accessHours: ALL_HOURS,
    requiresBookingForDoorIds: [],
    ...overrides,
  });
}

/** Creates a pending user with a session `token`. */
export async function createTestUser(
  target: Target,
  overrides: Overrides<typeof users> = {},
) {
  const email = `user-${randomBytes(5).toString("hex")}@example.org`;
  const user = await insertTestRow(target, users, {
    email,
    displayName: "Maya Okafor",
    qrSecret: generateSecret(),
    createdAt: getInstantFromNow(target),
    ...overrides,
  });
  return {
    ...user,
    token: await createSession(
      target.database,
      user.id,
      target.clock.getCurrentTime(),
    ),
  };
}

/** Creates an active user, and a tier unless `overrides.tierId` is set. */
export async function createTestMember(
  target: Target,
  overrides: Overrides<typeof users> = {},
) {
  return createTestUser(target, {
    status: "active",
    tierId: overrides.tierId ?? (await createTestTier(target)).id,
    ...overrides,
  });
}

export function createTestStaff(
  target: Target,
  overrides: Overrides<typeof users> = {},
) {
  return createTestUser(target, {
    role: "staff",
    displayName: "Sam Ortiz",
    ...overrides,
  });
}

export function createTestAdmin(
  target: Target,
  overrides: Overrides<typeof users> = {},
) {
  return createTestUser(target, {
    role: "admin",
    displayName: "Ada Lindgren",
    ...overrides,
  });
}

export async function createTestStudio(
  target: Target,
  overrides: Overrides<typeof studios> = {},
) {
  const name = overrides.name ?? "Studio A";
  const doorId =
    overrides.doorId ??
    (await createTestDoor(target, { name, lockDeviceId: "lock.studio_a" })).id;
  return insertTestRow(target, studios, { name, doorId, ...overrides });
}

/** Creates a confirmed booking of one hour, unless `values.endsAt` is set. */
export function createTestBooking(
  target: Target,
  values: Overrides<typeof bookings> & {
    userId: string;
    studioId: string;
    startsAt: string;
  },
) {
  return insertTestRow(target, bookings, {
    endsAt: shiftInstant(values.startsAt, HOUR_MS),
    ...values,
  });
}

/** Creates an active pass for today. */
export function createTestGuestPass(
  target: Target,
  values: Overrides<typeof guestPasses> & { hostId: string },
) {
  const createdAt = getInstantFromNow(target);
  return insertTestRow(target, guestPasses, {
    guestName: "Noor Haddad",
    visitDate: getCalendarDate(createdAt, TIME_ZONE),
    code: randomBytes(16).toString("base64url"),
    createdAt,
    ...values,
  });
}

/** Creates an event of six hours that started an hour ago, unless `overrides.startsAt` is set. */
export function createTestEvent(
  target: Target,
  overrides: Overrides<typeof events> = {},
) {
  const startsAt = overrides.startsAt ?? getInstantFromNow(target, -HOUR_MS);
  return insertTestRow(target, events, {
    title: "Open Decks Night",
    startsAt,
    endsAt: shiftInstant(startsAt, 6 * HOUR_MS),
    priceCents: 1500,
    capacity: 100,
    ...overrides,
  });
}

async function incrementSoldCount({ database }: Target, eventId: string) {
  if (database instanceof MemoryDatabase) {
    database.findRow(events, { id: eventId }).sold += 1;
  } else {
    await database
      .update(events)
      .set({ sold: sql`${events.sold} + 1` })
      .where(eq(events.id, eventId));
  }
}

/** Creates a valid ticket, with a paid order that cost nothing. */
export async function createTestTicket(
  target: Target,
  values: Overrides<typeof tickets> & { eventId: string; ownerId: string },
) {
  const { eventId, ownerId: userId } = values;
  const createdAt = getInstantFromNow(target, -DAY_MS);
  const order = await insertTestRow(target, orders, {
    userId,
    eventId,
    quantity: 1,
    amountCents: 0,
    currency: "USD",
    state: "paid",
    createdAt,
    paidAt: createdAt,
  });
  await incrementSoldCount(target, eventId);
  return insertTestRow(target, tickets, {
    orderId: order.id,
    secret: generateSecret(),
    ...values,
  });
}
