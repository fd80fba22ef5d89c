import type { SetupStep } from "@hotcue/core/api/setup";
import { sql } from "drizzle-orm";
import { getOnlyRow, type Executor } from "../../db/database.ts";
import { studios } from "../../db/schema/bookings.ts";
import { doors } from "../../db/schema/doors.ts";
import { tiers } from "../../db/schema/tiers.ts";
import { users } from "../../db/schema/users.ts";

type SetupProgress = Record<SetupStep, boolean>;

export async function getSetupProgress(
  executor: Executor,
): Promise<SetupProgress> {
  // The status condition lets an index skip the pending users.
  const { rows } = await executor.execute<SetupProgress>(sql`
    select
      exists (select from ${doors} where archived_at is null) as doors,
      exists (select from ${tiers} where archived_at is null) as tiers,
      exists (select from ${studios} where archived_at is null) as studios,
      exists (
        select from ${users}
        where status in ('active', 'suspended', 'expired') and role = 'member' and tier_id is not null and deleted_at is null
      ) as members`);
  return getOnlyRow(rows);
}
