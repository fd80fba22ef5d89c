import type { OrderState } from "@hotcue/core/model";
import { HOLD_EXPIRED_MESSAGE } from "@hotcue/core/rules/orders";
import { and, eq, lte, sql, type SQL } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { DatabaseError } from "pg";
import { defineBatchedQuery } from "../../db/batching.ts";
import {
  definePreparedQuery,
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { events, orders } from "../../db/schema/ticketing.ts";
import { requireRecord } from "../../http/refusal.ts";
import type { EventWithSeats } from "../events/repository.ts";
import type { OrderRow } from "./repository.ts";

// Only this module writes `orders.state`, `events.held` and `events.sold`, always under the event's row lock.

const UNIQUE_VIOLATION = "23505";

/** The orders of one event that are stored in `state`, narrowed by `id` or `condition`. An OrderRow selects itself. */
export type OrderSelection = {
  eventId: string;
  state: OrderState;
  id?: string;
  condition?: SQL;
};

async function moveSeats(
  transaction: Transaction,
  eventId: string,
  seatCount: number,
  states: { from?: OrderState; to: OrderState },
): Promise<void> {
  function getDelta(state: OrderState): number {
    return (
      seatCount * (Number(states.to === state) - Number(states.from === state))
    );
  }
  await transaction
    .update(events)
    .set({
      held: sql`${events.held} + ${getDelta("pending")}`,
      sold: sql`${events.sold} + ${getDelta("paid")}`,
    })
    .where(eq(events.id, eventId));
}

function countSeats(orderRows: { quantity: number }[]): number {
  return orderRows.reduce((seatCount, order) => seatCount + order.quantity, 0);
}

/** Moves orders of a locked event to `changes.state`, adjusts its seat counters and returns the changed orders. */
export async function transitionOrders(
  transaction: Transaction,
  { eventId, state, id, condition }: OrderSelection,
  changes: PgUpdateSetSource<typeof orders> & { state: OrderState },
): Promise<OrderRow[]> {
  const changedOrders = await transaction
    .update(orders)
    .set(changes)
    .where(
      and(
        eq(orders.eventId, eventId),
        eq(orders.state, state),
        id ? eq(orders.id, id) : undefined,
        condition,
      ),
    )
    .returning();
  if (changedOrders.length > 0)
    await moveSeats(transaction, eventId, countSeats(changedOrders), {
      from: state,
      to: changes.state,
    });
  return changedOrders;
}

const getLockEventQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(events)
    .where(eq(events.id, sql.placeholder("eventId")))
    .for("no key update")
    .prepare("lock_event"),
);

/** Locks the event and releases its lapsed holds, so that the returned counters are exact. */
export async function lockEvent(
  transaction: Transaction,
  eventId: string,
  now: Date,
): Promise<EventWithSeats> {
  const [storedEvent] = await getLockEventQuery(transaction).execute({
    eventId,
  });
  const event = requireRecord(storedEvent, "event");
  const lapsedOrders = await transitionOrders(
    transaction,
    {
      eventId,
      state: "pending",
      condition: lte(orders.holdExpiresAt, now.toISOString()),
    },
    { state: "failed", failureMessage: HOLD_EXPIRED_MESSAGE },
  );
  const held = event.held - countSeats(lapsedOrders);
  return { ...event, held, seatsLeft: event.capacity - event.sold - held };
}

/** Inserts an order of a locked event that needs no payment. */
export async function insertPaidOrder(
  transaction: Transaction,
  values: Omit<typeof orders.$inferInsert, "state">,
): Promise<OrderRow> {
  await moveSeats(transaction, values.eventId, values.quantity, { to: "paid" });
  return getOnlyRow(
    await transaction
      .insert(orders)
      .values({ ...values, state: "paid" })
      .returning(),
  );
}

export type PendingOrder = Pick<
  OrderRow,
  | "id"
  | "userId"
  | "eventId"
  | "quantity"
  | "amountCents"
  | "currency"
  | "holdExpiresAt"
  | "idempotencyKey"
  | "createdAt"
> & { paymentIntentId: string };

// One statement: outside a transaction, the event's row lock is then never held across a round trip.
const RESERVE_SEATS_SQL = `
  with reserved as (
    update events set held = held + $2
    where id = $1 and cancelled_at is null and sold + held + $2 <= capacity
    returning id as event_id
  )
  insert into orders (event_id, state, id, user_id, quantity, amount_cents, currency, payment_intent_id,
    hold_expires_at, idempotency_key, created_at, next_poll_at)
  select event_id, 'pending', requested.*, "createdAt"
  from reserved, json_to_recordset($3) as requested (id uuid, "userId" uuid, quantity int, "amountCents" int,
    currency text, "paymentIntentId" text, "holdExpiresAt" timestamptz, "idempotencyKey" uuid, "createdAt" timestamptz)`;

/** Inserts all of `pendingOrders` and holds their seats, or returns false and changes nothing. */
async function insertHolds(
  executor: Executor,
  eventId: string,
  pendingOrders: PendingOrder[],
): Promise<boolean> {
  try {
    const { rowCount } = await executor.$client.query({
      name: "reserve_seats",
      text: RESERVE_SEATS_SQL,
      values: [
        eventId,
        countSeats(pendingOrders),
        JSON.stringify(pendingOrders),
      ],
    });
    return rowCount === pendingOrders.length;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION)
      return false;
    throw error;
  }
}

/**
 * Inserts an order and holds its seats. Returns false, with no change, when the counters leave no room
 * or the buyer has another order that is pending or has the same `idempotencyKey`.
 * Simultaneous orders for one event share a commit, because its row stays locked until each commit is flushed.
 */
export const reserveSeats = defineBatchedQuery<PendingOrder, boolean>(
  async (executor, batch) => {
    const eventInserts: Record<string, Promise<boolean>> = {};
    return batch.map(async (order) => {
      const { eventId } = order;
      const eventOrders = batch.filter((other) => other.eventId === eventId);
      eventInserts[eventId] ??= insertHolds(executor, eventId, eventOrders);
      if (await eventInserts[eventId]) return true;
      return eventOrders.length > 1 && insertHolds(executor, eventId, [order]);
    });
  },
);
