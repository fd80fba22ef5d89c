import type { CheckInInput } from "@hotcue/core/api/checkIn";
import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type { ScanLog, ScanResponse } from "@hotcue/core/api/scan";
import type { ScanMethod } from "@hotcue/core/model";
import { parseCode } from "@hotcue/core/rules/qrCode";
import { validateOverride } from "@hotcue/core/rules/scan";
import { DAY_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { getVenueTime, type AppContext } from "../../context.ts";
import { assertNoRefusal, requireRecord } from "../../http/refusal.ts";
import {
  checkInGuest,
  checkInMember,
  checkInTicket,
} from "./admissionService.ts";
import {
  findOwnScanLog,
  listScanLogs,
  serializeScanRecord,
} from "./logRepository.ts";
import { recordInvalidScan, type ScanRequest } from "./recordScan.ts";

type Caller = Pick<ScanRequest, "staffId" | "idempotencyKey">;

function createScanRequest(
  context: AppContext,
  caller: Caller,
  method: ScanMethod,
): ScanRequest {
  return { ...caller, method, venueTime: getVenueTime(context) };
}

export function scanCode(
  context: AppContext,
  caller: Caller,
  text: string,
): Promise<ScanResponse> {
  const request = createScanRequest(context, caller, "scan");
  const code = parseCode(text);
  if (!code) return recordInvalidScan(context.database, request, null);
  if (code.kind === "guest") return checkInGuest(context, request, code);
  const checkIn = code.kind === "member" ? checkInMember : checkInTicket;
  return checkIn(context, request, { id: code.id, code });
}

export function checkInManually(
  context: AppContext,
  caller: Caller,
  { kind, subjectId, ownerId }: CheckInInput,
): Promise<ScanResponse> {
  const request = createScanRequest(context, caller, "manual");
  if (kind === "ticket")
    return checkInTicket(context, request, { id: subjectId, ownerId });
  const checkIn = kind === "member" ? checkInMember : checkInGuest;
  return checkIn(context, request, { id: subjectId });
}

export async function overrideEarlyScan(
  context: AppContext,
  caller: Caller,
  logId: string,
): Promise<ScanResponse> {
  const request = createScanRequest(context, caller, "override");
  const log = requireRecord(
    await findOwnScanLog(context.database, caller.staffId, logId),
    "scan",
  );
  assertNoRefusal(
    409,
    validateOverride(serializeScanRecord(log), request.venueTime.now),
  );
  return checkInTicket(context, request, {
    id: requireRecord(log.subjectId, "ticket"),
    ownerId: requireRecord(log.userId, "ticket holder"),
  });
}

export function listRecentScans(
  context: AppContext,
  staffId: string,
  query: PageQuery,
): Promise<Page<ScanLog>> {
  const from = shiftInstant(context.clock.getCurrentTime(), -DAY_MS);
  return listScanLogs(context.database, { ...query, staffId, from });
}
