import type { EventTotals } from "@hotcue/core/api/events";
import { and, eq, isNotNull, isNull, ne } from "drizzle-orm";
import { countWhere, sumWhere } from "../../db/aggregates.ts";
import { getOnlyRow, type Executor } from "../../db/database.ts";
import { orders, tickets } from "../../db/schema/ticketing.ts";

export async function getEventTotals(
  executor: Executor,
  eventId: string,
): Promise<EventTotals> {
  const isPaid = eq(orders.state, "paid");
  const [orderTotals, checkedInCount] = await Promise.all([
    executor
      .select({
        paidOrderCount: countWhere(isPaid),
        ticketCount: sumWhere(orders.quantity, isPaid),
        complimentaryTicketCount: sumWhere(
          orders.quantity,
          and(isPaid, orders.isComplimentary),
        ),
        revenueCents: sumWhere(orders.amountCents, isPaid),
        refundedCents: sumWhere(
          orders.amountCents,
          eq(orders.state, "refunded"),
        ),
        refundCounts: {
          pending: countWhere(
            and(
              eq(orders.refundState, "pending"),
              isNull(orders.refundFailureMessage),
            ),
          ),
          succeeded: countWhere(eq(orders.refundState, "succeeded")),
          failed: countWhere(isNotNull(orders.refundFailureMessage)),
        },
      })
      .from(orders)
      .where(eq(orders.eventId, eventId)),
    executor.$count(
      tickets,
      and(eq(tickets.eventId, eventId), eq(tickets.state, "used")),
    ),
  ]);
  return { ...getOnlyRow(orderTotals), checkedInCount };
}

export async function hasUnsettledRefund(
  executor: Executor,
  eventId: string,
): Promise<boolean> {
  const isUnsettled = and(
    eq(orders.eventId, eventId),
    ne(orders.refundState, "succeeded"),
  );
  return (await executor.$count(orders, isUnsettled)) > 0;
}
