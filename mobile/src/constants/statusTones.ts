import type { ScanColor } from "@hotcue/core/api/scan";
import type {
  BookingState,
  GuestPassState,
  OrderState,
  PerformerRole,
  RefundState,
  TicketState,
  UnlockResult,
  UserStatus,
} from "@hotcue/core/model";
import type { Tone } from "@/src/constants/colors";

export const USER_STATUS_TONES: Record<UserStatus, Tone> = {
  pending: "warning",
  active: "success",
  suspended: "danger",
  expired: "danger",
};

export const GUEST_PASS_STATE_TONES: Record<GuestPassState, Tone> = {
  active: "success",
  checked_in: "info",
  revoked: "neutral",
  expired: "neutral",
};

export const BOOKING_STATE_TONES: Record<BookingState, Tone> = {
  confirmed: "info",
  cancelled: "danger",
  completed: "neutral",
};

export const PERFORMER_ROLE_TONES: Record<PerformerRole, Tone> = {
  dj: "info",
  instructor: "purple",
};

export const ORDER_STATE_TONES: Record<OrderState, Tone> = {
  pending: "warning",
  paid: "success",
  failed: "danger",
  refunded: "neutral",
};

export const REFUND_STATE_TONES: Record<RefundState, Tone> = {
  pending: "warning",
  succeeded: "neutral",
  failed: "danger",
};

export const TICKET_STATE_TONES: Record<TicketState, Tone> = {
  valid: "success",
  used: "neutral",
  refunded: "neutral",
};

export const SCAN_COLOR_TONES: Record<ScanColor, Tone> = {
  green: "success",
  amber: "warning",
  red: "danger",
};

export const UNLOCK_RESULT_TONES: Record<UnlockResult, Tone> = {
  ok: "success",
  denied: "danger",
  lock_error: "warning",
};
