import type { ScanResponse } from "@hotcue/core/api/scan";
import { formatUserName } from "@hotcue/core/labels";
import {
  verifyRotatingCode,
  type CodeVerification,
  type RotatingCode,
} from "@hotcue/core/rules/qrCode";
import {
  evaluateGuestPassScan,
  evaluateMemberScan,
  evaluateTicketScan,
} from "@hotcue/core/rules/scan";
import type { AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import { computeHmac } from "../../secrets.ts";
import { listUpcomingBookings } from "../bookings/upcomingRepository.ts";
import { enqueueGuestArrival } from "../notifications/guestArrival.ts";
import { findUserWithTier } from "../users/repository.ts";
import {
  createScanLog,
  createScanResponse,
  findFirstResponse,
  recordInvalidScan,
  recordScan,
  type ScanRequest,
} from "./recordScan.ts";
import {
  admitTicket,
  findScannedTicket,
  lockScannedPass,
  markPassCheckedIn,
  type PassReference,
} from "./repository.ts";

/** A card or ticket. `code` is absent when staff have identified the person in another way. */
type Credential = { id: string; code?: RotatingCode };

async function verifyCredential(
  { code }: Credential,
  secret: string,
  { venueTime }: ScanRequest,
): Promise<CodeVerification> {
  return code
    ? verifyRotatingCode(code, secret, venueTime.now, computeHmac)
    : "valid";
}

export async function checkInMember(
  { database }: AppContext,
  request: ScanRequest,
  credential: Credential,
): Promise<ScanResponse> {
  const member = await findUserWithTier(database, credential.id);
  if (!member) return recordInvalidScan(database, request, "member");
  const { user, tier } = member;
  const verification = await verifyCredential(
    credential,
    user.qrSecret,
    request,
  );
  const decision = evaluateMemberScan(user, verification, request.venueTime);
  if (decision.result === "invalid")
    return recordInvalidScan(database, request, "member");
  const log = createScanLog(
    request,
    { kind: "member", subjectId: user.id, userId: user.id },
    decision,
  );
  const [booking] = await listUpcomingBookings(
    database,
    user.id,
    request.venueTime.now,
  );
  return recordScan(database, log, {
    displayName: formatUserName(user),
    tierName: tier?.name,
    booking,
  });
}

export function checkInGuest(
  context: AppContext,
  request: ScanRequest,
  reference: PassReference,
): Promise<ScanResponse> {
  return runInTransaction(context.database, async (transaction) => {
    const pass = await lockScannedPass(transaction, reference);
    if (!pass) return recordInvalidScan(transaction, request, "guest");
    const log = createScanLog(
      request,
      { kind: "guest", subjectId: pass.id, userId: pass.host.id },
      evaluateGuestPassScan(pass, request.venueTime),
    );
    const response = await recordScan(transaction, log, {
      displayName: pass.guestName,
      hostName: formatUserName(pass.host),
    });
    const isReplay = response.id !== log.id;
    if (log.result === "ok" && !isReplay) {
      await markPassCheckedIn(transaction, pass.id, log);
      await enqueueGuestArrival(context, transaction, {
        guestPassId: pass.id,
        hostId: pass.host.id,
      });
    }
    return response;
  });
}

/** Takes two round trips and no explicit transaction: a read, then a conditional write. */
export async function checkInTicket(
  context: AppContext,
  request: ScanRequest,
  credential: Credential & { ownerId?: string },
): Promise<ScanResponse> {
  const { database } = context;
  const { id, ownerId } = credential;
  const ticket = await findScannedTicket(database, id);
  if (!ticket || (ownerId && ownerId !== ticket.owner.id))
    return recordInvalidScan(database, request, "ticket");
  const verification = await verifyCredential(
    credential,
    ticket.secret,
    request,
  );
  const decision = evaluateTicketScan(ticket, verification, request.venueTime, {
    isOverride: request.method === "override",
  });
  if (decision.result === "invalid")
    return recordInvalidScan(database, request, "ticket");
  const log = createScanLog(
    request,
    { kind: "ticket", subjectId: id, userId: ticket.owner.id },
    decision,
  );
  const details = {
    displayName: formatUserName(ticket.owner),
    event: ticket.event,
  };
  if (decision.result !== "ok") return recordScan(database, log, details);
  if (await admitTicket(database, log, ticket.secret))
    return createScanResponse(log, details);
  // Either the request is a repeat, or the ticket changed after the read and needs a new decision.
  return (
    (await findFirstResponse(database, log, details)) ??
    checkInTicket(context, request, credential)
  );
}
