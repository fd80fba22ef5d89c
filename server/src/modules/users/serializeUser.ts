import type { OwnUser, User } from "@hotcue/core/api/me";
import type { AdminUser } from "@hotcue/core/api/users";
import type { VenueTime } from "@hotcue/core/model";
import { getMembershipStatus } from "@hotcue/core/rules/membership";
import { resolveNotificationSettings } from "@hotcue/core/rules/notificationSettings";
import type { AdminUserRow } from "./adminRepository.ts";
import type { UserRow } from "./repository.ts";

function serializeUser(user: UserRow, venueTime: VenueTime): User {
  const { id, email, displayName, role, tierId, expiresAt, createdAt } = user;
  return {
    id,
    email: email ?? "",
    displayName,
    role,
    tierId,
    expiresAt,
    createdAt,
    status: getMembershipStatus(user, venueTime),
  };
}

/** Includes `qrSecret`: only for a response to `user`. */
export function serializeOwnUser(user: UserRow, venueTime: VenueTime): OwnUser {
  return {
    ...serializeUser(user, venueTime),
    qrSecret: user.qrSecret,
    notificationSettings: resolveNotificationSettings(
      user.notificationSettings,
    ),
  };
}

export function serializeAdminUser(
  user: AdminUserRow,
  venueTime: VenueTime,
): AdminUser {
  return { ...serializeUser(user, venueTime), tierName: user.tierName };
}
