import { z } from "zod";
import {
  createStatusError,
  parseResponseBody,
  type HttpResponse,
} from "../httpClient.ts";
import type { PaymentIntent, Refund } from "./paymentGateway.ts";

export const ERROR_CODES = {
  locked: "HE_00",
  duplicate: "HE_01",
  notFound: "HE_02",
  refundExceedsPayment: "IR_13",
  wrongState: "IR_16",
};

const FINAL_STATUSES: Record<string, PaymentIntent["status"]> = {
  succeeded: "succeeded",
  cancelled_post_capture: "succeeded",
  failed: "failed",
  cancelled: "failed",
  expired: "failed",
};

const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export const refundSchema = z.object({
  refund_id: z.string(),
  amount: z.int(),
  status: z.string(),
  error_message: z.string().nullish(),
});
type HyperswitchRefund = z.output<typeof refundSchema>;

export const paymentSchema = z.object({
  payment_id: z.string(),
  status: z.string(),
  amount: z.int(),
  currency: z.string(),
  error_message: z.string().nullish(),
  refunds: z
    .array(refundSchema)
    .nullish()
    .transform((refunds) => refunds ?? []),
});
export type HyperswitchPayment = z.output<typeof paymentSchema>;

export const createdPaymentSchema = z.object({
  payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }),
});

export const webhookSchema = z.object({
  content: z.object({
    type: z.enum(["payment_details", "refund_details"]),
    object: z.object({ payment_id: z.string() }),
  }),
});

export function getError(
  response: HttpResponse,
): { code: string; message: string } | undefined {
  return errorSchema.safeParse(response.body).data?.error;
}

/** A proxy also answers 404, and a payment whose connector was deleted has the same error code. */
export function isPaymentNotFound(response: HttpResponse): boolean {
  const error = getError(response);
  return (
    error?.code === ERROR_CODES.notFound &&
    error.message.startsWith("Payment does not exist")
  );
}

/** Checks the body for an error first, because some errors have HTTP status 200. */
export function parseResponse<Body>(
  response: HttpResponse,
  schema: z.ZodType<Body>,
): Body {
  const error = getError(response);
  if (!error) return parseResponseBody(response, schema);
  throw new Error(
    `${createStatusError(response).message} with ${error.code}: ${error.message}`,
  );
}

export function sumRefunds(
  payment: HyperswitchPayment,
  status: Refund["status"],
): number {
  return payment.refunds
    .filter((refund) => convertRefund(refund).status === status)
    .reduce((totalCents, refund) => totalCents + refund.amount, 0);
}

export function getRefundedCents(payment: HyperswitchPayment): number {
  return payment.status === "cancelled_post_capture"
    ? payment.amount
    : sumRefunds(payment, "succeeded");
}

export function convertPayment(payment: HyperswitchPayment): PaymentIntent {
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

export function convertRefund({
  status,
  error_message,
}: HyperswitchRefund): Refund {
  if (status === "failed")
    return { status, failureMessage: error_message ?? null };
  return {
    status: status === "succeeded" ? status : "pending",
    failureMessage: null,
  };
}
