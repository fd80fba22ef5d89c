import type {
  AuditLog,
  LogFilter,
  UnlockLog,
  UnlockLogFilter,
} from "@hotcue/core/api/logs";
import type { Page, PageQuery } from "@hotcue/core/api/paging";
import { formatUserName } from "@hotcue/core/labels";
import { and, eq, getTableColumns, gte, lt, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Executor } from "../../db/database.ts";
import { mapPage, selectPage } from "../../db/paging.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { doors, unlockLogs } from "../../db/schema/doors.ts";
import { users } from "../../db/schema/users.ts";

// In this file `from` and `to` are the instants that `resolveDateRange` returns.

function buildPageOptions(
  table: typeof unlockLogs | typeof auditLogs,
  { userId, from, to, cursor, limit }: PageQuery & LogFilter,
  condition?: SQL,
): Parameters<typeof selectPage>[1] {
  return {
    cursor,
    limit,
    table,
    sortColumns: [table.at],
    isDescending: true,
    where: and(
      userId ? eq(table.userId, userId) : undefined,
      from ? gte(table.at, from) : undefined,
      to ? lt(table.at, to) : undefined,
      condition,
    ),
  };
}

export async function listUnlockLogs(
  executor: Executor,
  { result, doorId, ...query }: PageQuery & UnlockLogFilter,
): Promise<Page<UnlockLog>> {
  const page = await selectPage(
    executor
      .select({
        ...getTableColumns(unlockLogs),
        user: { displayName: users.displayName, email: users.email },
        doorName: doors.name,
      })
      .from(unlockLogs)
      .innerJoin(users, eq(users.id, unlockLogs.userId))
      .innerJoin(doors, eq(doors.id, unlockLogs.doorId)),
    buildPageOptions(
      unlockLogs,
      query,
      and(
        result && eq(unlockLogs.result, result),
        doorId ? eq(unlockLogs.doorId, doorId) : undefined,
      ),
    ),
  );
  return mapPage(page, ({ user, ...log }) => ({
    ...log,
    userName: formatUserName(user),
  }));
}

const adminUsers = alias(users, "admin_users");

export async function listAuditLogs(
  executor: Executor,
  query: PageQuery & LogFilter,
): Promise<Page<AuditLog>> {
  const page = await selectPage(
    executor
      .select({
        ...getTableColumns(auditLogs),
        admin: { displayName: adminUsers.displayName, email: adminUsers.email },
        user: { displayName: users.displayName, email: users.email },
      })
      .from(auditLogs)
      .leftJoin(adminUsers, eq(adminUsers.id, auditLogs.adminId))
      .leftJoin(users, eq(users.id, auditLogs.userId)),
    buildPageOptions(auditLogs, query),
  );
  return mapPage(page, ({ admin, user, ...log }) => ({
    ...log,
    adminName: admin ? formatUserName(admin) : "Server command",
    userName: user && formatUserName(user),
  }));
}
