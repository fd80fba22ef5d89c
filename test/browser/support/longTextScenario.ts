import { studioClosures } from "@hotcue/server/db/schema/bookings";
import {
  createTestAdmin,
  createTestBooking,
  createTestDoor,
  createTestEvent,
  createTestGuestPass,
  createTestStudio,
  createTestTicket,
  createTestTier,
  insertTestRow,
} from "../../support/factories.ts";
import { createTestSlot } from "../../support/scheduleFactories.ts";
import { toInstant } from "../../support/venueTime.ts";
import type { BrowserServer } from "./browserServer.ts";

/** The maximum length of a name, with no line break opportunity. */
export const LONG_NAME = "Wolfeschlegelsteinhausenberger".repeat(2);

/** Creates a record of every kind, with `LONG_NAME` in each text field. All of them belong to `admin`. */
export async function createLongTextScenario(server: BrowserServer) {
  const name = LONG_NAME;
  const sentence = `${name} ${name.slice(1)}`;
  const { id: doorId } = await createTestDoor(server, {
    name,
    disabledReason: sentence,
  });
  const tier = await createTestTier(server, {
    name,
    privileges: [sentence],
    doorIds: [doorId],
    requiresBookingForDoorIds: [doorId],
  });
  const admin = await createTestAdmin(server, {
    displayName: name,
    email: `${name.toLowerCase()}@example.org`,
    status: "active",
    tierId: tier.id,
    expiresAt: "2027-03-20",
  });
  const { id: studioId } = await createTestStudio(server, { name, doorId });
  await createTestBooking(server, {
    userId: admin.id,
    studioId,
    startsAt: toInstant("2027-03-10 12:00"),
  });
  await insertTestRow(server, studioClosures, {
    studioId,
    startsAt: toInstant("2027-03-10 20:00"),
    endsAt: toInstant("2027-03-12 08:00"),
    reason: sentence,
  });
  await createTestSlot(server, { performerName: name, room: name });
  const event = await createTestEvent(server, { title: sentence });
  await createTestTicket(server, { eventId: event.id, ownerId: admin.id });
  const { code } = await createTestGuestPass(server, {
    hostId: admin.id,
    guestName: name,
  });
  await server.sendRequest(admin, "POST /scan", { code: `guest:${code}` });
  await server.sendRequest(admin, `POST /doors/${doorId}/unlock`);
  await server.sendRequest(admin, `PATCH /admin/events/${event.id}`, {
    capacity: 1_000_000,
  });
  return { admin, event };
}
