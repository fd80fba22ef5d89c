import type { ScanRecord, ScanDecision } from "../api/scan.ts";
import { SCAN_RESULT_LABELS } from "../labels.ts";
import type {
  GuestPassState,
  Refusal,
  ScanResult,
  TicketState,
  UserStatus,
  VenueTime,
} from "../model.ts";
import { formatDate, formatInstantPhrase } from "../time/format.ts";
import { HOUR_MS, MINUTE_MS } from "../time/units.ts";
import {
  getCalendarDate,
  getToday,
  getWallClockTime,
} from "../time/venueTime.ts";
import { hasEventEnded, type EventLifetime } from "./events.ts";
import { getGuestPassState } from "./guestPasses.ts";
import { getMembershipStatus, type Membership } from "./membership.ts";
import type { CodeVerification } from "./qrCode.ts";

/** A ticket is valid from this long before its event starts. */
export const ADMISSION_LEAD_MS = 3 * HOUR_MS;
const OVERRIDE_TIMEOUT_MS = 10 * MINUTE_MS;

function createDecision(result: ScanResult, reason: string): ScanDecision {
  const color = result === "ok" ? "green" : "red";
  return { result, color, reason, firstUsedAt: null };
}

function createWarning(result: ScanResult, reason: string): ScanDecision {
  return { ...createDecision(result, reason), color: "amber" };
}

function createReuseDecision(
  reasonPrefix: string,
  firstUsedAt: string | null,
  venueTime: VenueTime,
): ScanDecision {
  const reason = firstUsedAt
    ? `${reasonPrefix} ${formatInstantPhrase(firstUsedAt, venueTime)}`
    : reasonPrefix;
  return { ...createDecision("already_used", reason), firstUsedAt };
}

export const INVALID_CODE_DECISION = createDecision(
  "invalid",
  "This code matches no card, guest pass or ticket",
);
const OLD_CODE_DECISION = createWarning("expired", "Ask for the live code");

const MEMBER_DECISIONS: Record<UserStatus, ScanDecision> = {
  active: createDecision("ok", "Membership is active"),
  pending: createDecision("not_allowed", "No membership yet"),
  suspended: createDecision("not_allowed", "Membership is suspended"),
  expired: createDecision("not_allowed", "Membership has expired"),
};

/** A check-in without a code passes "valid" as `verification`. */
export function evaluateMemberScan(
  member: Membership,
  verification: CodeVerification,
  venueTime: VenueTime,
): ScanDecision {
  if (verification === "invalid_signature") return INVALID_CODE_DECISION;
  if (verification === "outside_window") return OLD_CODE_DECISION;
  return MEMBER_DECISIONS[getMembershipStatus(member, venueTime)];
}

export function evaluateGuestPassScan(
  pass: {
    state: GuestPassState;
    visitDate: string;
    checkedInAt: string | null;
  },
  venueTime: VenueTime,
): ScanDecision {
  switch (getGuestPassState(pass, venueTime)) {
    case "checked_in":
      return createReuseDecision(
        "Guest already checked in",
        pass.checkedInAt,
        venueTime,
      );
    case "revoked":
      return createDecision("not_allowed", "This pass was revoked");
    case "expired":
      return createDecision(
        "expired",
        `This pass was for ${formatDate(pass.visitDate)}`,
      );
    case "active":
      return pass.visitDate === getToday(venueTime)
        ? createDecision("ok", "Pass is valid today")
        : createWarning(
            "not_allowed",
            `This pass is for ${formatDate(pass.visitDate)}`,
          );
  }
}

export type ScannedTicket = {
  state: TicketState;
  usedAt: string | null;
  owner: { status: UserStatus };
  event: EventLifetime & { title: string; startsAt: string };
};

function evaluateAdmissionTime(
  event: ScannedTicket["event"],
  isOverride: boolean,
  { now, timeZone }: VenueTime,
): ScanDecision {
  function describeInstant(instant: string): string {
    return `on ${formatDate(getCalendarDate(instant, timeZone))} at ${getWallClockTime(instant, timeZone)}`;
  }
  if (hasEventEnded(event, now))
    return createDecision(
      "expired",
      `${event.title} ended ${describeInstant(event.endsAt)}`,
    );
  if (now.getTime() >= Date.parse(event.startsAt) - ADMISSION_LEAD_MS)
    return createDecision("ok", "Ticket is valid");
  const eventPhrase = `for ${event.title} ${describeInstant(event.startsAt)}`;
  return isOverride
    ? createDecision("ok", `Used early, ${eventPhrase}`)
    : createWarning("not_allowed", `This ticket is ${eventPhrase}`);
}

/** `isOverride` admits an early ticket and changes no other result. */
export function evaluateTicketScan(
  ticket: ScannedTicket,
  verification: CodeVerification,
  venueTime: VenueTime,
  { isOverride = false }: { isOverride?: boolean } = {},
): ScanDecision {
  if (verification === "invalid_signature") return INVALID_CODE_DECISION;
  // A ticket that is refunded after its use keeps `usedAt`.
  if (ticket.state === "used" || ticket.usedAt !== null)
    return createReuseDecision("First used", ticket.usedAt, venueTime);
  if (ticket.event.cancelledAt !== null)
    return createDecision("not_allowed", "This event was cancelled");
  if (ticket.state === "refunded")
    return createDecision("not_allowed", "This ticket was refunded");
  if (verification === "outside_window") return OLD_CODE_DECISION;
  if (ticket.owner.status === "suspended")
    return createDecision("not_allowed", "The ticket holder is suspended");
  return evaluateAdmissionTime(ticket.event, isOverride, venueTime);
}

type ScanOutcome = Pick<ScanRecord, "kind" | "result" | "color">;

export function isEarlyTicket({ kind, result, color }: ScanOutcome): boolean {
  return kind === "ticket" && result === "not_allowed" && color === "amber";
}

/** "Use ticket anyway" relies on the earlier `scan` for proof of a live code, so it is open for a limited time. */
export function validateOverride(
  scan: ScanOutcome & { at: string },
  now: Date,
): Refusal | null {
  if (!isEarlyTicket(scan))
    return {
      code: "override_not_allowed",
      message: "Only a ticket that was shown early can be used anyway.",
    };
  return now.getTime() - Date.parse(scan.at) > OVERRIDE_TIMEOUT_MS
    ? {
        code: "override_expired",
        message: "That scan was a while ago. Scan the ticket again.",
      }
    : null;
}

/** Returns the headline of a result: "Checked in", "Old code", "Too early". */
export function getScanLabel({
  result,
  color,
}: Pick<ScanDecision, "result" | "color">): string {
  if (color !== "amber") return SCAN_RESULT_LABELS[result];
  return result === "expired" ? "Old code" : "Too early";
}
