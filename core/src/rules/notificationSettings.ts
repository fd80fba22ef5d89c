import type { NotificationKind } from "../model.ts";

type NotificationSettings = Record<NotificationKind, boolean>;

/** Applies the user's `overrides` to the defaults, in which every notification is enabled. */
export function resolveNotificationSettings(
  overrides: Partial<NotificationSettings>,
): NotificationSettings {
  return {
    bookingReminder: true,
    guestArrived: true,
    eventToday: true,
    membershipEnding: true,
    ...overrides,
  };
}
