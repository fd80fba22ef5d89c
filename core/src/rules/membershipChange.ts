import { USER_ROLE_LABELS, USER_STATUS_LABELS } from "../labels.ts";
import type { UserRole, UserStatus, VenueTime } from "../model.ts";
import { addCalendarDays, getMonthStart } from "../time/calendar.ts";
import { formatDate } from "../time/format.ts";
import { getToday } from "../time/venueTime.ts";
import type { Membership } from "./membership.ts";

export const EXPIRING_SOON_DAYS = 14;

export type StoredMembership = Membership & { tierId: string | null };

/**
 * Only `change.status` starts or lifts a suspension. Otherwise a user with
 * no tier is pending, and setting a tier or an expiry date activates.
 */
export function resolveStoredStatus(
  stored: StoredMembership,
  change: Partial<StoredMembership>,
): UserStatus {
  const { status = stored.status, tierId = stored.tierId } = change;
  if (status === "suspended") return status;
  if (tierId === null) return "pending";
  const isAssignedOrRenewed =
    change.tierId !== undefined || change.expiresAt !== undefined;
  return isAssignedOrRenewed && status === stored.status ? "active" : status;
}

/** Returns the values to store after `change`. */
export function applyMembershipChange(
  stored: StoredMembership,
  change: Partial<StoredMembership>,
  venueTime: VenueTime,
): StoredMembership {
  // A lapsed date would leave the user expired although a tier was assigned.
  const isStoredDateObsolete =
    Boolean(change.tierId) &&
    stored.expiresAt !== null &&
    stored.expiresAt < getToday(venueTime);
  const {
    tierId = stored.tierId,
    expiresAt = isStoredDateObsolete ? null : stored.expiresAt,
  } = change;
  return { tierId, expiresAt, status: resolveStoredStatus(stored, change) };
}

/** Returns the date from which a renewal counts, so that renewing early loses no days. */
export function getRenewalBaseDate(
  expiresAt: string | null,
  venueTime: VenueTime,
): string {
  const today = getToday(venueTime);
  return expiresAt !== null && expiresAt > today ? expiresAt : today;
}

/** Lists the usual membership lengths with the expiry date that each gives from `baseDate`. */
export function listExpiryOptions(
  baseDate: string,
): { label: string; value: string | null }[] {
  const dayOffset = Number(baseDate.slice(8)) - 1;
  return [
    { label: "30 days", value: addCalendarDays(baseDate, 30) },
    {
      label: "1 year",
      value: addCalendarDays(getMonthStart(baseDate, 12), dayOffset),
    },
    { label: "No expiry", value: null },
  ];
}

export type UserSnapshot = StoredMembership & {
  email: string | null;
  displayName: string;
  role: UserRole;
  tierName: string | null;
};

/** Describes what differs, as "tier “Resident”, valid through 6 Feb 2027"; empty for no difference. It quotes no name or address. */
export function describeUserChanges(
  before: Omit<UserSnapshot, "tierName">,
  after: UserSnapshot,
): string {
  const descriptions = [
    ["displayName", "name"],
    ["email", "e-mail address"],
    ["role", `role ${USER_ROLE_LABELS[after.role]}`],
    ["tierId", after.tierName ? `tier “${after.tierName}”` : "no tier"],
    [
      "expiresAt",
      after.expiresAt
        ? `valid through ${formatDate(after.expiresAt, "withYear")}`
        : "no expiry date",
    ],
    ["status", `status ${USER_STATUS_LABELS[after.status]}`],
  ] as const;
  return descriptions
    .filter(([field]) => before[field] !== after[field])
    .map(([, description]) => description)
    .join(", ");
}
