import type { RefundState } from "../model.ts";
import { validateEventOpen, type EventLifetime } from "./events.ts";
import {
  getOrderState,
  PAYMENT_CANCELLED_MESSAGE,
  type OrderHold,
} from "./orders.ts";

export const REFUND_MESSAGES = {
  venue: "The venue refunded this order.",
  event_cancelled: "This event was cancelled.",
  event_ended: "Your payment arrived after the event had ended.",
  sold_out:
    "Your payment arrived after your hold had ended, and the seats were gone.",
  replaced: "This payment was for an order that you replaced with a newer one.",
  buyer_blocked: "Your account can't buy tickets at the moment.",
  amount_mismatch: "The payment didn't match the order's total.",
};
export type RefundReason = keyof typeof REFUND_MESSAGES;

type Amount = { amountCents: number; currency: string };

export type PaymentOutcomeInput = {
  order: OrderHold &
    Amount & {
      quantity: number;
      isReplaced: boolean;
      refundState: RefundState | null;
    };
  /** The processor's current record. */
  payment: Amount & {
    status: "pending" | "succeeded" | "failed";
    refundedCents: number;
    failureMessage: string | null;
  };
  event: EventLifetime & { seatsLeft: number };
  /** True when the buyer is suspended or deleted. */
  isBuyerBlocked: boolean;
};

export type PaymentOutcome =
  | { action: "none" | "issue_tickets" | "record_refund" }
  | { action: "fail"; message: string }
  | { action: "refund"; reason: RefundReason };

function findRefundReason(
  { order, payment, event, isBuyerBlocked }: PaymentOutcomeInput,
  now: Date,
): RefundReason | undefined {
  if (
    payment.amountCents !== order.amountCents ||
    payment.currency !== order.currency
  )
    return "amount_mismatch";
  if (order.isReplaced) return "replaced";
  if (isBuyerBlocked) return "buyer_blocked";
  const hasSeats =
    getOrderState(order, now) === "pending" ||
    order.quantity <= event.seatsLeft;
  return (
    validateEventOpen(event, now)?.code ?? (hasSeats ? undefined : "sold_out")
  );
}

/** The order state machine, shared by webhooks, polling and cancellation. A charge always ends in tickets or a refund. */
export function decidePaymentOutcome(
  input: PaymentOutcomeInput,
  now: Date,
): PaymentOutcome {
  const { order, payment } = input;
  if (payment.status === "failed" && order.state === "pending")
    return {
      action: "fail",
      message: payment.failureMessage ?? PAYMENT_CANCELLED_MESSAGE,
    };
  if (payment.status !== "succeeded" || order.refundState === "succeeded")
    return { action: "none" };
  if (payment.refundedCents >= payment.amountCents)
    return { action: "record_refund" };
  if (order.state === "paid" || order.state === "refunded")
    return { action: "none" };
  const reason = findRefundReason(input, now);
  return reason ? { action: "refund", reason } : { action: "issue_tickets" };
}
