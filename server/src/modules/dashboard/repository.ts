import type {
  ArrivalTotals,
  FailedRefundGroup,
  SalesDay,
} from "@hotcue/core/api/dashboard";
import { MAX_DURATION_MINUTES } from "@hotcue/core/rules/bookingSlots";
import { createPeriod, type Period } from "@hotcue/core/time/periods";
import type { ReportPeriod } from "@hotcue/core/rules/dashboard";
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
import { sumWhere } from "../../db/aggregates.ts";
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

/** Returns one row for each of `days`. Orders in a currency other than `currency` add tickets but no revenue. */
export async function listSalesDays(
  executor: Executor,
  { days, bounds }: ReportPeriod,
  currency: string,
): Promise<SalesDay[]> {
  const dayStarts = days.map((day) => createPeriod(day).startsAt);
  const rows = await executor
    .select({
      dayIndex:
        sql<number>`width_bucket(${orders.createdAt}, ${sql.param(dayStarts)}::timestamptz[]) - 1`.as(
          "day_index",
        ),
      paidTicketCount: sumWhere(orders.quantity, gt(orders.amountCents, 0)),
      freeTicketCount: sumWhere(orders.quantity, eq(orders.amountCents, 0)),
      revenueCents: sumWhere(orders.amountCents, eq(orders.currency, currency)),
    })
    .from(orders)
    .where(
      and(
        eq(orders.state, "paid"),
        buildPeriodCondition(orders.createdAt, createPeriod(bounds)),
      ),
    )
    .groupBy(({ dayIndex }) => dayIndex);
  return days.map(({ date }, dayIndex) => ({
    date,
    paidTicketCount: 0,
    freeTicketCount: 0,
    revenueCents: 0,
    ...rows.find((row) => row.dayIndex === dayIndex),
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
