import type { Database } from "@hotcue/server/db/database";
import { orders } from "@hotcue/server/db/schema/ticketing";
import { inArray } from "drizzle-orm";
import type { FakePaymentGateway } from "../fakes/fakePaymentGateway.ts";
import { TEST_CARDS } from "../fakes/testCards.ts";

/** Adds the charge of each stored order to the in-memory processor, so that seeded orders and those of an earlier run can be refunded. */
export async function restorePayments(
  database: Database,
  paymentGateway: FakePaymentGateway,
): Promise<void> {
  const chargedOrders = await database
    .select()
    .from(orders)
    .where(inArray(orders.state, ["paid", "refunded"]));
  for (const {
    paymentIntentId,
    amountCents,
    currency,
    state,
  } of chargedOrders) {
    if (!paymentIntentId) continue;
    await paymentGateway.createPaymentIntent({
      paymentIntentId,
      amountCents,
      currency,
      description: "Tickets",
      returnUrl: "/app",
    });
    paymentGateway.confirmPayment(paymentIntentId, TEST_CARDS.succeeding);
    if (state === "refunded")
      paymentGateway.refundAtProcessor(paymentIntentId, amountCents);
  }
}
