export const USER_ROLES = ["member", "staff", "admin"] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const USER_STATUSES = [
  "pending",
  "active",
  "suspended",
  "expired",
] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const GUEST_PASS_STATES = [
  "active",
  "checked_in",
  "revoked",
  "expired",
] as const;
export type GuestPassState = (typeof GUEST_PASS_STATES)[number];

export const ORDER_STATES = ["pending", "paid", "failed", "refunded"] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** The state of the processor call for a refunded order. */
export const REFUND_STATES = ["pending", "succeeded", "failed"] as const;
export type RefundState = (typeof REFUND_STATES)[number];

export const TICKET_STATES = ["valid", "used", "refunded"] as const;
export type TicketState = (typeof TICKET_STATES)[number];

export const BOOKING_STATES = ["confirmed", "cancelled", "completed"] as const;
export type BookingState = (typeof BOOKING_STATES)[number];

export const PERFORMER_ROLES = ["dj", "instructor"] as const;
export type PerformerRole = (typeof PERFORMER_ROLES)[number];

export const SCAN_KINDS = ["member", "guest", "ticket"] as const;
export type ScanKind = (typeof SCAN_KINDS)[number];

export const SCAN_RESULTS = [
  "ok",
  "already_used",
  "invalid",
  "expired",
  "not_allowed",
] as const;
export type ScanResult = (typeof SCAN_RESULTS)[number];

/** How a check-in was requested: by QR code, by name look-up, or by "Use ticket anyway". */
export const SCAN_METHODS = ["scan", "manual", "override"] as const;
export type ScanMethod = (typeof SCAN_METHODS)[number];

export const UNLOCK_RESULTS = ["ok", "denied", "lock_error"] as const;
export type UnlockResult = (typeof UNLOCK_RESULTS)[number];

export const NOTIFICATION_KINDS = [
  "bookingReminder",
  "guestArrived",
  "eventToday",
  "membershipEnding",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** A rule violation: a stable `code` for programs, a `message` for the user, and the form `field` at fault. */
export type Refusal<Code extends string = string> = {
  code: Code;
  message: string;
  field?: string;
};

/** The time parameters of every rule. `timeZone` is the venue's IANA time zone. */
export type VenueTime = { now: Date; timeZone: string };
