import type { GuestPass, GuestPassAllowance } from "../api/guestPasses.ts";
import { formatCount } from "../labels.ts";
import type { GuestPassState, Refusal, VenueTime } from "../model.ts";
import { addCalendarDays, getMonthStart } from "../time/calendar.ts";
import { formatDate } from "../time/format.ts";
import { getDayStart, getToday } from "../time/venueTime.ts";
import type { Membership } from "./membership.ts";

const MAX_DAYS_AHEAD = 60;

type Host = Pick<Membership, "expiresAt">;

/** Passes created from `startsAt` until before `endsAt` count toward the limit, whatever their state. */
export type AllowancePeriod = {
  startsAt: string;
  endsAt: string;
  resetDate: string;
};

/** Returns the venue's current calendar month. */
export function getAllowancePeriod(venueTime: VenueTime): AllowancePeriod {
  const today = getToday(venueTime);
  const resetDate = getMonthStart(today, 1);
  return {
    startsAt: getDayStart(
      getMonthStart(today),
      venueTime.timeZone,
    ).toISOString(),
    endsAt: getDayStart(resetDate, venueTime.timeZone).toISOString(),
    resetDate,
  };
}

export function countRemainingPasses({
  limit,
  usedCount,
}: GuestPassAllowance): number {
  return Math.max(0, limit - usedCount);
}

export function validateAllowance(
  allowance: GuestPassAllowance,
): Refusal<"guest_pass_limit"> | null {
  if (countRemainingPasses(allowance) > 0) return null;
  const { limit, resetDate } = allowance;
  return {
    code: "guest_pass_limit",
    message:
      limit === 0
        ? "Your membership has a monthly limit of 0 guest passes. Ask staff about a tier that includes them."
        : `You've reached your monthly limit of ${formatCount(limit, "guest pass", "guest passes")}. You can invite again on ${formatDate(resetDate, "dayMonth")}.`,
  };
}

/** Returns the first and the last date that `host` may invite a guest for. */
export function getVisitDateRange(
  { expiresAt }: Host,
  venueTime: VenueTime,
): { minDate: string; maxDate: string } {
  const minDate = getToday(venueTime);
  const latestDate = addCalendarDays(minDate, MAX_DAYS_AHEAD);
  return {
    minDate,
    maxDate:
      expiresAt !== null && expiresAt < latestDate ? expiresAt : latestDate,
  };
}

export function validateVisitDate(
  visitDate: string,
  host: Host,
  venueTime: VenueTime,
): Refusal<"invalid_visit_date"> | null {
  const { minDate, maxDate } = getVisitDateRange(host, venueTime);
  if (minDate <= visitDate && visitDate <= maxDate) return null;
  const refusal = { code: "invalid_visit_date", field: "visitDate" } as const;
  if (visitDate < minDate)
    return {
      ...refusal,
      message: "That date is in the past. Choose today or a later date.",
    };
  const maxDateText = formatDate(maxDate, "withYear");
  return {
    ...refusal,
    message:
      maxDate === host.expiresAt
        ? `Your membership ends on ${maxDateText}. Choose that date or an earlier one.`
        : `You can invite up to ${MAX_DAYS_AHEAD} days ahead. Choose ${maxDateText} or an earlier date.`,
  };
}

/** Revoking a revoked pass is allowed, so that a repeated request succeeds. */
export function validateRevocation(
  pass: Pick<GuestPass, "guestName" | "state" | "visitDate">,
  venueTime: VenueTime,
): Refusal<"pass_checked_in" | "pass_expired"> | null {
  switch (getGuestPassState(pass, venueTime)) {
    case "checked_in":
      return {
        code: "pass_checked_in",
        message: `${pass.guestName} has already checked in, so this pass can't be revoked.`,
      };
    case "expired":
      return {
        code: "pass_expired",
        message: "This pass has already expired.",
      };
    default:
      return null;
  }
}

/** Returns the effective state: an active pass expires when its `visitDate` ends. */
export function getGuestPassState(
  pass: { state: GuestPassState; visitDate: string },
  venueTime: VenueTime,
): GuestPassState {
  return pass.state === "active" && pass.visitDate < getToday(venueTime)
    ? "expired"
    : pass.state;
}
