import { scanEndpoints } from "@hotcue/core/api/scan";
import { formatUserName } from "@hotcue/core/labels";
import { parseCode, verifyRotatingCode } from "@hotcue/core/rules/qrCode";
import {
  evaluateGuestPassScan,
  evaluateMemberScan,
  evaluateTicketScan,
  INVALID_CODE_DECISION,
  validateOverride,
} from "@hotcue/core/rules/scan";
import { bookings, studios } from "@hotcue/server/db/schema/bookings";
import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { events, tickets } from "@hotcue/server/db/schema/ticketing";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { users } from "@hotcue/server/db/schema/users";
import { assertNoRefusal, requireRecord } from "@hotcue/server/http/refusal";
import {
  createScanLog,
  createScanResponse,
} from "@hotcue/server/modules/scans/recordScan";
import { computeHmac } from "@hotcue/server/secrets";
import { defineRoute } from "../route.ts";

const SUBJECT_TABLES = { member: users, guest: guestPasses, ticket: tickets };

function findNextBooking({ database, venueTime }, userId: string) {
  const [booking] = database
    .listRows(bookings, { userId, state: "confirmed" })
    .filter(({ endsAt }) => endsAt > venueTime.now.toISOString())
    .sort((left, right) => left.startsAt.localeCompare(right.startsAt));
  return (
    booking && {
      ...booking,
      studioName: database.findRow(studios, { id: booking.studioId }).name,
    }
  );
}

function serializeLog(request, log) {
  const { database } = request;
  if (log.subjectId === null)
    return createScanResponse(log, { displayName: null });
  const subject = database.findRow(SUBJECT_TABLES[log.kind], {
    id: log.subjectId,
  });
  const userName = formatUserName(database.findRow(users, { id: log.userId }));
  return createScanResponse(log, {
    displayName: subject.guestName ?? userName,
    hostName: subject.hostId && userName,
    tierName: database.findRow(tiers, { id: subject.tierId })?.name,
    booking: findNextBooking(request, subject.id),
    event: database.findRow(events, { id: subject.eventId }),
  });
}

async function evaluateSubject({ database, venueTime }, code, subject, method) {
  if (code.kind === "guest") return evaluateGuestPassScan(subject, venueTime);
  const isOverride = method === "override";
  const verification = isOverride
    ? "valid"
    : await verifyRotatingCode(
        code,
        subject.qrSecret ?? subject.secret,
        venueTime.now,
        computeHmac,
      );
  if (code.kind === "member")
    return evaluateMemberScan(subject, verification, venueTime);
  const owner = database.findRow(users, { id: subject.ownerId });
  const event = database.findRow(events, { id: subject.eventId });
  return evaluateTicketScan(
    { ...subject, owner, event },
    verification,
    venueTime,
    { isOverride },
  );
}

async function insertScan(request, code, method) {
  const { database, user, venueTime, idempotencyKey } = request;
  const subject =
    code &&
    database.findRow(
      SUBJECT_TABLES[code.kind],
      code.id ? { id: code.id } : { code: code.passCode },
    );
  const decision = subject
    ? await evaluateSubject(request, code, subject, method)
    : INVALID_CODE_DECISION;
  const subjectIds = decision.result !== "invalid" && {
    subjectId: subject.id,
    userId: subject.ownerId ?? subject.hostId ?? subject.id,
  };
  const log = createScanLog(
    { staffId: user.id, method, idempotencyKey, venueTime },
    { kind: code?.kind, ...subjectIds },
    decision,
  );
  if (log.result === "ok" && log.kind === "ticket")
    Object.assign(subject, { state: "used", usedAt: log.at });
  if (log.result === "ok" && log.kind === "guest")
    Object.assign(subject, {
      state: "checked_in",
      checkedInAt: log.at,
      checkedInBy: user.id,
    });
  return database.insertRow(scanLogs, log);
}

async function respondToScan(request, code, method) {
  const { database, user, idempotencyKey } = request;
  const firstLog =
    idempotencyKey &&
    database.findRow(scanLogs, { staffId: user.id, idempotencyKey });
  return serializeLog(
    request,
    firstLog || (await insertScan(request, code, method)),
  );
}

export const scanRoutes = [
  defineRoute(scanEndpoints.scan, (request) =>
    respondToScan(request, parseCode(request.body.code), "scan"),
  ),

  defineRoute(scanEndpoints.override, (request) => {
    const { database, user, params, venueTime } = request;
    const log = requireRecord(
      database.findRow(scanLogs, { id: params.id, staffId: user.id }),
      "scan",
    );
    assertNoRefusal(
      409,
      validateOverride(serializeLog(request, log), venueTime.now),
    );
    return respondToScan(
      request,
      { kind: "ticket", id: log.subjectId },
      "override",
    );
  }),

  defineRoute(scanEndpoints.listRecent, (request) => ({
    items: request.database
      .listRows(scanLogs, { staffId: request.user.id })
      .reverse()
      .slice(0, request.query.limit)
      .map((log) => {
        const response = serializeLog(request, log);
        return {
          ...log,
          ...response,
          staffName: formatUserName(request.user),
          hostName: response.hostName ?? null,
          eventTitle: response.event?.title ?? null,
        };
      }),
  })),
];
