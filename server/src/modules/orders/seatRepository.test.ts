import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  createTestEvent,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { expectTicketingInvariants } from "../../../../test/support/ticketingInvariants.ts";
import { reserveSeats } from "./seatRepository.ts";

test("a refused order does not affect the others in its batch", async ({
  server,
}) => {
  const buyer = await createTestUser(server);
  const otherBuyer = await createTestUser(server);
  const smallEvent = await createTestEvent(server, { capacity: 3 });
  const event = await createTestEvent(server);
  const now = server.clock.getCurrentTime().toISOString();
  const holdSeats = (user, { id: eventId }, quantity) =>
    reserveSeats(server.database, {
      id: randomUUID(),
      paymentIntentId: randomUUID(),
      userId: user.id,
      eventId,
      quantity,
      amountCents: 1500,
      currency: "USD",
      holdExpiresAt: now,
      idempotencyKey: null,
      createdAt: now,
    });
  await holdSeats(buyer, event, 1);

  const results = await Promise.all([
    holdSeats(buyer, smallEvent, 4),
    holdSeats(otherBuyer, event, 2),
    holdSeats(otherBuyer, smallEvent, 3),
    holdSeats(buyer, event, 1),
  ]);

  expect(results).toEqual([false, true, true, false]);
  await expectTicketingInvariants(server.database.$client);
});
