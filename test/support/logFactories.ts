import { auditLogs } from "@hotcue/server/db/schema/auditLogs";
import { unlockLogs } from "@hotcue/server/db/schema/doors";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { insertTestRow } from "./factories.ts";
import { toInstant } from "./venueTime.ts";

// `time` is venue wall-clock text such as "2027-03-10 18:00".

/** Creates an accepted card scan, unless `values` says otherwise. */
export function createTestScanLog(
  target,
  time: string,
  values: Partial<typeof scanLogs.$inferInsert>,
) {
  return insertTestRow(target, scanLogs, {
    kind: "member",
    subjectId: values.userId,
    result: "ok",
    reason: "Membership is active",
    at: toInstant(time),
    ...values,
  });
}

export function createTestUnlockLog(
  target,
  time: string,
  values: Partial<typeof unlockLogs.$inferInsert>,
) {
  return insertTestRow(target, unlockLogs, {
    result: "ok",
    reason: "Front door unlocked",
    at: toInstant(time),
    ...values,
  });
}

export function createTestAuditLog(
  target,
  time: string,
  values: Partial<typeof auditLogs.$inferInsert>,
) {
  return insertTestRow(target, auditLogs, {
    description: "Changed member: name",
    at: toInstant(time),
    ...values,
  });
}
