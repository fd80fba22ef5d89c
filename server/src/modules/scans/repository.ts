import type { ScannedTicket } from "@hotcue/core/rules/scan";
import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import {
  buildLookupCondition,
  defineBatchedLookup,
} from "../../db/batching.ts";
import {
  definePreparedQuery,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { scanLogs } from "../../db/schema/scanLogs.ts";
import { events, tickets } from "../../db/schema/ticketing.ts";
import { users } from "../../db/schema/users.ts";
import type { UserRow } from "../users/repository.ts";
import { SCAN_LOG_PLACEHOLDERS, type ScanLogRow } from "./logRepository.ts";

type NamedUser = Pick<UserRow, "id" | "displayName" | "email">;

const NAMED_USER_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  email: users.email,
};

export type OwnedTicket = ScannedTicket & { owner: NamedUser };

export const OWNED_TICKET_COLUMNS = {
  state: tickets.state,
  usedAt: tickets.usedAt,
  owner: { ...NAMED_USER_COLUMNS, status: users.status },
  event: {
    title: events.title,
    startsAt: events.startsAt,
    endsAt: events.endsAt,
    cancelledAt: events.cancelledAt,
  },
};

/** Joins a ticket to its owner, and so excludes the tickets of deleted accounts. */
export const IS_TICKET_OWNER = and(
  eq(users.id, tickets.ownerId),
  isNull(users.deletedAt),
);

const getTicketQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...OWNED_TICKET_COLUMNS,
      key: tickets.id,
      secret: tickets.secret,
    })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .innerJoin(users, IS_TICKET_OWNER)
    .where(buildLookupCondition(tickets.id))
    .prepare("find_scanned_ticket"),
);

export const findScannedTicket = defineBatchedLookup<
  OwnedTicket & { secret: string }
>(getTicketQuery);

const getAdmitTicketQuery = definePreparedQuery((executor) => {
  const isUnchanged = and(
    eq(tickets.id, sql.placeholder("subjectId")),
    eq(tickets.state, "valid"),
    eq(tickets.secret, sql.placeholder("secret")),
  );
  const insertedLog = executor.$with("inserted_log").as(
    executor
      .insert(scanLogs)
      .select(
        sql`select ${SCAN_LOG_PLACEHOLDERS} from ${tickets} where ${isUnchanged} for no key update`,
      )
      .onConflictDoNothing()
      .returning({ subjectId: scanLogs.subjectId, at: scanLogs.at }),
  );
  return executor
    .with(insertedLog)
    .update(tickets)
    .set({ state: "used", usedAt: sql`${insertedLog.at}` })
    .from(insertedLog)
    .where(eq(tickets.id, insertedLog.subjectId))
    .prepare("admit_ticket");
});

/**
 * Inserts `log` and marks its ticket as used, in one statement. Returns false, and does neither, when the
 * ticket is no longer valid, `secret` was replaced (as every transfer does) or the idempotency key is taken.
 */
export async function admitTicket(
  executor: Executor,
  log: ScanLogRow,
  secret: string,
): Promise<boolean> {
  const { rowCount } = await getAdmitTicketQuery(executor).execute({
    ...log,
    secret,
  });
  return rowCount === 1;
}

export type HostedPass = Pick<
  typeof guestPasses.$inferSelect,
  "id" | "guestName" | "visitDate" | "state" | "checkedInAt"
> & { host: NamedUser };

export const HOSTED_PASS_COLUMNS = {
  id: guestPasses.id,
  guestName: guestPasses.guestName,
  visitDate: guestPasses.visitDate,
  state: guestPasses.state,
  checkedInAt: guestPasses.checkedInAt,
  host: NAMED_USER_COLUMNS,
};

export type PassReference = { id: string } | { passCode: string };

export async function lockScannedPass(
  transaction: Transaction,
  reference: PassReference,
): Promise<HostedPass | undefined> {
  const isReferenced: SQL =
    "id" in reference
      ? eq(guestPasses.id, reference.id)
      : eq(guestPasses.code, reference.passCode);
  const [pass] = await transaction
    .select(HOSTED_PASS_COLUMNS)
    .from(guestPasses)
    .innerJoin(users, eq(users.id, guestPasses.hostId))
    .where(isReferenced)
    .for("no key update", { of: guestPasses });
  return pass;
}

export async function markPassCheckedIn(
  transaction: Transaction,
  guestPassId: string,
  log: ScanLogRow,
): Promise<void> {
  await transaction
    .update(guestPasses)
    .set({ state: "checked_in", checkedInAt: log.at, checkedInBy: log.staffId })
    .where(eq(guestPasses.id, guestPassId));
}
