import type { Refusal, UserRole, UserStatus, VenueTime } from "../model.ts";
import { getToday } from "../time/venueTime.ts";

export type Membership = { status: UserStatus; expiresAt: string | null };

/** Returns the effective status. A membership is valid through the whole of `expiresAt`. */
export function getMembershipStatus(
  { status, expiresAt }: Membership,
  venueTime: VenueTime,
): UserStatus {
  return status === "active" &&
    expiresAt !== null &&
    expiresAt < getToday(venueTime)
    ? "expired"
    : status;
}

export const INACTIVE_MEMBERSHIP_MESSAGES: Record<
  Exclude<UserStatus, "active">,
  string
> = {
  pending: "No membership yet — ask staff to activate you.",
  suspended: "Your membership is suspended. Please talk to staff.",
  expired: "Your membership has expired. Ask staff to renew it.",
};

/** Returns the refusal for booking, inviting and unlocking, or null for an active member. */
export function validateActiveMembership(
  membership: Membership,
  venueTime: VenueTime,
): Refusal<"membership_inactive"> | null {
  const status = getMembershipStatus(membership, venueTime);
  return status === "active"
    ? null
    : {
        code: "membership_inactive",
        message: INACTIVE_MEMBERSHIP_MESSAGES[status],
      };
}

/** Admin includes staff. A suspended user has the rights of neither. */
export function hasRole(
  user: { role: UserRole; status: UserStatus },
  requiredRole: UserRole,
): boolean {
  if (requiredRole === "member") return true;
  return (
    user.status !== "suspended" &&
    (user.role === "admin" || user.role === requiredRole)
  );
}
