import type { Pool } from "pg";
import { expect } from "vitest";

const VIOLATION_QUERIES = {
  "seat counters agree with the orders and stay within capacity": `
    select events.id from events left join orders on orders.event_id = events.id
    group by events.id
    having sold <> coalesce(sum(quantity) filter (where state = 'paid'), 0)
      or held <> coalesce(sum(quantity) filter (where state = 'pending'), 0)
      or sold + held > capacity`,
  "a paid order has exactly its quantity of tickets, and no other order has a live one": `
    select orders.id from orders left join tickets on tickets.order_id = orders.id and tickets.state <> 'refunded'
    group by orders.id
    having count(tickets.id) <> case when orders.state = 'paid' then quantity else 0 end`,
  "no ticket or guest pass is admitted twice": `
    select subject_id from scan_logs where result = 'ok' and kind <> 'member' group by subject_id having count(*) > 1`,
};

/** `extraQueries` maps further invariants to queries that select their violations. */
export async function expectTicketingInvariants(
  pool: Pool,
  extraQueries: Record<string, string> = {},
) {
  const queries = { ...VIOLATION_QUERIES, ...extraQueries };
  for (const [invariant, query] of Object.entries(queries)) {
    expect((await pool.query(query)).rows, invariant).toEqual([]);
  }
}

/** Asserts that the processor keeps exactly the amount of each paid order, and nothing else. */
export async function expectChargesMatchOrders(
  pool: Pool,
  payments: {
    id: string;
    status: string;
    amountCents: number;
    refundedCents: number;
  }[],
) {
  const { rows } = await pool.query(
    "select payment_intent_id, amount_cents from orders where state = 'paid' and amount_cents > 0",
  );
  const keptAmounts = payments
    .filter(
      ({ status, amountCents, refundedCents }) =>
        status === "succeeded" && refundedCents !== amountCents,
    )
    .map(({ id, amountCents, refundedCents }) => [
      id,
      amountCents - refundedCents,
    ]);
  expect(Object.fromEntries(keptAmounts)).toEqual(
    Object.fromEntries(rows.map(Object.values)),
  );
}
