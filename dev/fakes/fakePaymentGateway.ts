import { randomUUID } from "node:crypto";
import { parseJson } from "@hotcue/server/gateways/httpClient";
import type {
  PaymentGateway,
  PaymentIntent,
  Refund,
} from "@hotcue/server/gateways/payment/paymentGateway";
import {
  signWebhookBody,
  verifyWebhookSignature,
} from "@hotcue/server/gateways/payment/webhookSignature";
import { z } from "zod";
import { getDeclineMessage } from "./testCards.ts";

const SIGNATURE_HEADER = "x-fake-signature";
const REFUND_RESULTS = {
  succeed: { status: "succeeded", failureMessage: null },
  pending: { status: "pending", failureMessage: null },
  fail: { status: "failed", failureMessage: "The bank refused the refund." },
} satisfies Record<string, Refund>;
const webhookSchema = z.object({ paymentIntentId: z.string() });

type FakeRefund = Refund & { id: string; amountCents: number };

export type FakePayment = PaymentIntent & {
  description: string;
  returnUrl: string;
  isCancelled: boolean;
  isAuthenticating: boolean;
  refunds: FakeRefund[];
};

export type FakePaymentGateway = PaymentGateway & {
  /** The result of new refunds. A pending refund takes this result when its `refundId` is repeated. */
  refundMode: keyof typeof REFUND_RESULTS;
  /** When false, every asynchronous `PaymentGateway` method rejects. */
  isReachable: boolean;
  /** Charges a test card. A declined payment can be confirmed again; a cancelled or paid one is unchanged. */
  confirmPayment(paymentIntentId: string, cardNumber: string): PaymentIntent;
  /** Enters 3-D Secure: the payment stays pending through a cancellation, until `confirmPayment`. */
  startAuthentication(paymentIntentId: string): void;
  /** Simulates a refund made in the processor's dashboard. */
  refundAtProcessor(paymentIntentId: string, amountCents: number): void;
  /** Returns a signed request for POST /webhooks/payments. The fake never delivers one itself. */
  createWebhookRequest(paymentIntentId: string): {
    headers: Record<string, string>;
    payload: string;
  };
  /** Returns a snapshot of all payments, oldest first. */
  listPayments(): FakePayment[];
};

function sumRefunds(refunds: FakeRefund[], status: Refund["status"]): number {
  return refunds
    .filter((refund) => refund.status === status)
    .reduce((totalCents, refund) => totalCents + refund.amountCents, 0);
}

function getRefundableCents(payment: FakePayment): number {
  if (payment.status !== "succeeded") return 0;
  return (
    payment.amountCents -
    payment.refundedCents -
    sumRefunds(payment.refunds, "pending")
  );
}

export function isPayable(payment: FakePayment): boolean {
  return payment.status !== "succeeded" && !payment.isCancelled;
}

function convertPayment(payment: FakePayment): PaymentIntent {
  const { id, status, amountCents, currency, refundedCents, failureMessage } =
    payment;
  return { id, status, amountCents, currency, refundedCents, failureMessage };
}

/** `config.publicUrl` is read on each call, because an ephemeral port is known only after the server listens. */
export function createFakePaymentGateway(config: {
  publicUrl: string;
}): FakePaymentGateway {
  const payments = new Map<string, FakePayment>();
  const webhookSecret = randomUUID();

  function getPayment(paymentIntentId: string): FakePayment {
    const payment = payments.get(paymentIntentId);
    if (!payment) throw new Error(`No payment with id ${paymentIntentId}`);
    return payment;
  }

  const gateway: FakePaymentGateway = {
    refundMode: "succeed",
    isReachable: true,

    verifyConnection: () =>
      gateway.isReachable
        ? Promise.resolve()
        : Promise.reject(new Error("The fake payment gateway is unreachable")),

    async createPaymentIntent({ paymentIntentId: id, ...details }) {
      await gateway.verifyConnection();
      if (payments.has(id)) throw new Error(`Duplicate payment id ${id}`);
      const refunds: FakeRefund[] = [];
      payments.set(id, {
        ...details,
        id,
        status: "pending",
        failureMessage: null,
        isCancelled: false,
        isAuthenticating: false,
        refunds,
        get refundedCents() {
          return sumRefunds(refunds, "succeeded");
        },
      });
      return { checkoutUrl: `${config.publicUrl}/dev/payments/${id}` };
    },

    async getPaymentIntent(paymentIntentId) {
      await gateway.verifyConnection();
      const payment = payments.get(paymentIntentId);
      return payment ? convertPayment(payment) : null;
    },

    async cancelPaymentIntent(paymentIntentId) {
      await gateway.verifyConnection();
      const payment = payments.get(paymentIntentId);
      if (!payment) return null;
      if (isPayable(payment) && !payment.isAuthenticating) {
        payment.status = "failed";
        payment.isCancelled = true;
      }
      return convertPayment(payment);
    },

    async createRefund({ paymentIntentId, refundId }) {
      await gateway.verifyConnection();
      const payment = getPayment(paymentIntentId);
      if (payment.status !== "succeeded") return REFUND_RESULTS.fail;
      let refund = payment.refunds.find(({ id }) => id === refundId);
      if (!refund) {
        const amountCents = getRefundableCents(payment);
        if (amountCents === 0)
          return payment.refundedCents === payment.amountCents
            ? REFUND_RESULTS.succeed
            : REFUND_RESULTS.pending;
        refund = { id: refundId, amountCents, ...REFUND_RESULTS.pending };
        payment.refunds.push(refund);
      }
      if (refund.status === "pending")
        Object.assign(refund, REFUND_RESULTS[gateway.refundMode]);
      return { status: refund.status, failureMessage: refund.failureMessage };
    },

    parseWebhookEvent(rawBody, headers) {
      if (
        !verifyWebhookSignature(
          rawBody,
          headers[SIGNATURE_HEADER],
          webhookSecret,
        )
      )
        return { type: "invalid_signature" };
      const event = webhookSchema.safeParse(parseJson(rawBody.toString())).data;
      return event
        ? { type: "payment_changed", ...event }
        : { type: "ignored" };
    },

    confirmPayment(paymentIntentId, cardNumber) {
      const payment = getPayment(paymentIntentId);
      if (isPayable(payment)) {
        payment.failureMessage = getDeclineMessage(cardNumber);
        payment.status = payment.failureMessage ? "failed" : "succeeded";
        payment.isAuthenticating = false;
      }
      return convertPayment(payment);
    },

    startAuthentication(paymentIntentId) {
      const payment = getPayment(paymentIntentId);
      if (!isPayable(payment)) return;
      payment.status = "pending";
      payment.failureMessage = null;
      payment.isAuthenticating = true;
    },

    refundAtProcessor(paymentIntentId, amountCents) {
      const payment = getPayment(paymentIntentId);
      const refundableCents = getRefundableCents(payment);
      if (amountCents > refundableCents)
        throw new Error(
          `amountCents must be at most ${refundableCents}, received ${amountCents}`,
        );
      payment.refunds.push({
        id: randomUUID(),
        amountCents,
        ...REFUND_RESULTS.succeed,
      });
    },

    createWebhookRequest(paymentIntentId) {
      const payload = JSON.stringify({ paymentIntentId });
      return {
        headers: {
          "content-type": "application/json",
          [SIGNATURE_HEADER]: signWebhookBody(payload, webhookSecret),
        },
        payload,
      };
    },

    listPayments: () => structuredClone([...payments.values()]),
  };
  return gateway;
}
