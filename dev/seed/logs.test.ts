import { auditLogs } from "@hotcue/server/db/schema/auditLogs";
import { unlockLogs } from "@hotcue/server/db/schema/doors";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { gt } from "drizzle-orm";
import { expect } from "vitest";
import { test } from "../../test/support/serverTest.ts";
import { toInstant } from "../../test/support/venueTime.ts";
import { seedEmptyDatabase } from "./seedDatabase.ts";

test.for(["2027-03-15 00:00", "2027-11-07 23:59"])(
  "logs seeded at %s lie in the past and match the used tickets and passes",
  async (time, { server }) => {
    server.setTime(time);
    await seedEmptyDatabase(server.context);
    const { database } = server;

    for (const table of [scanLogs, unlockLogs, auditLogs]) {
      expect(await database.$count(table)).toBeGreaterThan(20);
      expect(await database.$count(table, gt(table.at, toInstant(time)))).toBe(
        0,
      );
    }
    const admissions = await database.$client.query(
      "select subject_id as id, at from scan_logs where result = 'ok' and kind <> 'member' order by 1",
    );
    const usedRecords = await database.$client.query(`
      select id, used_at as at from tickets where state = 'used'
      union all select id, checked_in_at from guest_passes where state = 'checked_in'
      order by 1`);
    expect(admissions.rows).toEqual(usedRecords.rows);
  },
);
