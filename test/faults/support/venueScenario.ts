import { sendReceiptJob } from "@hotcue/server/modules/orders/mailJobs";
import { randomUUID } from "node:crypto";
import {
  insertBooking,
  requestClosure,
} from "../../support/bookingRequests.ts";
import {
  createTestAdmin,
  createTestEvent,
  createTestGuestPass,
  createTestMember,
  createTestStaff,
  createTestStudio,
  createTestTicket,
  createTestTier,
} from "../../support/factories.ts";
import { createFailedJob } from "../../support/failedJobs.ts";
import { sendScan } from "../../support/scanning.ts";
import { createTestSlot } from "../../support/scheduleFactories.ts";
import type { TestServer } from "../../support/testServer.ts";
import { buyTickets, placeOrder } from "../../support/ticketing.ts";
import { toInstant } from "../../support/venueTime.ts";

/** Creates a member with a booking, a guest pass, two paid tickets and a pending order, and the people around them. */
export async function createVenueScenario(server: TestServer) {
  const idempotencyKey = randomUUID();
  const studio = await createTestStudio(server);
  const tier = await createTestTier(server, {
    name: `Tier ${studio.id}`,
    doorIds: [studio.doorId],
  });
  const member = await createTestMember(server, {
    tierId: tier.id,
    displayName: "Zoë Lindqvist",
    pushToken: randomUUID(),
  });
  const event = await createTestEvent(server);
  const paidOrder = await buyTickets(server, member, event, 2);
  const headers = { "idempotency-key": idempotencyKey };
  return {
    studio,
    tier,
    member,
    event,
    paidOrder,
    idempotencyKey,
    admin: await createTestAdmin(server),
    staff: await createTestStaff(server),
    otherMember: await createTestMember(server, { tierId: tier.id }),
    pendingOrder: (await placeOrder(server, member, event, 1, { headers }))
      .body,
    tickets: (await server.sendRequest(member, "GET /tickets")).body.items,
    booking: await insertBooking(server, member, studio, "2027-03-11 18:00", {
      idempotencyKey,
    }),
    pass: await createTestGuestPass(server, {
      hostId: member.id,
      idempotencyKey,
    }),
  };
}

/** Adds the records that only staff routes use, and returns the real ids for each noun in a path or field name. */
export async function createRecordIds(server: TestServer, scenario) {
  const { admin, staff, member, studio, paidOrder } = scenario;
  const slot = await createTestSlot(server, {
    graphicData: Buffer.from("JPEG"),
  });
  const closure = await requestClosure(
    server,
    admin,
    studio,
    "2027-03-20 10:00",
    "2027-03-20 12:00",
  );
  const laterEvent = await createTestEvent(server, {
    startsAt: toInstant("2027-03-19 22:00"),
    priceCents: 0,
  });
  const earlyTicket = await createTestTicket(server, {
    eventId: laterEvent.id,
    ownerId: member.id,
  });
  return {
    booking: [scenario.booking.id],
    closure: [closure.body.id],
    door: [studio.doorId],
    event: [scenario.event.id, laterEvent.id],
    image: [slot.graphicId],
    job: [
      await createFailedJob(server.context, sendReceiptJob, {
        orderId: paidOrder.id,
      }),
    ],
    order: [paidOrder.id, scenario.pendingOrder.id],
    owner: [member.id],
    pass: [scenario.pass.id],
    scan: [(await sendScan(server, staff, earlyTicket)).id],
    slot: [slot.id],
    studio: [studio.id],
    subject: [member.id, scenario.pass.id, scenario.tickets[0].id],
    ticket: scenario.tickets.map(({ id }) => id),
    tier: [scenario.tier.id],
    user: [member.id],
  };
}
