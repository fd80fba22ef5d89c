import type { IncomingHttpHeaders } from "node:http";
import type { Gateway } from "../gateway.ts";

export type PaymentIntentRequest = {
  /** Chosen by the caller. */
  paymentIntentId: string;
  amountCents: number;
  currency: string;
  description: string;
  returnUrl: string;
};

export type PaymentIntent = {
  id: string;
  /** A payment that was captured stays "succeeded" after a refund; see `refundedCents`. */
  status: "pending" | "succeeded" | "failed";
  amountCents: number;
  currency: string;
  /** The total of the succeeded refunds. */
  refundedCents: number;
  /** The processor's text for the buyer. */
  failureMessage: string | null;
};

export type Refund = {
  status: "succeeded" | "pending" | "failed";
  failureMessage: string | null;
};

/** A webhook identifies a changed payment. Its state is read with `getPaymentIntent`, so delivery order is irrelevant. */
export type WebhookEvent =
  | { type: "payment_changed"; paymentIntentId: string }
  | { type: "ignored" }
  | { type: "invalid_signature" };

/** Every asynchronous method rejects when the processor gives no usable answer within 8 s. */
export type PaymentGateway = Gateway & {
  createPaymentIntent(
    request: PaymentIntentRequest,
  ): Promise<{ checkoutUrl: string }>;
  /** Returns null when the processor has no payment with `paymentIntentId`. */
  getPaymentIntent(paymentIntentId: string): Promise<PaymentIntent | null>;
  /**
   * Cancels the payment if its state allows that, and returns the resulting state:
   * "succeeded" if it was already paid, "pending" while the buyer is in 3-D Secure.
   */
  cancelPaymentIntent(paymentIntentId: string): Promise<PaymentIntent | null>;
  /**
   * Refunds all of the amount that is not yet refunded. A repeated `refundId` returns that refund's
   * current state and moves no money. After "failed", a retry needs a new `refundId`.
   */
  createRefund(request: {
    paymentIntentId: string;
    refundId: string;
  }): Promise<Refund>;
  parseWebhookEvent(
    rawBody: Buffer,
    headers: IncomingHttpHeaders,
  ): WebhookEvent;
};
