import { z } from "zod";

export const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export const refundSchema = z.object({
  refund_id: z.string(),
  amount: z.int(),
  status: z.string(),
  error_message: z.string().nullish(),
});
export type HyperswitchRefund = z.output<typeof refundSchema>;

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
