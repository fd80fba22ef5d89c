import { and, eq, isNull, or, sql } from "drizzle-orm";
import { buildLookupCondition, defineBatchedQuery } from "../../db/batching.ts";
import {
  definePreparedQuery,
  getOnlyRow,
  type Executor,
} from "../../db/database.ts";
import { events, orders } from "../../db/schema/ticketing.ts";
import type { EventRow } from "../events/repository.ts";
import type { OrderRow } from "./repository.ts";

export type CheckoutState = {
  event: EventRow;
  /** The order that an earlier request with the same idempotency key created. */
  repeatedOrder: OrderRow | null;
  pendingOrder: OrderRow | null;
  freeTicketCount: number;
};

const getCheckoutStateQuery = definePreparedQuery((executor) =>
  executor
    .select({ event: events, order: orders })
    .from(events)
    .leftJoin(
      orders,
      and(
        buildLookupCondition(orders.userId, "userIds"),
        or(
          buildLookupCondition(orders.idempotencyKey, "idempotencyKeys"),
          and(
            eq(orders.eventId, events.id),
            sql`(${orders.state} = 'pending' or ${orders.amountCents} = 0)`,
          ),
        ),
      ),
    )
    .where(
      and(
        buildLookupCondition(events.id, "eventIds"),
        isNull(events.archivedAt),
      ),
    )
    .prepare("load_checkout_state"),
);

type CheckoutKey = Pick<OrderRow, "userId" | "eventId" | "idempotencyKey">;

/** `batchRows` also holds the events and orders of other requests. */
function extractCheckoutState(
  batchRows: { event: EventRow; order: OrderRow | null }[],
  { userId, eventId, idempotencyKey }: CheckoutKey,
): CheckoutState | undefined {
  const rows = batchRows.filter(({ event }) => event.id === eventId);
  const buyerOrders = rows.flatMap(({ order }) =>
    order?.userId === userId ? order : [],
  );
  const eventOrders = buyerOrders.filter((order) => order.eventId === eventId);
  const freeOrders = eventOrders.filter(
    (order) =>
      order.state === "paid" &&
      order.amountCents === 0 &&
      !order.isComplimentary,
  );
  return (
    rows[0] && {
      event: rows[0].event,
      repeatedOrder:
        buyerOrders.find(
          (order) =>
            idempotencyKey !== null && order.idempotencyKey === idempotencyKey,
        ) ?? null,
      pendingOrder:
        eventOrders.find((order) => order.state === "pending") ?? null,
      freeTicketCount: freeOrders.reduce(
        (ticketCount, order) => ticketCount + order.quantity,
        0,
      ),
    }
  );
}

/** Reads the event and the buyer's relevant orders in one statement; undefined for an unknown event. */
export const loadCheckoutState = defineBatchedQuery<
  CheckoutKey,
  CheckoutState | undefined
>(async (executor, keys) => {
  const rows = await getCheckoutStateQuery(executor).execute({
    userIds: keys.map((key) => key.userId),
    eventIds: keys.map((key) => key.eventId),
    idempotencyKeys: keys.map((key) => key.idempotencyKey),
  });
  return keys.map((key) => extractCheckoutState(rows, key));
});

const getStoreCheckoutUrlQuery = definePreparedQuery((executor) =>
  executor
    .update(orders)
    .set({ checkoutUrl: sql`${sql.placeholder("checkoutUrl")}` })
    .where(eq(orders.id, sql.placeholder("orderId")))
    .returning()
    .prepare("store_checkout_url"),
);

export async function storeCheckoutUrl(
  executor: Executor,
  orderId: string,
  checkoutUrl: string,
): Promise<OrderRow> {
  return getOnlyRow(
    await getStoreCheckoutUrlQuery(executor).execute({ orderId, checkoutUrl }),
  );
}
