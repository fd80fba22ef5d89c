import type { StoredUser } from "@hotcue/core/rules/memberImport/plan";
import type { UserSnapshot } from "@hotcue/core/rules/membershipChange";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Executor, Transaction } from "../../db/database.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { tiers } from "../../db/schema/tiers.ts";
import { users } from "../../db/schema/users.ts";
import { generateSecret } from "../../secrets.ts";

// Each statement takes all its rows as one parameter: PostgreSQL allows 65,535 parameters.

function buildEmailCondition(emails: string[]): SQL {
  return sql`${users.email} = any(${sql.param(emails)}::text[])`;
}

function buildRecordSet(records: object[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(records)}) as imported(
    id uuid, email text, "displayName" text, "tierId" uuid, "expiresAt" date,
    status user_status, "qrSecret" text, description text)`;
}

export function listUsersByEmail(
  executor: Executor,
  emails: string[],
): Promise<StoredUser[]> {
  const { id, email, displayName, role, status, tierId, expiresAt } = users;
  return executor
    .select({
      id,
      email,
      displayName,
      role,
      status,
      tierId,
      expiresAt,
      tierName: tiers.name,
    })
    .from(users)
    .leftJoin(tiers, eq(tiers.id, tierId))
    .where(buildEmailCondition(emails));
}

export async function lockUsersByEmail(
  transaction: Transaction,
  emails: string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ email: users.email })
    .from(users)
    .where(buildEmailCondition(emails))
    .orderBy(users.id)
    .for("no key update");
  return rows.flatMap(({ email }) => email ?? []);
}

/** Skips addresses that are taken, and returns the number of inserted rows. */
export async function insertUsers(
  transaction: Transaction,
  newUsers: UserSnapshot[],
  now: Date,
): Promise<number> {
  const records = newUsers.map((user) => ({
    ...user,
    qrSecret: generateSecret(),
  }));
  const { rowCount } = await transaction.execute(sql`
    insert into ${users} (email, display_name, tier_id, expires_at, status, qr_secret, created_at)
    select email, "displayName", "tierId", "expiresAt", status, "qrSecret", ${now.toISOString()}
    from ${buildRecordSet(records)}
    on conflict (email) do nothing`);
  return rowCount ?? 0;
}

/** Updates locked users, and records each one's `description` in the audit log. */
export async function updateUsers(
  transaction: Transaction,
  changedUsers: (StoredUser & { description: string })[],
  adminId: string,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    with updated as (
      update ${users}
      set display_name = "displayName", tier_id = "tierId", expires_at = "expiresAt", status = imported.status
      from ${buildRecordSet(changedUsers)}
      where ${users.id} = imported.id
      returning imported.id, description
    )
    insert into ${auditLogs} (admin_id, user_id, description, at)
    select ${adminId}, id, description, ${now.toISOString()} from updated`);
}
