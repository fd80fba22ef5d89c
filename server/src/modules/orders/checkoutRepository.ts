import { and, eq, isNull, or, sql } from "drizzle-orm";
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
        eq(orders.userId, sql.placeholder("userId")),
        or(
          eq(orders.idempotencyKey, sql.placeholder("idempotencyKey")),
          and(
            eq(orders.eventId, events.id),
            sql`(${orders.state} = 'pending' or ${orders.amountCents} = 0)`,
          ),
        ),
      ),
    )
    .where(
      and(eq(events.id, sql.placeholder("eventId")), isNull(events.archivedAt)),
    )
    .prepare("load_checkout_state"),
);

/** Reads the event and the buyer's relevant orders in one statement; undefined for an unknown event. */
export async function loadCheckoutState(
  executor: Executor,
  {
    userId,
    eventId,
    idempotencyKey,
  }: Pick<OrderRow, "userId" | "eventId" | "idempotencyKey">,
): Promise<CheckoutState | undefined> {
  const rows = await getCheckoutStateQuery(executor).execute({
    userId,
    eventId,
    idempotencyKey,
  });
  const buyerOrders = rows.flatMap(({ order }) => order ?? []);
  const freeOrders = buyerOrders.filter(
    (order) => order.state === "paid" && !order.isComplimentary,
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
        buyerOrders.find((order) => order.state === "pending") ?? null,
      freeTicketCount: freeOrders.reduce(
        (ticketCount, order) => ticketCount + order.quantity,
        0,
      ),
    }
  );
}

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
