import type { FastifyInstance, FastifyReply } from "fastify";
import { z } from "zod";

export type Refund = {
  refund_id: string;
  payment_id: string;
  amount: number;
  status: "succeeded" | "failed" | "pending" | "review";
  error_message: string | null;
};

export type Payment = z.output<typeof paymentRequestSchema> & {
  status: string;
  error_message: string | null;
  /** Null until the first refund. */
  refunds: Refund[] | null;
};

export type HyperswitchState = {
  payments: Map<string, Payment>;
  /** The processor's result for new refunds, and for unsettled ones on a forced sync. */
  refundStatus: Refund["status"];
};

export const API_KEY = "hyperswitch-test-key";

const ERRORS = {
  locked: [422, "HE_00", "There was an issue processing the webhook body"],
  duplicate: [400, "HE_01", "The specified id already exists in our records"],
  paymentNotFound: [404, "HE_02", "Payment does not exist in our records"],
  refundNotFound: [404, "HE_02", "Refund does not exist in our records."],
  connectorNotFound: [
    404,
    "HE_02",
    "Merchant connector account does not exist in our records",
  ],
  blocked: [200, "HE_03", "The payment is blocked"],
  unauthorized: [401, "IR_01", "API key not provided or invalid API key used"],
  unknownUrl: [404, "IR_02", "Unrecognized request URL"],
  invalidBody: [400, "IR_06", "Json deserialize error"],
  refundLimit: [400, "IR_12", "Reached maximum refund attempts"],
  refundExceedsPayment: [
    400,
    "IR_13",
    "The refund amount exceeds the amount captured",
  ],
  wrongState: [400, "IR_16", "The payment has an unexpected status"],
} as const;

const UNCANCELLABLE_STATUSES = [
  "failed",
  "succeeded",
  "cancelled",
  "processing",
  "requires_merchant_action",
  "review",
];

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const paymentRequestSchema = z.strictObject({
  payment_id: idSchema,
  amount: z.int().nonnegative(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  description: z
    .string()
    .refine(
      (text) => Array.from(text).length <= 255 && !/\p{Surrogate}/u.test(text),
    ),
  return_url: z.url(),
  payment_link: z.literal(true),
  session_expiry: z.int().min(60),
  capture_method: z.enum(["automatic", "manual"]),
});
const refundRequestSchema = z.strictObject({
  payment_id: idSchema,
  refund_id: idSchema,
  amount: z.int().positive().optional(),
});

type IdRoute = { Params: { id: string }; Querystring: { force_sync?: string } };

export function sendError(reply: FastifyReply, name: keyof typeof ERRORS) {
  const [statusCode, code, message] = ERRORS[name];
  return reply
    .code(statusCode)
    .send({ error: { type: "invalid_request", code, message } });
}

function createRefundResult(status: Refund["status"]) {
  return {
    status,
    error_message: status === "failed" ? "Insufficient balance" : null,
  };
}

export function addRefund(
  payment: Payment,
  {
    refund_id,
    amount,
    status,
  }: Pick<Refund, "refund_id" | "amount" | "status">,
): Refund {
  const refund = {
    refund_id,
    payment_id: payment.payment_id,
    amount,
    ...createRefundResult(status),
  };
  (payment.refunds ??= []).push(refund);
  return refund;
}

/** Registers the routes that require the `api-key` header. */
export function registerHyperswitchApi(
  app: FastifyInstance,
  state: HyperswitchState,
) {
  const { payments } = state;
  const findRefund = (refundId: string) =>
    [...payments.values()]
      .flatMap((payment) => payment.refunds ?? [])
      .find((refund) => refund.refund_id === refundId);

  app.addHook("preHandler", async (request, reply) => {
    if (request.headers["api-key"] !== API_KEY)
      return sendError(reply, "unauthorized");
  });

  app.post("/payments", (request, reply) => {
    const body = paymentRequestSchema.safeParse(request.body).data;
    if (!body) return sendError(reply, "invalidBody");
    if (payments.has(body.payment_id)) return sendError(reply, "duplicate");
    const payment = {
      ...body,
      status: "requires_payment_method",
      error_message: null,
      refunds: null,
    };
    payments.set(body.payment_id, payment);
    const link = `${app.listeningOrigin}/payment_link/${body.payment_id}`;
    return { ...payment, payment_link: { link } };
  });

  app.get<IdRoute>(
    "/payments/:id",
    (request, reply) =>
      payments.get(request.params.id) ?? sendError(reply, "paymentNotFound"),
  );

  app.post<IdRoute>("/payments/:id/cancel", (request, reply) => {
    const payment = payments.get(request.params.id);
    if (!request.body) return sendError(reply, "invalidBody");
    if (!payment) return sendError(reply, "paymentNotFound");
    if (UNCANCELLABLE_STATUSES.includes(payment.status))
      return sendError(reply, "wrongState");
    payment.status = "cancelled";
    return payment;
  });

  app.post("/refunds", (request, reply) => {
    const body = refundRequestSchema.safeParse(request.body).data;
    if (!body) return sendError(reply, "invalidBody");
    const payment = payments.get(body.payment_id);
    if (!payment) return sendError(reply, "paymentNotFound");
    if (payment.status !== "succeeded") return sendError(reply, "wrongState");
    const { refund_id, amount = payment.amount } = body;
    const totalAmount = (payment.refunds ?? [])
      .filter((refund) => refund.status !== "failed")
      .reduce((sum, refund) => sum + refund.amount, amount);
    // The amount is validated before the id, so a repeated full refund is not reported as a duplicate.
    if (totalAmount > payment.amount)
      return sendError(reply, "refundExceedsPayment");
    if (findRefund(refund_id)) return sendError(reply, "duplicate");
    return addRefund(payment, {
      refund_id,
      amount,
      status: state.refundStatus,
    });
  });

  app.get<IdRoute>("/refunds/:id", (request, reply) => {
    const refund = findRefund(request.params.id);
    if (!refund) return sendError(reply, "refundNotFound");
    if (
      request.query.force_sync === "true" &&
      ["pending", "review"].includes(refund.status)
    )
      Object.assign(refund, createRefundResult(state.refundStatus));
    return refund;
  });
}
