import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { GATEWAY_TIMEOUT_MS } from "../gateway.ts";
import { createHttpClient, parseJson, type HttpClient } from "../httpClient.ts";
import {
  convertPayment,
  convertRefund,
  createdPaymentSchema,
  ERROR_CODES,
  getError,
  getRefundedCents,
  isPaymentNotFound,
  parseResponse,
  paymentSchema,
  refundSchema,
  sumRefunds,
  webhookSchema,
  type HyperswitchPayment,
} from "./hyperswitchResponses.ts";
import type { PaymentGateway, Refund } from "./paymentGateway.ts";
import { verifyWebhookSignature } from "./webhookSignature.ts";

const SESSION_EXPIRY_SECONDS = 600;

// During 3-D Secure, Hyperswitch accepts a cancellation without informing the processor, which can still capture.
const CANCELLABLE_STATUSES = [
  "requires_payment_method",
  "requires_confirmation",
];

export function createHyperswitchGateway({
  apiUrl,
  apiKey,
  webhookSecret,
  timeoutMs = GATEWAY_TIMEOUT_MS,
  retryDelayMs = 250,
}: {
  apiUrl: string;
  apiKey: string;
  webhookSecret: string;
  /** Shared by all requests of one method call. */
  timeoutMs?: number;
  retryDelayMs?: number;
}): PaymentGateway {
  const sendSingleRequest = createHttpClient({
    serviceName: "Hyperswitch",
    baseUrl: apiUrl,
    headers: { "api-key": apiKey },
  });

  /** Retries while another request holds the payment's lock, until `request.signal` aborts. */
  const sendRequest: HttpClient = async (request) => {
    const response = await sendSingleRequest(request);
    if (
      response.statusCode !== 422 ||
      getError(response)?.code !== ERROR_CODES.locked
    )
      return response;
    await sleep(retryDelayMs);
    return sendRequest(request);
  };

  async function retrievePayment(
    paymentId: string,
    signal: AbortSignal,
  ): Promise<HyperswitchPayment | null> {
    const path = `/payments/${encodeURIComponent(paymentId)}?force_sync=true`;
    const response = await sendRequest({ method: "GET", path, signal });
    return isPaymentNotFound(response)
      ? null
      : parseResponse(response, paymentSchema);
  }

  async function retrieveRefund(
    refundId: string,
    signal: AbortSignal,
  ): Promise<Refund> {
    const path = `/refunds/${encodeURIComponent(refundId)}?force_sync=true`;
    const response = await sendRequest({ method: "GET", path, signal });
    return convertRefund(parseResponse(response, refundSchema));
  }

  return {
    async createPaymentIntent(request) {
      const response = await sendRequest({
        method: "POST",
        path: "/payments",
        body: {
          payment_id: request.paymentIntentId,
          amount: request.amountCents,
          currency: request.currency,
          description: Array.from(request.description).slice(0, 255).join(""),
          return_url: request.returnUrl,
          payment_link: true,
          session_expiry: SESSION_EXPIRY_SECONDS,
          capture_method: "automatic",
        },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const payment = parseResponse(response, createdPaymentSchema);
      return { checkoutUrl: payment.payment_link.link };
    },

    async getPaymentIntent(paymentIntentId) {
      const signal = AbortSignal.timeout(timeoutMs);
      const payment = await retrievePayment(paymentIntentId, signal);
      return payment && convertPayment(payment);
    },

    async cancelPaymentIntent(paymentIntentId) {
      const signal = AbortSignal.timeout(timeoutMs);
      let payment = await retrievePayment(paymentIntentId, signal);
      if (payment && CANCELLABLE_STATUSES.includes(payment.status)) {
        const response = await sendRequest({
          method: "POST",
          path: `/payments/${encodeURIComponent(paymentIntentId)}/cancel`,
          body: { cancellation_reason: "abandoned" },
          signal,
        });
        payment =
          getError(response)?.code === ERROR_CODES.wrongState
            ? await retrievePayment(paymentIntentId, signal)
            : parseResponse(response, paymentSchema);
      }
      return payment && convertPayment(payment);
    },

    async createRefund({ paymentIntentId, refundId }) {
      const signal = AbortSignal.timeout(timeoutMs);
      const payment = await retrievePayment(paymentIntentId, signal);
      if (!payment)
        throw new Error(
          `Hyperswitch has no payment with id ${paymentIntentId}`,
        );
      if (payment.refunds.some((refund) => refund.refund_id === refundId))
        return retrieveRefund(refundId, signal);

      // The default amount is the whole payment, which Hyperswitch refuses after a partial refund.
      const pendingCents = sumRefunds(payment, "pending");
      const amount = payment.amount - getRefundedCents(payment) - pendingCents;
      if (amount <= 0)
        return {
          status: pendingCents > 0 ? "pending" : "succeeded",
          failureMessage: null,
        };

      const response = await sendRequest({
        method: "POST",
        path: "/refunds",
        body: { payment_id: paymentIntentId, refund_id: refundId, amount },
        signal,
      });
      const error = getError(response);
      if (
        error?.code === ERROR_CODES.duplicate ||
        error?.code === ERROR_CODES.refundExceedsPayment
      )
        return retrieveRefund(refundId, signal);
      // A refusal, such as that of a payment past the refund age limit, does not change with a retry.
      if (error && response.statusCode === 400)
        return { status: "failed", failureMessage: error.message };
      return convertRefund(parseResponse(response, refundSchema));
    },

    parseWebhookEvent(rawBody, headers) {
      const signature = headers["x-webhook-signature-512"];
      if (!verifyWebhookSignature(rawBody, signature, webhookSecret))
        return { type: "invalid_signature" };
      const event = webhookSchema.safeParse(parseJson(rawBody.toString())).data;
      return event
        ? {
            type: "payment_changed",
            paymentIntentId: event.content.object.payment_id,
          }
        : { type: "ignored" };
    },

    async verifyConnection() {
      // The key is checked before the id, so "not found" proves that the key is valid.
      await retrievePayment(randomUUID(), AbortSignal.timeout(timeoutMs));
    },
  };
}
