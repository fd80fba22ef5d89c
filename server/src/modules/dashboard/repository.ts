import type {
  ArrivalTotals,
  FailedRefundGroup,
  SalesDay,
} from "@hotcue/core/api/dashboard";
import { MAX_DURATION_MINUTES } from "@hotcue/core/rules/bookingSlots";
import {
  createPeriod,
  getDayRange,
  type Period,
} from "@hotcue/core/time/periods";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import type { ScanKind } from "@hotcue/core/model";
import {
  and,
  count,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  lt,
  sql,
  type SQL,
} from "drizzle-orm";
import { union, type PgColumn } from "drizzle-orm/pg-core";
import type { Executor } from "../../db/database.ts";
import { bookings, studios } from "../../db/schema/bookings.ts";
import { unlockLogs } from "../../db/schema/doors.ts";
import { scanLogs } from "../../db/schema/scanLogs.ts";
import { events, orders } from "../../db/schema/ticketing.ts";

const MAX_REFUND_GROUP_COUNT = 20;

function buildPeriodCondition(
  instantColumn: PgColumn,
  { startsAt, endsAt }: Period,
): SQL | undefined {
  return and(gte(instantColumn, startsAt), lt(instantColumn, endsAt));
}

function buildAdmissionCondition(
  kind: ScanKind,
  period: Period,
): SQL | undefined {
  return and(
    eq(scanLogs.kind, kind),
    eq(scanLogs.result, "ok"),
    buildPeriodCondition(scanLogs.at, period),
  );
}

export async function countArrivals(
  executor: Executor,
  period: Period,
): Promise<ArrivalTotals> {
  const arrivedUsers = union(
    executor
      .select({ userId: scanLogs.userId })
      .from(scanLogs)
      .where(buildAdmissionCondition("member", period)),
    executor
      .select({ userId: unlockLogs.userId })
      .from(unlockLogs)
      .where(
        and(
          eq(unlockLogs.result, "ok"),
          buildPeriodCondition(unlockLogs.at, period),
        ),
      ),
  ).as("arrived_users");
  const [memberCount, guestCount, ticketCount] = await Promise.all([
    executor.$count(arrivedUsers),
    executor.$count(scanLogs, buildAdmissionCondition("guest", period)),
    executor.$count(scanLogs, buildAdmissionCondition("ticket", period)),
  ]);
  return { since: period.startsAt, memberCount, guestCount, ticketCount };
}

export function listFailedRefundGroups(
  executor: Executor,
): Promise<FailedRefundGroup[]> {
  return executor
    .select({
      eventId: events.id,
      eventTitle: events.title,
      orderCount: count(),
    })
    .from(orders)
    .innerJoin(events, eq(events.id, orders.eventId))
    .where(isNotNull(orders.refundFailureMessage))
    .groupBy(events.id)
    .orderBy(desc(events.startsAt), events.id)
    .limit(MAX_REFUND_GROUP_COUNT);
}

/** Returns one row for each of `dates`. Orders in a currency other than `currency` add tickets but no revenue. */
export async function listSalesDays(
  executor: Executor,
  dates: string[],
  { timeZone, currency }: { timeZone: string; currency: string },
): Promise<SalesDay[]> {
  const days = dates.map((date) => ({
    date,
    ...createPeriod(getDayRange(date, timeZone)),
  }));
  const { rows } = await executor.execute<
    Omit<SalesDay, "revenueCents"> & { revenueCents: string }
  >(sql`
    select days.date, sales.*
    from json_to_recordset(${JSON.stringify(days)}) as days (date text, "startsAt" timestamptz, "endsAt" timestamptz),
    lateral (
      select
        coalesce(sum(quantity) filter (where amount_cents > 0), 0)::int as "paidTicketCount",
        coalesce(sum(quantity) filter (where amount_cents = 0), 0)::int as "freeTicketCount",
        coalesce(sum(amount_cents) filter (where currency = ${currency}), 0) as "revenueCents"
      from ${orders}
      where state = 'paid' and created_at >= days."startsAt" and created_at < days."endsAt"
    ) as sales
    order by days.date`);
  return rows.map((row) => ({
    ...row,
    revenueCents: Number(row.revenueCents),
  }));
}

/** Lists the confirmed bookings that overlap `period`. */
export function listBookedPeriods(
  executor: Executor,
  { startsAt, endsAt }: Period,
): Promise<(Period & { studioId: string; studioName: string })[]> {
  return executor
    .select({
      studioId: studios.id,
      studioName: studios.name,
      startsAt: bookings.startsAt,
      endsAt: bookings.endsAt,
    })
    .from(bookings)
    .innerJoin(studios, eq(studios.id, bookings.studioId))
    .where(
      and(
        eq(bookings.state, "confirmed"),
        gt(bookings.endsAt, startsAt),
        buildPeriodCondition(bookings.startsAt, {
          startsAt: shiftInstant(startsAt, -MAX_DURATION_MINUTES * MINUTE_MS),
          endsAt,
        }),
      ),
    );
}
