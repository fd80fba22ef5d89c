import type {
  ArrivalCounts,
  Arrivals,
  TicketCounts,
} from "@hotcue/core/api/checkIn";
import {
  and,
  count,
  eq,
  gt,
  isNotNull,
  isNull,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from "drizzle-orm";
import { getOnlyRow, type Executor } from "../../db/database.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { events, tickets } from "../../db/schema/ticketing.ts";
import { tiers } from "../../db/schema/tiers.ts";
import { users } from "../../db/schema/users.ts";
import { buildSearchCondition, normalizeSearchText } from "../../db/search.ts";
import {
  HOSTED_PASS_COLUMNS,
  IS_TICKET_OWNER,
  OWNED_TICKET_COLUMNS,
  type HostedPass,
  type OwnedTicket,
} from "../scans/repository.ts";
import { selectUsersByName } from "../users/nameSearch.ts";
import type { UserRow } from "../users/repository.ts";

/** Selects the events that have not ended at `now` and start by `latestStart`. */
export type EventWindow = { now: Date; latestStart: string };

/** Without `limit`, every match is returned. */
type SearchOptions = { search?: string; limit?: number };

const NO_LIMIT = Number.MAX_SAFE_INTEGER;

const isTicketValid = eq(tickets.state, "valid");
const isTicketExpected = or(isTicketValid, isNotNull(tickets.usedAt));

function buildEventCondition({
  now,
  latestStart,
}: EventWindow): SQL | undefined {
  return and(
    gt(events.endsAt, now.toISOString()),
    lte(events.startsAt, latestStart),
    isNull(events.cancelledAt),
  );
}

function countHolderTickets(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition}) over (partition by ${events.id}, ${users.id})`.mapWith(
    Number,
  );
}

/** One holder's tickets for one event, represented by a valid ticket, otherwise by the first one used. */
export type TicketHolding = OwnedTicket & {
  id: string;
  eventId: string;
  ticketCounts: TicketCounts;
};

/** Lists holdings by event start, then by name. */
export function listTicketHoldings(
  executor: Executor,
  eventWindow: EventWindow,
  { search, limit = NO_LIMIT }: SearchOptions = {},
): Promise<TicketHolding[]> {
  const holdingKey = [events.startsAt, events.id, users.searchText, users.id];
  return executor
    .selectDistinctOn(holdingKey, {
      ...OWNED_TICKET_COLUMNS,
      id: tickets.id,
      eventId: tickets.eventId,
      ticketCounts: {
        validCount: countHolderTickets(isTicketValid),
        totalCount: countHolderTickets(isTicketExpected),
      },
    })
    .from(events)
    .innerJoin(tickets, eq(tickets.eventId, events.id))
    .innerJoin(users, IS_TICKET_OWNER)
    .where(
      and(
        buildEventCondition(eventWindow),
        buildSearchCondition(users.searchText, search),
      ),
    )
    .orderBy(
      ...holdingKey,
      sql`${isTicketValid} desc`,
      tickets.usedAt,
      tickets.id,
    )
    .limit(limit);
}

/** Lists the passes for `visitDate` by guest name. `search` also matches the host's name and address. */
export function listPassesForDate(
  executor: Executor,
  visitDate: string,
  { search, limit = NO_LIMIT }: SearchOptions = {},
): Promise<HostedPass[]> {
  const guestName = normalizeSearchText(guestPasses.guestName);
  return executor
    .select(HOSTED_PASS_COLUMNS)
    .from(guestPasses)
    .innerJoin(users, eq(users.id, guestPasses.hostId))
    .where(
      and(
        eq(guestPasses.visitDate, visitDate),
        buildSearchCondition(
          sql`(${guestName} || ' ' || ${users.searchText})`,
          search,
        ),
      ),
    )
    .orderBy(guestName, guestPasses.id)
    .limit(limit);
}

export type MemberSummary = Pick<
  UserRow,
  "id" | "displayName" | "email" | "status" | "expiresAt"
> & {
  tierName: string | null;
};

/** Lists users by name. `storedStatus` does not account for a lapsed `expiresAt`. */
export async function listMembers(
  executor: Executor,
  {
    search,
    limit = NO_LIMIT,
    storedStatus,
  }: SearchOptions & { storedStatus?: UserRow["status"] },
): Promise<MemberSummary[]> {
  const { items } = await selectUsersByName<MemberSummary>(
    () =>
      executor
        .select({
          ...OWNED_TICKET_COLUMNS.owner,
          expiresAt: users.expiresAt,
          tierName: tiers.name,
        })
        .from(users)
        .leftJoin(tiers, eq(tiers.id, users.tierId)),
    {
      search,
      limit,
      where: and(
        isNull(users.deletedAt),
        storedStatus && eq(users.status, storedStatus),
      ),
    },
  );
  return items;
}

export function countEventArrivals(
  executor: Executor,
  eventWindow: EventWindow,
): Promise<Arrivals["events"]> {
  return executor
    .select({
      id: events.id,
      title: events.title,
      arrivedCount: count(tickets.usedAt),
      expectedCount: count(tickets.id),
    })
    .from(events)
    .leftJoin(tickets, and(eq(tickets.eventId, events.id), isTicketExpected))
    .where(buildEventCondition(eventWindow))
    .groupBy(events.id)
    .orderBy(events.startsAt, events.id);
}

export async function countGuestArrivals(
  executor: Executor,
  visitDate: string,
): Promise<ArrivalCounts> {
  return getOnlyRow(
    await executor
      .select({
        arrivedCount: count(guestPasses.checkedInAt),
        expectedCount: count(),
      })
      .from(guestPasses)
      .where(
        and(
          eq(guestPasses.visitDate, visitDate),
          ne(guestPasses.state, "revoked"),
        ),
      ),
  );
}
