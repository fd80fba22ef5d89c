import { DAY_MS } from "@hotcue/core/time/units";
import { inArray, lte, sql } from "drizzle-orm";
import { runInTransaction, type Transaction } from "../../db/database.ts";
import { orders } from "../../db/schema/ticketing.ts";
import type { JobDefinition } from "../../jobs/jobDefinition.ts";
import { trySynchronizePayment } from "./paymentService.ts";
import { findOrder, updateOrderRow } from "./repository.ts";

const POLLING_PERIOD_MS = 3 * DAY_MS;

/** Returns the orders that are due for a poll, and schedules each one's next poll after half of its age. */
function claimDueOrders(
  transaction: Transaction,
  now: string,
): Promise<{ orderId: string }[]> {
  const dueOrderIds = transaction
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.nextPollAt, now))
    .for("no key update", { skipLocked: true });
  return transaction
    .update(orders)
    .set({
      nextPollAt: sql`${now}::timestamptz + (${now}::timestamptz - ${orders.createdAt}) / 2`,
    })
    .where(inArray(orders.id, dueOrderIds))
    .returning({ orderId: orders.id });
}

export const pollPaymentJob: JobDefinition<{ orderId: string }> = {
  name: "poll-payment",
  label: "Payment check",
  async run(context, { orderId }) {
    const order = await findOrder(context.database, orderId);
    // Polling ends only after an answer, so an outage of any length loses no charge.
    if (!order?.nextPollAt || !(await trySynchronizePayment(context, order)))
      return;
    const ageMs =
      context.clock.getCurrentTime().getTime() - Date.parse(order.createdAt);
    if (ageMs >= POLLING_PERIOD_MS)
      await updateOrderRow(context.database, orderId, { nextPollAt: null });
  },
};

/** `reserveSeats` sets `nextPollAt` in the statement that creates the order, so a crash cannot lose a poll. */
export const schedulePaymentPollsJob: JobDefinition = {
  name: "schedule-payment-polls",
  label: "Find unconfirmed payments",
  cron: "* * * * *",
  run: ({ database, jobQueue, clock }) =>
    runInTransaction(database, async (transaction) => {
      await jobQueue.enqueueJobs(
        transaction,
        pollPaymentJob,
        await claimDueOrders(transaction, clock.getCurrentTime().toISOString()),
      );
    }),
};
