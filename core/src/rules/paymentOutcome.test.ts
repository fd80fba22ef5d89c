import fc from "fast-check";
import { expect, test } from "vitest";
import { ORDER_STATES } from "../model.ts";
import { decidePaymentOutcome } from "./paymentOutcome.ts";

const NOW = new Date("2027-03-10T17:00:00.000Z");
const [PAST, FUTURE] = ["2027-03-10T16:59:00.000Z", "2027-03-10T17:01:00.000Z"];

const inputArbitrary = fc.record({
  order: fc.record({
    state: fc.constantFrom(...ORDER_STATES),
    holdExpiresAt: fc.constantFrom(PAST, FUTURE),
    quantity: fc.constant(2),
    amountCents: fc.constant(3000),
    currency: fc.constant("USD"),
    isReplaced: fc.boolean(),
    refundState: fc.constant(null),
  }),
  payment: fc.record({
    status: fc.constantFrom("pending", "succeeded", "succeeded", "failed"),
    amountCents: fc.constantFrom(3000, 3000, 1500),
    currency: fc.constant("USD"),
    refundedCents: fc.constantFrom(0, 0, 1000, 3000),
    failureMessage: fc.constant(null),
  }),
  event: fc.record({
    endsAt: fc.constantFrom(PAST, FUTURE, FUTURE),
    cancelledAt: fc.constantFrom(null, null, PAST),
    seatsLeft: fc.nat(3),
  }),
  isBuyerBlocked: fc.boolean(),
});

const SAMPLES = fc
  .sample(inputArbitrary, 5000)
  .map((input) => ({ ...input, ...decidePaymentOutcome(input, NOW) }));

function listActions(samples) {
  return [...new Set(samples.map(({ action }) => action))].sort();
}

test("money for an unpaid order is never kept without tickets", () => {
  const samples = SAMPLES.filter(
    ({ order, payment }) =>
      payment.status === "succeeded" &&
      ["pending", "failed"].includes(order.state),
  );
  expect(listActions(samples)).toEqual([
    "issue_tickets",
    "record_refund",
    "refund",
  ]);
});

test("tickets need the full amount and a hold or free seats", () => {
  const samples = SAMPLES.filter(({ action }) => action === "issue_tickets");
  expect(samples.length).toBeGreaterThan(20);
  for (const { order, payment, event } of samples) {
    expect(payment).toMatchObject({
      status: "succeeded",
      amountCents: order.amountCents,
    });
    expect(
      (order.state === "pending" && order.holdExpiresAt === FUTURE) ||
        event.seatsLeft >= order.quantity,
    ).toBe(true);
  }
});

test("only a refund at the processor changes a paid or refunded order", () => {
  expect(
    listActions(
      SAMPLES.filter(({ order }) => ["paid", "refunded"].includes(order.state)),
    ),
  ).toEqual(["none", "record_refund"]);
});
