import { DAY_MS, HOUR_MS } from "@hotcue/core/time/units";
import { getCalendarDate } from "@hotcue/core/time/venueTime";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestStudio } from "../support/factories.ts";
import { createScanScenario, generateCodeText } from "../support/scanning.ts";
import { runMaintenanceQuery } from "../support/testDatabase.ts";
import { TIME_ZONE } from "../support/venueTime.ts";
import {
  confirmPayment,
  createPendingOrder,
  interruptWrite,
  JOB_TIMEOUT_MS,
  listSubjects,
  listTicketStates,
  pollWithoutBackoff,
  test,
} from "./support/processTest.ts";

function getDatabaseName({ databaseUrl }) {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Terminates the child process's connections, and waits until they have ended. */
function terminateConnections(server) {
  return runMaintenanceQuery(`
    select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = '${getDatabaseName(server)}' and application_name = 'hotcue'`);
}

function setConnectionsAllowed(server, isAllowed: boolean) {
  return runMaintenanceQuery(
    `alter database ${getDatabaseName(server)} allow_connections ${isAllowed}`,
  );
}

test("a request that loses its connection fails with no effect, and its repetition takes effect once", async ({
  server,
}) => {
  const { staff, member, event, ticket } = await createScanScenario(server);
  const studio = await createTestStudio(server);
  const startsAt = new Date(
    Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + DAY_MS,
  ).toISOString();
  const requests = {
    scan_logs: [
      staff,
      "POST /scan",
      { code: await generateCodeText(server, ticket) },
    ],
    orders: [member, "POST /orders", { eventId: event.id, quantity: 2 }],
    bookings: [
      member,
      "POST /bookings",
      { studioId: studio.id, startsAt, durationMinutes: 60 },
    ],
    guest_passes: [
      member,
      "POST /guest-passes",
      { guestName: "Li Wei", visitDate: getCalendarDate(startsAt, TIME_ZONE) },
    ],
  };

  for (const [tableName, [caller, route, payload]] of Object.entries(
    requests,
  )) {
    const headers = { "idempotency-key": randomUUID() };
    const sendRequest = () =>
      server.sendRequest(caller, route, payload, { headers });
    const countRows = () =>
      server.database.$count(sql`${sql.identifier(tableName)}`);
    const initialRowCount = await countRows();

    const response = await interruptWrite(server, tableName, sendRequest, () =>
      terminateConnections(server),
    );

    expect(response, route).toMatchObject({
      statusCode: 500,
      body: { code: "internal_error" },
    });
    expect(await countRows(), route).toBe(initialRowCount);
    expect((await sendRequest()).statusCode, route).toBe(200);
    expect((await sendRequest()).statusCode, route).toBe(200);
    expect(await countRows(), route).toBe(initialRowCount + 1);
  }
  expect(await listTicketStates(server, member)).toEqual(["used"]);
});

test(
  "the process outlives a database outage that starts inside a webhook, and its workers resume",
  { timeout: JOB_TIMEOUT_MS },
  async ({ server }) => {
    const { buyer, order } = await createPendingOrder(server);
    await interruptWrite(
      server,
      "tickets",
      () => confirmPayment(server, order),
      async () => {
        await setConnectionsAllowed(server, false);
        await terminateConnections(server);
      },
    );

    expect((await server.sendRequest(null, "GET /health")).statusCode).toBe(
      503,
    );
    // pg-boss's timers must also meet the outage.
    await expect
      .poll(() => server.logLines.join(), { timeout: JOB_TIMEOUT_MS })
      .toContain("job queue error");
    await setConnectionsAllowed(server, true);

    expect((await server.sendRequest(null, "GET /health")).statusCode).toBe(
      200,
    );
    expect(
      (await server.sendRequest(buyer, `GET /orders/${order.id}`)).body.state,
    ).toBe("paid");
    await pollWithoutBackoff(server, () => listSubjects(server, buyer)).toEqual(
      ["Your receipt and tickets for Open Decks Night"],
    );
  },
);

test("a door that opens as the database fails is reported as unlocked, and the attempt is logged", async ({
  server,
}) => {
  const { member, frontDoor } = await createDoorScenario(server);
  server.lockServer.interceptRequest("POST /api/services", async () => {
    await setConnectionsAllowed(server, false);
    await terminateConnections(server);
  });

  const { body } = await server.sendRequest(
    member,
    `POST /doors/${frontDoor.id}/unlock`,
  );
  await setConnectionsAllowed(server, true);

  expect(body).toEqual({ result: "ok", reason: "Front door unlocked" });
  expect(server.lockServer.commands).toHaveLength(1);
  expect(await server.database.$count(sql`unlock_logs`)).toBe(1);
});
