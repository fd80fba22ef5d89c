import {
  REFUND_MESSAGES,
  type RefundReason,
} from "@hotcue/core/rules/paymentOutcome";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { refundTickets } from "../tickets/repository.ts";
import { sendRefundNoticeJob } from "./mailJobs.ts";
import { refundPaymentJob } from "./refundJob.ts";
import { updateOrderRow, type OrderRow } from "./repository.ts";
import { transitionOrders, type OrderSelection } from "./seatRepository.ts";

/**
 * Refunds orders of a locked event and returns their number. Tickets stop scanning and seats return
 * when `transaction` commits; the processor calls and the e-mails are jobs.
 */
export async function refundOrders(
  { jobQueue }: AppContext,
  transaction: Transaction,
  selection: OrderSelection,
  reason: RefundReason,
): Promise<number> {
  const orders = await transitionOrders(transaction, selection, {
    state: "refunded",
    failureMessage: REFUND_MESSAGES[reason],
    nextPollAt: null,
    refundId: sql`gen_random_uuid()`,
    refundState: sql`case when payment_intent_id is not null then 'pending'::refund_state end`,
  });
  const holders = await refundTickets(
    transaction,
    orders.map(({ id }) => id),
  );
  const buyers = orders.map(({ id, userId }) => ({ orderId: id, userId }));
  const recipients = new Map(
    [...buyers, ...holders].map((recipient) => [
      recipient.orderId + recipient.userId,
      recipient,
    ]),
  );
  await jobQueue.enqueueJobs(transaction, sendRefundNoticeJob, [
    ...recipients.values(),
  ]);
  await jobQueue.enqueueJobs(
    transaction,
    refundPaymentJob,
    orders
      .filter(({ refundState }) => refundState)
      .map(({ id }) => ({ orderId: id })),
  );
  return orders.length;
}

export async function retryRefund(
  { jobQueue }: AppContext,
  transaction: Transaction,
  order: OrderRow,
): Promise<void> {
  // A request that got no answer may have moved the money, so only a refused refund gets a new id.
  const refundId =
    order.refundState === "failed" ? randomUUID() : order.refundId;
  await updateOrderRow(transaction, order.id, {
    refundId,
    refundState: "pending",
    refundFailureMessage: null,
  });
  await jobQueue.enqueueJobs(transaction, refundPaymentJob, [
    { orderId: order.id },
  ]);
}
