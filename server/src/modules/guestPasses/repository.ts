import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { AllowancePeriod } from "@hotcue/core/rules/guestPasses";
import { and, eq, gte, lt, not, sql, type SQL } from "drizzle-orm";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { users } from "../../db/schema/users.ts";

export type GuestPassRow = typeof guestPasses.$inferSelect;

/** All that the holder of a link may see. */
export type PublicGuestPass = Pick<
  GuestPassRow,
  "guestName" | "visitDate" | "state" | "checkedInAt"
> & { hostName: string };

export function countCreatedPasses(
  executor: Executor,
  hostId: string,
  { startsAt, endsAt }: AllowancePeriod,
): Promise<number> {
  return executor.$count(
    guestPasses,
    and(
      eq(guestPasses.hostId, hostId),
      gte(guestPasses.createdAt, startsAt),
      lt(guestPasses.createdAt, endsAt),
    ),
  );
}

/** Pages through two index ranges in turn: passes that are usable on or after `today`, ascending, then the others, descending. */
export async function listHostPasses(
  executor: Executor,
  hostId: string,
  today: string,
  { cursor, limit }: PageQuery,
): Promise<Page<GuestPassRow>> {
  const isOwn = eq(guestPasses.hostId, hostId);
  const isUsable = sql`(${guestPasses.state} = 'active' and ${guestPasses.visitDate} >= ${today})`;

  function selectRange(
    condition: SQL,
    options: { cursor?: string; isDescending?: boolean },
  ): Promise<Page<GuestPassRow>> {
    return selectPage(executor.select().from(guestPasses), {
      ...options,
      limit,
      table: guestPasses,
      sortColumns: [guestPasses.visitDate, guestPasses.createdAt],
      where: and(isOwn, condition),
    });
  }

  const isPastUsableRange =
    cursor !== undefined &&
    (await executor.$count(
      guestPasses,
      and(eq(guestPasses.id, cursor), isOwn, isUsable),
    )) === 0;
  if (isPastUsableRange)
    return selectRange(not(isUsable), { cursor, isDescending: true });

  const usablePage = await selectRange(isUsable, { cursor });
  if (usablePage.nextCursor) return usablePage;
  const unusablePage = await selectRange(not(isUsable), { isDescending: true });
  const rows = [...usablePage.items, ...unusablePage.items];
  const items = rows.slice(0, limit);
  const hasNextPage =
    rows.length > limit || unusablePage.nextCursor !== undefined;
  return { items, nextCursor: hasNextPage ? items.at(-1)?.id : undefined };
}

export async function findPassByIdempotencyKey(
  executor: Executor,
  hostId: string,
  idempotencyKey: string,
): Promise<GuestPassRow | undefined> {
  const [pass] = await executor
    .select()
    .from(guestPasses)
    .where(
      and(
        eq(guestPasses.hostId, hostId),
        eq(guestPasses.idempotencyKey, idempotencyKey),
      ),
    );
  return pass;
}

export async function findPublicPass(
  executor: Executor,
  code: string,
): Promise<PublicGuestPass | undefined> {
  const [pass] = await executor
    .select({
      guestName: guestPasses.guestName,
      visitDate: guestPasses.visitDate,
      state: guestPasses.state,
      checkedInAt: guestPasses.checkedInAt,
      hostName: users.displayName,
    })
    .from(guestPasses)
    .innerJoin(users, eq(users.id, guestPasses.hostId))
    .where(eq(guestPasses.code, code));
  return pass;
}

export async function insertPass(
  executor: Executor,
  values: typeof guestPasses.$inferInsert,
): Promise<GuestPassRow> {
  return getOnlyRow(
    await executor.insert(guestPasses).values(values).returning(),
  );
}

/** Waits for a check-in of the pass that is in progress, and returns the row as it then is. */
export async function lockHostPass(
  transaction: Transaction,
  hostId: string,
  passId: string,
): Promise<GuestPassRow | undefined> {
  const [pass] = await transaction
    .select()
    .from(guestPasses)
    .where(and(eq(guestPasses.id, passId), eq(guestPasses.hostId, hostId)))
    .for("no key update");
  return pass;
}

export async function markPassRevoked(
  transaction: Transaction,
  passId: string,
): Promise<GuestPassRow> {
  return getOnlyRow(
    await transaction
      .update(guestPasses)
      .set({ state: "revoked" })
      .where(eq(guestPasses.id, passId))
      .returning(),
  );
}
