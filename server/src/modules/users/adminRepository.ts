import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type {
  UserCounts,
  UserFilter,
  UserGuestPass,
  UserQuery,
} from "@hotcue/core/api/users";
import type { VenueTime } from "@hotcue/core/model";
import { EXPIRING_SOON_DAYS } from "@hotcue/core/rules/membershipChange";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { getToday } from "@hotcue/core/time/venueTime";
import {
  and,
  between,
  count,
  eq,
  getTableColumns,
  gte,
  isNull,
  lt,
  or,
  sql,
  type SQL,
} from "drizzle-orm";
import { countWhere } from "../../db/aggregates.ts";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { selectPage, type PageableSelect } from "../../db/paging.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { tiers } from "../../db/schema/tiers.ts";
import { users } from "../../db/schema/users.ts";
import { buildSearchCondition } from "../../db/search.ts";
import { selectUsersByName } from "./nameSearch.ts";
import { createUserValues, type UserRow } from "./repository.ts";

export type AdminUserRow = UserRow & { tierName: string | null };

/** The SQL form of `getMembershipStatus`. */
function buildFilterConditions(
  venueTime: VenueTime,
): Record<UserFilter, SQL | undefined> {
  const { status, expiresAt } = users;
  const today = getToday(venueTime);
  const isStoredActive = eq(status, "active");
  return {
    pending: eq(status, "pending"),
    suspended: eq(status, "suspended"),
    active: and(isStoredActive, or(isNull(expiresAt), gte(expiresAt, today))),
    expired: or(
      eq(status, "expired"),
      and(isStoredActive, lt(expiresAt, today)),
    ),
    expiring: and(
      isStoredActive,
      between(expiresAt, today, addCalendarDays(today, EXPIRING_SOON_DAYS)),
    ),
  };
}

function buildUserCondition(
  { search, filter }: UserQuery,
  venueTime: VenueTime,
): SQL | undefined {
  return and(
    isNull(users.deletedAt),
    buildSearchCondition(users.searchText, search),
    filter && buildFilterConditions(venueTime)[filter],
  );
}

/** Sorts by name, and the "expiring" filter by expiry date. */
export function listUserRows(
  executor: Executor,
  query: UserQuery & PageQuery,
  venueTime: VenueTime,
): Promise<Page<AdminUserRow>> {
  const createSelect = (): PageableSelect<AdminUserRow> =>
    executor
      .select({ ...getTableColumns(users), tierName: tiers.name })
      .from(users)
      .leftJoin(tiers, eq(tiers.id, users.tierId));
  if (query.filter === "expiring")
    return selectPage(createSelect(), {
      ...query,
      table: users,
      sortColumns: [users.expiresAt],
      where: buildUserCondition(query, venueTime),
    });
  return selectUsersByName(createSelect, {
    ...query,
    where: buildUserCondition({ filter: query.filter }, venueTime),
  });
}

export async function countUsers(
  executor: Executor,
  search: string | undefined,
  venueTime: VenueTime,
): Promise<UserCounts> {
  const conditions = buildFilterConditions(venueTime);
  return getOnlyRow(
    await executor
      .select({
        all: count(),
        pending: countWhere(conditions.pending),
        active: countWhere(conditions.active),
        suspended: countWhere(conditions.suspended),
        expired: countWhere(conditions.expired),
        expiring: countWhere(conditions.expiring),
      })
      .from(users)
      .where(buildUserCondition({ search }, venueTime)),
  );
}

/** Inserts a pending user. Rejects with a unique violation when `email` is taken. */
export async function insertUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<UserRow> {
  return getOnlyRow(
    await transaction
      .insert(users)
      .values(createUserValues(email, now))
      .returning(),
  );
}

/**
 * Serializes imports and address changes; take it before any row lock. An address change blocks foreign key
 * checks on its row, so two admins who change each other's address would deadlock on their audit entries.
 */
export async function lockUserAddresses(
  transaction: Transaction,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtext('hotcue_user_addresses'))`,
  );
}

export function listGuestPassesOfHost(
  executor: Executor,
  hostId: string,
  query: PageQuery,
): Promise<Page<UserGuestPass>> {
  const { id, guestName, visitDate, state, checkedInAt } = guestPasses;
  return selectPage(
    executor
      .select({ id, guestName, visitDate, state, checkedInAt })
      .from(guestPasses),
    {
      ...query,
      table: guestPasses,
      sortColumns: [guestPasses.createdAt],
      isDescending: true,
      where: eq(guestPasses.hostId, hostId),
    },
  );
}
