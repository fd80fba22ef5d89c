import type { AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { insertTickets } from "../tickets/repository.ts";
import { sendReceiptJob } from "./mailJobs.ts";
import type { OrderRow } from "./repository.ts";
import { insertPaidOrder, transitionOrders } from "./seatRepository.ts";

async function issueTickets(
  context: AppContext,
  transaction: Transaction,
  order: OrderRow,
): Promise<void> {
  await insertTickets(transaction, order);
  await context.jobQueue.enqueueJobs(transaction, sendReceiptJob, [
    { orderId: order.id },
  ]);
}

/** Marks `order`, of a locked event, as paid and issues its tickets. */
export async function fulfilOrder(
  context: AppContext,
  transaction: Transaction,
  order: OrderRow,
): Promise<void> {
  const paidAt = context.clock.getCurrentTime().toISOString();
  await transitionOrders(transaction, order, {
    state: "paid",
    paidAt,
    failureMessage: null,
    nextPollAt: null,
  });
  await issueTickets(context, transaction, order);
}

/** Creates a paid order at no cost, for a locked event, and issues its tickets. */
export async function createFreeOrder(
  context: AppContext,
  transaction: Transaction,
  values: Pick<
    OrderRow,
    "userId" | "eventId" | "quantity" | "idempotencyKey" | "isComplimentary"
  >,
): Promise<OrderRow> {
  const createdAt = context.clock.getCurrentTime().toISOString();
  const order = await insertPaidOrder(transaction, {
    ...values,
    amountCents: 0,
    currency: context.config.venue.currency,
    createdAt,
    paidAt: createdAt,
  });
  await issueTickets(context, transaction, order);
  return order;
}
