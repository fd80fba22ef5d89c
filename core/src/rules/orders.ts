import { formatCount } from "../labels.ts";
import type { OrderState, Refusal, UserStatus } from "../model.ts";
import { MINUTE_MS, SECOND_MS } from "../time/units.ts";
import { shiftInstant } from "../time/venueTime.ts";
import { validateEventOpen, type EventLifetime } from "./events.ts";

export const SEAT_HOLD_MINUTES = 10;
const MAX_FREE_TICKET_COUNT = 10;
/** Longer than the app waits for the response that carries the checkout URL. */
const CHECKOUT_START_TIMEOUT_MS = 20 * SECOND_MS;

export const HOLD_EXPIRED_MESSAGE = `We held your seats for ${SEAT_HOLD_MINUTES} minutes and got no payment, so they were released.`;
export const PAYMENT_CANCELLED_MESSAGE = "The payment was cancelled.";
export const CHECKOUT_FAILED_MESSAGE =
  "The payment could not be started. You were not charged.";

export type OrderHold = { state: OrderState; holdExpiresAt: string | null };

/** Returns the effective state: a pending order fails when its hold expires. */
export function getOrderState(
  { state, holdExpiresAt }: OrderHold,
  now: Date,
): OrderState {
  return state === "pending" &&
    holdExpiresAt !== null &&
    Date.parse(holdExpiresAt) <= now.getTime()
    ? "failed"
    : state;
}

/** Returns true for a pending order that has no payment page and will not get one. */
export function isCheckoutAbandoned(
  order: { state: OrderState; checkoutUrl: string | null; createdAt: string },
  now: Date,
): boolean {
  return (
    order.state === "pending" &&
    order.checkoutUrl === null &&
    now.getTime() - Date.parse(order.createdAt) > CHECKOUT_START_TIMEOUT_MS
  );
}

/** A replacement inherits the expiry of an unexpired hold, so that reordering cannot extend it. */
export function getHoldExpiry(
  replacedOrder: OrderHold | null,
  now: Date,
): string {
  const inheritedExpiry =
    replacedOrder && getOrderState(replacedOrder, now) === "pending"
      ? replacedOrder.holdExpiresAt
      : null;
  return inheritedExpiry ?? shiftInstant(now, SEAT_HOLD_MINUTES * MINUTE_MS);
}

export function validateSeatRequest(
  event: EventLifetime & { seatsLeft: number },
  quantity: number,
  now: Date,
): Refusal | null {
  const closedRefusal = validateEventOpen(event, now);
  if (closedRefusal || quantity <= event.seatsLeft) return closedRefusal;
  if (event.seatsLeft === 0)
    return { code: "sold_out", message: "This event is sold out." };
  return {
    code: "not_enough_seats",
    message: `Only ${formatCount(event.seatsLeft, "seat")} left.`,
    field: "quantity",
  };
}

export type PurchaseRequest = {
  buyerStatus: UserStatus;
  event: EventLifetime & { priceCents: number; seatsLeft: number };
  quantity: number;
  /** The buyer's order for this event that is stored as pending. Its seats are available to its replacement. */
  pendingOrder: (OrderHold & { quantity: number }) | null;
  /** The tickets that the buyer has already ordered for this event at no cost. */
  freeTicketCount: number;
};

export function validatePurchase(
  {
    buyerStatus,
    event,
    quantity,
    pendingOrder,
    freeTicketCount,
  }: PurchaseRequest,
  now: Date,
): Refusal | null {
  if (buyerStatus === "suspended")
    return {
      code: "membership_suspended",
      message: "You can't buy tickets while your membership is suspended.",
    };
  const ownSeatCount =
    pendingOrder && getOrderState(pendingOrder, now) === "pending"
      ? pendingOrder.quantity
      : 0;
  const seatRefusal = validateSeatRequest(
    { ...event, seatsLeft: event.seatsLeft + ownSeatCount },
    quantity,
    now,
  );
  if (
    seatRefusal ||
    event.priceCents > 0 ||
    freeTicketCount + quantity <= MAX_FREE_TICKET_COUNT
  )
    return seatRefusal;
  return {
    code: "free_ticket_limit",
    message: `Free events are limited to ${MAX_FREE_TICKET_COUNT} tickets a person, and you have ordered ${freeTicketCount}.`,
    field: "quantity",
  };
}
