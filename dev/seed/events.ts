import { randomUUID } from "node:crypto";
import { REFUND_MESSAGES } from "@hotcue/core/rules/paymentOutcome";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { events, orders, tickets } from "@hotcue/server/db/schema/ticketing";
import { generateSecret } from "@hotcue/server/secrets";
import { EVENT_SAMPLES, type EventSample } from "./eventSamples.ts";
import { getSeedInstant, type SeedContext } from "./seedContext.ts";
import type { SeededVenue } from "./venue.ts";

const SALES_PERIOD_MS = 10 * DAY_MS;
const ORDER_QUANTITIES = [2, 1, 2, 4, 1, 3, 1];
/** One ticket in this many is not scanned at a past event. */
const NO_SHOW_INTERVAL = 9;

type Purchase = { userId: string; quantity: number; isRefunded?: boolean };
type OrderValues = typeof orders.$inferInsert & { id: string };
type EventTimes = { id: string; startsAt: string; endsAt: string };

/** Returns purchases whose unrefunded quantities total `sample.sold`. */
function listPurchases(
  sample: EventSample,
  { users }: SeededVenue,
): Purchase[] {
  const buyers = [...users.residents, ...users.students, ...users.weekenders];
  const { memberTicketCount = 0 } = sample;
  const purchases: Purchase[] = [];
  let remainingCount = sample.sold - memberTicketCount;
  for (let index = 0; remainingCount > 0; index += 1) {
    const buyer = buyers[(index + sample.sold) % buyers.length] ?? users.staff;
    const quantity = Math.min(
      remainingCount,
      ORDER_QUANTITIES[index % ORDER_QUANTITIES.length] ?? 1,
    );
    const isRefunded = index === 4 && sample.priceCents > 0;
    purchases.push({ userId: buyer.id, quantity, isRefunded });
    if (!isRefunded) remainingCount -= quantity;
  }
  if (memberTicketCount > 0)
    purchases.push({ userId: users.member.id, quantity: memberTicketCount });
  return purchases;
}

function buildOrders(
  context: SeedContext,
  event: EventTimes & EventSample,
  purchases: Purchase[],
): OrderValues[] {
  const salesEndMs = Math.min(
    context.now.getTime(),
    Date.parse(event.startsAt),
  );
  return purchases.map(({ userId, quantity, isRefunded }, index) => {
    // Squaring concentrates the orders at the end of the sales period.
    const ageMs = SALES_PERIOD_MS * (1 - index / purchases.length) ** 2;
    const createdAt = shiftInstant(salesEndMs, -ageMs);
    const isComplimentary = index === 2;
    const amountCents = isComplimentary ? 0 : quantity * event.priceCents;
    return {
      id: randomUUID(),
      eventId: event.id,
      userId,
      quantity,
      amountCents,
      currency: context.currency,
      paymentIntentId: amountCents > 0 ? randomUUID() : null,
      isComplimentary,
      createdAt,
      paidAt: createdAt,
      state: isRefunded ? "refunded" : "paid",
      ...(isRefunded && {
        refundId: randomUUID(),
        refundState: "succeeded",
        failureMessage: REFUND_MESSAGES.venue,
      }),
    };
  });
}

function buildTickets(
  { now }: SeedContext,
  { users }: SeededVenue,
  event: EventTimes,
  orderRows: OrderValues[],
): (typeof tickets.$inferInsert)[] {
  function isScanned(ownerId: string, ticketIndex: number): boolean {
    const isTestLogin = ownerId === users.member.id;
    if (event.endsAt <= now.toISOString())
      return isTestLogin || ticketIndex % NO_SHOW_INTERVAL > 0;
    return (
      event.startsAt <= now.toISOString() &&
      !isTestLogin &&
      ticketIndex % 2 === 0
    );
  }
  return orderRows
    .flatMap((order) => Array.from({ length: order.quantity }, () => order))
    .map(({ id: orderId, userId: ownerId, state }, index) => {
      const ticket = {
        orderId,
        ownerId,
        eventId: event.id,
        secret: generateSecret(),
      };
      if (state === "refunded") return { ...ticket, state };
      if (!isScanned(ownerId, index)) return ticket;
      // Within the first hour, which has already passed for the running event.
      const usedAt = shiftInstant(
        event.startsAt,
        ((index * 7) % 60) * MINUTE_MS,
      );
      return { ...ticket, state: "used", usedAt };
    });
}

export async function seedEvents(
  context: SeedContext,
  venue: SeededVenue,
): Promise<void> {
  const { transaction, now } = context;
  for (const sample of EVENT_SAMPLES) {
    const startsAt =
      sample.start === "running"
        ? shiftInstant(now, -HOUR_MS - (now.getTime() % HOUR_MS))
        : getSeedInstant(context, sample.start.dayOffset, sample.start.time);
    const event = {
      ...sample,
      id: randomUUID(),
      startsAt,
      endsAt: shiftInstant(startsAt, sample.durationHours * HOUR_MS),
    };
    const orderRows = buildOrders(context, event, listPurchases(sample, venue));
    await transaction.insert(events).values(event);
    await transaction.insert(orders).values(orderRows);
    await transaction
      .insert(tickets)
      .values(buildTickets(context, venue, event, orderRows));
  }
}
