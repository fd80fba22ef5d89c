import type { EventQuery } from "@hotcue/core/api/events";
import type { Page } from "@hotcue/core/api/paging";
import {
  and,
  eq,
  getTableColumns,
  gt,
  isNull,
  lte,
  sql,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import {
  definePreparedQuery,
  getOnlyRow,
  type Executor,
} from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";
import { events } from "../../db/schema/ticketing.ts";
import { buildSearchCondition, normalizeSearchText } from "../../db/search.ts";

export type EventRow = typeof events.$inferSelect;
export type EventWithSeats = EventRow & { seatsLeft: number };
type EventValues = typeof events.$inferInsert;

/** Counts unexpired holds instead of reading `held`, so that the result needs no background job. */
function buildSeatsLeftExpression(now: string | Placeholder): SQL<number> {
  return sql`events.capacity - events.sold - (
    select coalesce(sum(hold.quantity), 0)::int from orders hold
    where hold.event_id = events.id and hold.state = 'pending' and hold.hold_expires_at > ${now})`;
}

const getEventQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...getTableColumns(events),
      seatsLeft: buildSeatsLeftExpression(sql.placeholder("now")),
    })
    .from(events)
    .where(
      and(eq(events.id, sql.placeholder("eventId")), isNull(events.archivedAt)),
    )
    .prepare("find_event"),
);

export async function findEvent(
  executor: Executor,
  eventId: string,
  now: Date,
): Promise<EventWithSeats | undefined> {
  const [event] = await getEventQuery(executor).execute({
    eventId,
    now: now.toISOString(),
  });
  return event;
}

export function listEvents(
  executor: Executor,
  query: EventQuery & { isCancelledIncluded: boolean },
  now: Date,
): Promise<Page<EventWithSeats>> {
  const { period, search, isCancelledIncluded } = query;
  return selectPage(
    executor
      .select({
        ...getTableColumns(events),
        seatsLeft: buildSeatsLeftExpression(now.toISOString()),
      })
      .from(events),
    {
      ...query,
      table: events,
      sortColumns: [events.startsAt],
      isDescending: period !== "upcoming",
      where: and(
        isNull(events.archivedAt),
        isCancelledIncluded ? undefined : isNull(events.cancelledAt),
        period &&
          (period === "upcoming" ? gt : lte)(events.endsAt, now.toISOString()),
        buildSearchCondition(normalizeSearchText(events.title), search),
      ),
    },
  );
}

export async function insertEvent(
  executor: Executor,
  values: EventValues,
): Promise<EventRow> {
  return getOnlyRow(await executor.insert(events).values(values).returning());
}

export async function updateEventRow(
  executor: Executor,
  eventId: string,
  changes: Partial<EventValues>,
): Promise<void> {
  await executor.update(events).set(changes).where(eq(events.id, eventId));
}
