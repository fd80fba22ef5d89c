import { createTestBooking } from "./factories.ts";
import type { TestServer } from "./testServer.ts";
import { toInstant } from "./venueTime.ts";

type Identified = { id: string };

/** Sends POST /bookings. `start` is venue wall-clock text, such as "2027-03-10 18:00". */
export function requestBooking(
  server: Pick<TestServer, "sendRequest">,
  member: { token: string },
  studio: Identified,
  start: string,
  { durationMinutes = 60, idempotencyKey = "" } = {},
) {
  return server.sendRequest(
    member,
    "POST /bookings",
    { studioId: studio.id, startsAt: toInstant(start), durationMinutes },
    { headers: idempotencyKey ? { "idempotency-key": idempotencyKey } : {} },
  );
}

export function requestClosure(
  server: Pick<TestServer, "sendRequest">,
  admin: { token: string },
  studio: Identified,
  start: string,
  end: string,
) {
  return server.sendRequest(admin, "POST /admin/studio-closures", {
    studioId: studio.id,
    startsAt: toInstant(start),
    endsAt: toInstant(end),
    reason: "Water leak",
  });
}

/** Inserts a booking of one hour from the venue wall-clock text `start`, applying no rule. */
export function insertBooking(
  server: Parameters<typeof createTestBooking>[0],
  member: Identified,
  studio: Identified,
  start: string,
  overrides: Partial<Parameters<typeof createTestBooking>[1]> = {},
) {
  return createTestBooking(server, {
    userId: member.id,
    studioId: studio.id,
    startsAt: toInstant(start),
    ...overrides,
  });
}
