import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { z } from "zod";
import { GATEWAY_TIMEOUT_MS } from "../gateway.ts";
import {
  createHttpClient,
  createStatusError,
  parseJson,
  parseResponseBody,
  type HttpClient,
  type HttpResponse,
} from "../httpClient.ts";
import {
  createdPaymentSchema,
  errorSchema,
  paymentSchema,
  refundSchema,
  webhookSchema,
  type HyperswitchPayment,
  type HyperswitchRefund,
} from "./hyperswitchSchemas.ts";
import type {
  PaymentGateway,
  PaymentIntent,
  Refund,
} from "./paymentGateway.ts";
import { verifyWebhookSignature } from "./webhookSignature.ts";

const SESSION_EXPIRY_SECONDS = 600;

const ERROR_CODES = {
  locked: "HE_00",
  duplicate: "HE_01",
  notFound: "HE_02",
  refundExceedsPayment: "IR_13",
  wrongState: "IR_16",
};

// During 3-D Secure, Hyperswitch accepts a cancellation without informing the processor, which can still capture.
const CANCELLABLE_STATUSES = [
  "requires_payment_method",
  "requires_confirmation",
];

const FINAL_STATUSES: Record<string, PaymentIntent["status"]> = {
  succeeded: "succeeded",
  cancelled_post_capture: "succeeded",
  failed: "failed",
  cancelled: "failed",
  expired: "failed",
};

function getErrorCode(response: HttpResponse): string | undefined {
  return errorSchema.safeParse(response.body).data?.error.code;
}

/** Checks the body for an error first, because some errors have HTTP status 200. */
function parseResponse<Body>(
  response: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  const error = errorSchema.safeParse(response.body).data?.error;
  if (!error) return parseResponseBody(response, schema);
  throw new Error(
    `${createStatusError(response).message} with ${error.code}: ${error.message}`,
  );
}

function sumAmounts(refunds: HyperswitchRefund[]): number {
  return refunds.reduce((totalCents, { amount }) => totalCents + amount, 0);
}

function getRefundedCents(payment: HyperswitchPayment): number {
  return payment.status === "cancelled_post_capture"
    ? payment.amount
    : sumAmounts(
        payment.refunds.filter(({ status }) => status === "succeeded"),
      );
}

function convertPayment(payment: HyperswitchPayment): PaymentIntent {
  const status = FINAL_STATUSES[payment.status] ?? "pending";
  return {
    id: payment.payment_id,
    status,
    amountCents: payment.amount,
    currency: payment.currency,
    refundedCents: getRefundedCents(payment),
    failureMessage:
      status === "succeeded" ? null : (payment.error_message ?? null),
  };
}

function convertRefund({ status, error_message }: HyperswitchRefund): Refund {
  if (status === "failed")
    return { status, failureMessage: error_message ?? null };
  return {
    status: status === "succeeded" ? status : "pending",
    failureMessage: null,
  };
}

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
      getErrorCode(response) !== ERROR_CODES.locked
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
    // A 404 without this code comes from a proxy or a wrong `apiUrl` and says nothing about the payment.
    return getErrorCode(response) === ERROR_CODES.notFound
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
          getErrorCode(response) === ERROR_CODES.wrongState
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
      const pendingCents = sumAmounts(
        payment.refunds.filter(
          (refund) => convertRefund(refund).status === "pending",
        ),
      );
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
      const errorCode = getErrorCode(response);
      return errorCode === ERROR_CODES.duplicate ||
        errorCode === ERROR_CODES.refundExceedsPayment
        ? retrieveRefund(refundId, signal)
        : convertRefund(parseResponse(response, refundSchema));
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
