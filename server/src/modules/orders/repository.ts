import type { OrderFilter } from "@hotcue/core/api/orders";
import type { Page, PageQuery } from "@hotcue/core/api/paging";
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  not,
  type SQL,
} from "drizzle-orm";
import type { Executor } from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";
import { events, orders } from "../../db/schema/ticketing.ts";
import { users } from "../../db/schema/users.ts";
import { buildSearchCondition } from "../../db/search.ts";
import type { EventRow } from "../events/repository.ts";
import type { UserRow } from "../users/repository.ts";

export type OrderRow = typeof orders.$inferSelect;
export type OrderDetails = OrderRow & {
  event: EventRow;
  buyer: Pick<UserRow, "displayName" | "email">;
};

const FILTER_CONDITIONS: Record<NonNullable<OrderFilter["filter"]>, SQL> = {
  paid: eq(orders.state, "paid"),
  refunded: eq(orders.state, "refunded"),
  complimentary: eq(orders.isComplimentary, true),
  refund_failed: isNotNull(orders.refundFailureMessage),
};

function selectOrders(
  executor: Executor,
  where: SQL | undefined,
  pageQuery: PageQuery,
): Promise<Page<OrderDetails>> {
  const select = executor
    .select({
      ...getTableColumns(orders),
      event: events,
      buyer: { displayName: users.displayName, email: users.email },
    })
    .from(orders)
    .innerJoin(events, eq(events.id, orders.eventId))
    .innerJoin(users, eq(users.id, orders.userId));
  return selectPage(select, {
    ...pageQuery,
    table: orders,
    sortColumns: [orders.createdAt],
    isDescending: true,
    where,
  });
}

async function selectOrder(
  executor: Executor,
  where: SQL | undefined,
): Promise<OrderDetails | undefined> {
  return (await selectOrders(executor, where, { limit: 1 })).items[0];
}

export function findOrder(
  executor: Executor,
  orderId: string,
): Promise<OrderDetails | undefined> {
  return selectOrder(executor, eq(orders.id, orderId));
}

export function findOrderByPaymentIntent(
  executor: Executor,
  paymentIntentId: string,
): Promise<OrderDetails | undefined> {
  return selectOrder(executor, eq(orders.paymentIntentId, paymentIntentId));
}

export function findOrderByIdempotencyKey(
  executor: Executor,
  userId: string,
  idempotencyKey: string,
): Promise<OrderDetails | undefined> {
  return selectOrder(
    executor,
    and(eq(orders.userId, userId), eq(orders.idempotencyKey, idempotencyKey)),
  );
}

export function listOrders(
  executor: Executor,
  { eventId, userId, search, filter, ...pageQuery }: OrderFilter & PageQuery,
): Promise<Page<OrderDetails>> {
  const where = and(
    eventId ? eq(orders.eventId, eventId) : undefined,
    userId ? eq(orders.userId, userId) : undefined,
    filter && FILTER_CONDITIONS[filter],
    buildSearchCondition(users.searchText, search),
  );
  return selectOrders(executor, where, pageQuery);
}

export function listHeldOrders(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<(OrderRow & { event: EventRow })[]> {
  return executor
    .select({ ...getTableColumns(orders), event: events })
    .from(orders)
    .innerJoin(events, eq(events.id, orders.eventId))
    .where(
      and(
        eq(orders.userId, userId),
        eq(orders.state, "pending"),
        gt(orders.holdExpiresAt, now.toISOString()),
      ),
    )
    .orderBy(orders.holdExpiresAt);
}

/** Returns true when the buyer ordered again for the same event, and that order is pending or paid. */
export async function hasNewerOrder(
  executor: Executor,
  order: OrderRow,
): Promise<boolean> {
  const isNewer = and(
    eq(orders.userId, order.userId),
    eq(orders.eventId, order.eventId),
    gt(orders.createdAt, order.createdAt),
  );
  return (
    (await executor.$count(
      orders,
      and(
        isNewer,
        inArray(orders.state, ["pending", "paid"]),
        not(orders.isComplimentary),
      ),
    )) > 0
  );
}

/** For columns that do not affect seats; a change of `state` goes through `transitionOrders`. */
export async function updateOrderRow(
  executor: Executor,
  orderId: string,
  changes: Partial<Omit<OrderRow, "state">>,
  condition?: SQL,
): Promise<void> {
  await executor
    .update(orders)
    .set(changes)
    .where(and(eq(orders.id, orderId), condition));
}

/** Stores the outcome of `order`'s pending refund, unless that refund has since been settled or replaced. */
export function updatePendingRefund(
  executor: Executor,
  order: { id: string; refundId: string },
  changes: Pick<OrderRow, "refundState" | "refundFailureMessage">,
): Promise<void> {
  return updateOrderRow(
    executor,
    order.id,
    changes,
    and(eq(orders.refundId, order.refundId), eq(orders.refundState, "pending")),
  );
}
