import { events } from "@hotcue/server/db/schema/ticketing";
import { expect } from "vitest";
import { test } from "../../test/support/serverTest.ts";
import { expectTicketingInvariants } from "../../test/support/ticketingInvariants.ts";
import { EVENT_SAMPLES } from "./eventSamples.ts";
import { seedEmptyDatabase } from "./seedDatabase.ts";

test("the seeded seat counters, orders and tickets agree", async ({
  server,
}) => {
  await seedEmptyDatabase(server.context);

  expect(await server.database.$count(events)).toBe(EVENT_SAMPLES.length);
  await expectTicketingInvariants(server.database.$client);
});
