import type { Tier } from "../api/tiers.ts";
import type { UserRole, VenueTime } from "../model.ts";
import { addCalendarDays } from "../time/calendar.ts";
import { formatDateTime, formatInstantPhrase } from "../time/format.ts";
import { mergeTimeRanges } from "../time/periods.ts";
import { DAY_MS, MINUTE_MS } from "../time/units.ts";
import {
  getDayStart,
  getWallClockTime,
  type TimeRange,
} from "../time/venueTime.ts";
import { findAccessRange } from "./accessHours.ts";
import {
  hasRole,
  validateActiveMembership,
  type Membership,
} from "./membership.ts";

const BOOKING_LEAD_MS = 15 * MINUTE_MS;
const UNRESTRICTED_RANGE: TimeRange = { startMs: -Infinity, endMs: Infinity };

export type DoorAccessInput = {
  user: Membership & { role: UserRole };
  tier: Pick<
    Tier,
    "doorIds" | "accessHours" | "requiresBookingForDoorIds"
  > | null;
  door: { id: string; disabledReason: string | null };
  /** The user's confirmed bookings, each with the door of its studio. */
  bookings: readonly { doorId: string; startsAt: string; endsAt: string }[];
};

export const DOOR_CONDITION_NAMES = [
  "enabled",
  "membership",
  "tier",
  "hours",
  "booking",
] as const;

export type DoorCondition = {
  name: (typeof DOOR_CONDITION_NAMES)[number];
  /** The text for the user when the condition fails; null when it holds. */
  failureReason: string | null;
  /** The time at which the result changes with no data change; Infinity if it never does. */
  nextChangeMs: number;
};

type ConditionResult = Omit<DoorCondition, "name">;

export type DoorAccess = {
  isAllowed: boolean;
  reason: string;
  nextChangeAt: string | null;
};

function evaluateMembership(
  { user }: DoorAccessInput,
  venueTime: VenueTime,
): ConditionResult {
  const refusal = validateActiveMembership(user, venueTime);
  return {
    failureReason: refusal?.message ?? null,
    nextChangeMs:
      refusal || user.expiresAt === null
        ? Infinity
        : getDayStart(
            addCalendarDays(user.expiresAt, 1),
            venueTime.timeZone,
          ).getTime(),
  };
}

function evaluateRange(
  range: TimeRange | null | undefined,
  reasons: { missing: string; upcomingSuffix: string },
  venueTime: VenueTime,
): ConditionResult {
  if (!range) return { failureReason: reasons.missing, nextChangeMs: Infinity };
  if (range.startMs <= venueTime.now.getTime())
    return { failureReason: null, nextChangeMs: range.endMs };
  return {
    failureReason: `Opens ${formatInstantPhrase(range.startMs, venueTime)} ${reasons.upcomingSuffix}`,
    nextChangeMs: range.startMs,
  };
}

function evaluateHours(
  { user, tier }: DoorAccessInput,
  venueTime: VenueTime,
): ConditionResult {
  const range = hasRole(user, "staff")
    ? UNRESTRICTED_RANGE
    : findAccessRange(tier?.accessHours ?? [], venueTime);
  return evaluateRange(
    range,
    {
      missing: "Your tier has no access hours",
      upcomingSuffix: "when your access hours start",
    },
    venueTime,
  );
}

function evaluateBooking(
  { tier, door, bookings }: DoorAccessInput,
  venueTime: VenueTime,
): ConditionResult {
  const bookedRanges = bookings
    .filter((booking) => booking.doorId === door.id)
    .map((booking) => ({
      startMs: Date.parse(booking.startsAt) - BOOKING_LEAD_MS,
      endMs: Date.parse(booking.endsAt),
    }));
  const range = tier?.requiresBookingForDoorIds.includes(door.id)
    ? mergeTimeRanges(bookedRanges).find(
        ({ endMs }) => endMs > venueTime.now.getTime(),
      )
    : UNRESTRICTED_RANGE;
  return evaluateRange(
    range,
    { missing: "Needs a booking", upcomingSuffix: "for your booking" },
    venueTime,
  );
}

/** Evaluates every condition of the unlock rule, in the order in which failures are reported. */
export function listDoorConditions(
  input: DoorAccessInput,
  venueTime: VenueTime,
): DoorCondition[] {
  const { door, tier } = input;
  return [
    {
      name: "enabled",
      failureReason:
        door.disabledReason === null ? null : `Closed: ${door.disabledReason}`,
      nextChangeMs: Infinity,
    },
    { name: "membership", ...evaluateMembership(input, venueTime) },
    {
      name: "tier",
      failureReason: tier?.doorIds.includes(door.id)
        ? null
        : "Not in your tier",
      nextChangeMs: Infinity,
    },
    { name: "hours", ...evaluateHours(input, venueTime) },
    { name: "booking", ...evaluateBooking(input, venueTime) },
  ];
}

function describeOpenDoor(
  closesAtMs: number,
  { now, timeZone }: VenueTime,
): string {
  const remainingMs = closesAtMs - now.getTime();
  if (remainingMs > 7 * DAY_MS) return "Open to you at any hour";
  const formatClosingTime =
    remainingMs < DAY_MS ? getWallClockTime : formatDateTime;
  return `Open to you until ${formatClosingTime(closesAtMs, timeZone)}`;
}

export function evaluateDoorAccess(
  input: DoorAccessInput,
  venueTime: VenueTime,
): DoorAccess {
  const conditions = listDoorConditions(input, venueTime);
  const failureIndex = conditions.findIndex(
    (condition) => condition.failureReason !== null,
  );
  // Conditions after the first failure cannot change the answer.
  const decidingConditions =
    failureIndex === -1 ? conditions : conditions.slice(0, failureIndex + 1);
  const nextChangeMs = Math.min(
    ...decidingConditions.map((condition) => condition.nextChangeMs),
  );
  return {
    isAllowed: failureIndex === -1,
    reason:
      conditions[failureIndex]?.failureReason ??
      describeOpenDoor(nextChangeMs, venueTime),
    nextChangeAt:
      nextChangeMs === Infinity ? null : new Date(nextChangeMs).toISOString(),
  };
}
