import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { ScanLog, ScanRecord } from "@hotcue/core/api/scan";
import { formatUserName } from "@hotcue/core/labels";
import type { ScanKind, ScanMethod, ScanResult } from "@hotcue/core/model";
import {
  and,
  eq,
  getTableColumns,
  gte,
  lt,
  ne,
  sql,
  type SQL,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { definePreparedQuery, type Executor } from "../../db/database.ts";
import { mapPage, selectPage } from "../../db/paging.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { scanLogs } from "../../db/schema/scanLogs.ts";
import { events, tickets } from "../../db/schema/ticketing.ts";
import { users } from "../../db/schema/users.ts";

export type ScanLogRow = typeof scanLogs.$inferSelect;

/** One placeholder for each column, in table order. Execute with a ScanLogRow. */
export const SCAN_LOG_PLACEHOLDERS = sql.join(
  Object.keys(getTableColumns(scanLogs)).map((name) => sql.placeholder(name)),
  sql`, `,
);

const getInsertQuery = definePreparedQuery((executor) =>
  executor
    .insert(scanLogs)
    .select(sql`select ${SCAN_LOG_PLACEHOLDERS}`)
    .onConflictDoNothing()
    .prepare("insert_scan_log"),
);

/** Returns false, and inserts nothing, when the staff member has already used `log.idempotencyKey`. */
export async function insertScanLog(
  executor: Executor,
  log: ScanLogRow,
): Promise<boolean> {
  const { rowCount } = await getInsertQuery(executor).execute(log);
  return rowCount === 1;
}

export async function findScanLogByKey(
  executor: Executor,
  { staffId, idempotencyKey }: Pick<ScanLogRow, "staffId" | "idempotencyKey">,
): Promise<ScanLogRow | undefined> {
  if (idempotencyKey === null) return undefined;
  const [log] = await executor
    .select()
    .from(scanLogs)
    .where(
      and(
        eq(scanLogs.staffId, staffId),
        eq(scanLogs.idempotencyKey, idempotencyKey),
      ),
    );
  return log;
}

export async function findOwnScanLog(
  executor: Executor,
  staffId: string,
  logId: string,
): Promise<ScanLogRow | undefined> {
  const [log] = await executor
    .select()
    .from(scanLogs)
    .where(and(eq(scanLogs.id, logId), eq(scanLogs.staffId, staffId)));
  return log;
}

export function serializeScanRecord(log: ScanLogRow): ScanRecord {
  const { id, kind, method, result, reason, firstUsedAt, at } = log;
  const refusalColor = log.isWarning ? "amber" : "red";
  const color = result === "ok" ? "green" : refusalColor;
  return { id, kind, method, result, color, reason, firstUsedAt, at };
}

type ScanLogFilter = {
  userId?: string;
  staffId?: string;
  kind?: ScanKind;
  /** "refused" matches every result but "ok". */
  result?: ScanResult | "refused";
  method?: ScanMethod;
  /** An inclusive instant. */
  from?: string;
  /** An exclusive instant. */
  to?: string;
};

function buildFilterCondition({
  userId,
  staffId,
  kind,
  result,
  method,
  from,
  to,
}: ScanLogFilter): SQL | undefined {
  return and(
    userId ? eq(scanLogs.userId, userId) : undefined,
    staffId ? eq(scanLogs.staffId, staffId) : undefined,
    kind && eq(scanLogs.kind, kind),
    result === "refused"
      ? ne(scanLogs.result, "ok")
      : result && eq(scanLogs.result, result),
    method && eq(scanLogs.method, method),
    from ? gte(scanLogs.at, from) : undefined,
    to ? lt(scanLogs.at, to) : undefined,
  );
}

const staffUsers = alias(users, "staff_users");

/** Lists logs newest first. Names are joined here, so the log of a deleted account is anonymous. */
export async function listScanLogs(
  executor: Executor,
  { cursor, limit, ...filter }: PageQuery & ScanLogFilter,
): Promise<Page<ScanLog>> {
  const page = await selectPage(
    executor
      .select({
        ...getTableColumns(scanLogs),
        staff: { displayName: staffUsers.displayName, email: staffUsers.email },
        user: { displayName: users.displayName, email: users.email },
        guestName: guestPasses.guestName,
        eventTitle: events.title,
      })
      .from(scanLogs)
      .innerJoin(staffUsers, eq(staffUsers.id, scanLogs.staffId))
      .leftJoin(users, eq(users.id, scanLogs.userId))
      .leftJoin(guestPasses, eq(guestPasses.id, scanLogs.subjectId))
      .leftJoin(tickets, eq(tickets.id, scanLogs.subjectId))
      .leftJoin(events, eq(events.id, tickets.eventId)),
    {
      cursor,
      limit,
      table: scanLogs,
      sortColumns: [scanLogs.at],
      isDescending: true,
      where: buildFilterCondition(filter),
    },
  );
  return mapPage(page, (row) => {
    const userName = row.user && formatUserName(row.user);
    const isGuest = row.kind === "guest";
    return {
      ...serializeScanRecord(row),
      staffId: row.staffId,
      staffName: formatUserName(row.staff),
      subjectId: row.subjectId,
      userId: row.userId,
      displayName: isGuest ? row.guestName : userName,
      hostName: isGuest ? userName : null,
      eventTitle: row.eventTitle,
    };
  });
}
