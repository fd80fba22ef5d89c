import type {
  BookingState,
  GuestPassState,
  OrderState,
  PerformerRole,
  RefundState,
  ScanKind,
  ScanMethod,
  ScanResult,
  TicketState,
  UnlockResult,
  UserRole,
  UserStatus,
} from "./model.ts";

export const USER_ROLE_LABELS: Record<UserRole, string> = {
  member: "Member",
  staff: "Staff",
  admin: "Admin",
};

export const USER_STATUS_LABELS: Record<UserStatus, string> = {
  pending: "Pending",
  active: "Active",
  suspended: "Suspended",
  expired: "Expired",
};

export const GUEST_PASS_STATE_LABELS: Record<GuestPassState, string> = {
  active: "Active",
  checked_in: "Checked in",
  revoked: "Revoked",
  expired: "Expired",
};

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  pending: "Pending",
  paid: "Paid",
  failed: "Failed",
  refunded: "Refunded",
};

export const REFUND_STATE_LABELS: Record<RefundState, string> = {
  pending: "Refund on its way",
  succeeded: "Refunded",
  failed: "Refund failed",
};

export const TICKET_STATE_LABELS: Record<TicketState, string> = {
  valid: "Valid",
  used: "Used",
  refunded: "Refunded",
};

export const BOOKING_STATE_LABELS: Record<BookingState, string> = {
  confirmed: "Confirmed",
  cancelled: "Cancelled",
  completed: "Completed",
};

export const PERFORMER_ROLE_LABELS: Record<PerformerRole, string> = {
  dj: "DJ",
  instructor: "Instructor",
};

export const SCAN_KIND_LABELS: Record<ScanKind, string> = {
  member: "Card",
  guest: "Guest pass",
  ticket: "Ticket",
};

export const SCAN_RESULT_LABELS: Record<ScanResult, string> = {
  ok: "Checked in",
  already_used: "Already used",
  invalid: "Not valid",
  expired: "Expired",
  not_allowed: "Not allowed",
};

export const SCAN_METHOD_LABELS: Record<ScanMethod, string> = {
  scan: "Scanned",
  manual: "By name",
  override: "Override",
};

export const UNLOCK_RESULT_LABELS: Record<UnlockResult, string> = {
  ok: "Unlocked",
  denied: "Denied",
  lock_error: "Lock error",
};

/** Returns the name that staff and admins see. `email` is null for a deleted account. */
export function formatUserName(user: {
  displayName: string;
  email: string | null;
}): string {
  return user.displayName || (user.email ?? "Deleted account");
}

/** Returns `value` with thousands separators: "1,234". */
export function formatNumber(value: number): string {
  return value.toLocaleString("en-US");
}

/** Returns `count` with the matching noun: "1 ticket", "2 tickets". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
