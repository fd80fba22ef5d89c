import type {
  ScanDetails,
  ScanResponse,
  ScanDecision,
} from "@hotcue/core/api/scan";
import type { ScanKind, VenueTime } from "@hotcue/core/model";
import { INVALID_CODE_DECISION } from "@hotcue/core/rules/scan";
import { randomUUID } from "node:crypto";
import type { Executor } from "../../db/database.ts";
import { RefusalError } from "../../http/refusal.ts";
import {
  findScanLogByKey,
  insertScanLog,
  serializeScanRecord,
  type ScanLogRow,
} from "./logRepository.ts";

export type ScanRequest = Pick<
  ScanLogRow,
  "staffId" | "method" | "idempotencyKey"
> & { venueTime: VenueTime };

export function createScanLog(
  { staffId, method, idempotencyKey, venueTime }: ScanRequest,
  subject: Pick<ScanLogRow, "kind" | "subjectId" | "userId">,
  { result, reason, color, firstUsedAt }: ScanDecision,
): ScanLogRow {
  return {
    id: randomUUID(),
    staffId,
    method,
    idempotencyKey,
    at: venueTime.now.toISOString(),
    result,
    reason,
    isWarning: color === "amber",
    firstUsedAt,
    ...subject,
  };
}

export function createScanResponse(
  log: ScanLogRow,
  details: ScanDetails,
): ScanResponse {
  return { ...serializeScanRecord(log), ...details };
}

/** Returns the response of the earlier request with the idempotency key of `log`, if there was one. */
export async function findFirstResponse(
  executor: Executor,
  log: ScanLogRow,
  details: ScanDetails,
): Promise<ScanResponse | undefined> {
  const firstLog = await findScanLogByKey(executor, log);
  if (!firstLog) return undefined;
  if (firstLog.subjectId !== log.subjectId || firstLog.method !== log.method)
    throw new RefusalError(409, {
      code: "idempotency_key_reused",
      message: "That scan got mixed up with an earlier one. Scan it again.",
    });
  return createScanResponse(firstLog, details);
}

/** Inserts `log` and returns its response. A repeated request gets the first response, whose `id` is not `log.id`. */
export async function recordScan(
  executor: Executor,
  log: ScanLogRow,
  details: ScanDetails,
): Promise<ScanResponse> {
  if (await insertScanLog(executor, log))
    return createScanResponse(log, details);
  const firstResponse = await findFirstResponse(executor, log, details);
  if (!firstResponse)
    throw new Error(
      `Scan log ${log.id} conflicts with no stored idempotency key`,
    );
  return firstResponse;
}

export function recordInvalidScan(
  executor: Executor,
  request: ScanRequest,
  kind: ScanKind | null,
): Promise<ScanResponse> {
  const subject = { kind, subjectId: null, userId: null };
  return recordScan(
    executor,
    createScanLog(request, subject, INVALID_CODE_DECISION),
    { displayName: null },
  );
}
