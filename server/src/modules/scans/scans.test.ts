import { MINUTE_MS } from "@hotcue/core/time/units";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { Client } from "pg";
import { expect } from "vitest";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import { createTestStaff } from "../../../../test/support/factories.ts";
import {
  createScanScenario,
  generateCodeText,
  sendScan,
} from "../../../../test/support/scanning.ts";
import { test } from "../../../../test/support/serverTest.ts";
import {
  DEFAULT_TEST_TIME,
  toInstant,
} from "../../../../test/support/venueTime.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { scanLogs } from "../../db/schema/scanLogs.ts";
import { tickets } from "../../db/schema/ticketing.ts";
import { users } from "../../db/schema/users.ts";
import { listScanLogs } from "./logRepository.ts";

const EARLY = {
  event: { startsAt: toInstant("2027-03-19 22:00") },
  pass: { visitDate: "2027-03-19" },
};

/** Keeps `statement` uncommitted until `blockedCount` of the requests wait for its row locks, so that they always race. */
async function runBehindRowLock(
  databaseUrl,
  statement,
  blockedCount,
  sendRequests,
) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(`begin; ${statement}`);
    const responses = sendRequests();
    await expect
      .poll(
        async () => {
          const [, activity] =
            await client.query(`select pg_stat_clear_snapshot();
            select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
          return activity.rowCount;
        },
        { timeout: 10_000 },
      )
      .toBeGreaterThanOrEqual(blockedCount);
    await client.query("commit");
    return await responses;
  } finally {
    await client.end();
  }
}

const RACE_CASES = [
  ["ticket", "select from tickets for update"],
  ["pass", "select from guest_passes for update"],
];

test.for(RACE_CASES)(
  "20 parallel scans of one %s admit it once",
  async ([subjectKey, statement], { server, databaseUrl }) => {
    const { staff, [subjectKey]: subject } = await createScanScenario(server);

    const responses = await runBehindRowLock(databaseUrl, statement, 2, () =>
      runConcurrently(20, () => sendScan(server, staff, subject, randomUUID())),
    );

    expect(
      countOccurrences(
        responses.map(({ result, firstUsedAt }) => `${result} ${firstUsedAt}`),
      ),
    ).toEqual({
      "ok null": 1,
      [`already_used ${toInstant(DEFAULT_TEST_TIME)}`]: 19,
    });
    expect(await server.database.$count(scanLogs)).toBe(20);
  },
);

test.for(RACE_CASES)(
  "parallel scans of one %s with one idempotency key share one result",
  async ([subjectKey, statement], { server, databaseUrl }) => {
    const { staff, [subjectKey]: subject } = await createScanScenario(server);
    const idempotencyKey = randomUUID();

    const responses = await runBehindRowLock(databaseUrl, statement, 2, () =>
      runConcurrently(5, () =>
        sendScan(server, staff, subject, idempotencyKey),
      ),
    );

    const logs = await server.database.select().from(scanLogs);
    expect(logs).toHaveLength(1);
    for (const response of responses)
      expect(response).toMatchObject({ id: logs[0].id, result: "ok" });
  },
);

test.for([
  ["refund", "update tickets set state = 'refunded'", "not_allowed"],
  ["transfer", "update tickets set secret = repeat('0', 64)", "invalid"],
])(
  "a %s that commits between the read and the write refuses the ticket",
  async ([, statement, result], { server, databaseUrl }) => {
    const { staff, ticket } = await createScanScenario(server);

    const response = await runBehindRowLock(databaseUrl, statement, 1, () =>
      sendScan(server, staff, ticket),
    );

    expect(response.result).toBe(result);
    expect(await server.database.select().from(tickets)).toMatchObject([
      { usedAt: null },
    ]);
    expect(await server.database.select().from(scanLogs)).toMatchObject([
      { result },
    ]);
  },
);

test("an idempotency key that is reused for another subject is refused and uses nothing", async ({
  server,
}) => {
  const { staff, member, pass, ticket } = await createScanScenario(server);
  const idempotencyKey = randomUUID();
  await sendScan(server, staff, member, idempotencyKey);

  for (const subject of [pass, ticket, staff, "not a code"]) {
    expect(
      await sendScan(server, staff, subject, idempotencyKey),
    ).toMatchObject({ code: "idempotency_key_reused" });
  }

  const otherStaff = await createTestStaff(server);
  expect(
    await sendScan(server, otherStaff, ticket, idempotencyKey),
  ).toMatchObject({ result: "ok" });
  expect(await sendScan(server, staff, pass)).toMatchObject({ result: "ok" });
});

test("a refusal changes neither the ticket nor the pass", async ({
  server,
}) => {
  const { staff, pass, ticket } = await createScanScenario(server, EARLY);

  await sendScan(server, staff, ticket);
  await sendScan(server, staff, pass);

  expect(await server.database.select().from(tickets)).toEqual([ticket]);
  expect(await server.database.select().from(guestPasses)).toEqual([pass]);
});

test("a checked-in pass records the time and the staff member", async ({
  server,
}) => {
  const { staff, pass } = await createScanScenario(server);

  await sendScan(server, staff, pass);

  expect(await server.database.select().from(guestPasses)).toMatchObject([
    {
      state: "checked_in",
      checkedInAt: toInstant(DEFAULT_TEST_TIME),
      checkedInBy: staff.id,
    },
  ]);
});

test("the host is notified once, whatever is repeated", async ({ server }) => {
  const { staff, pass } = await createScanScenario(server, {
    member: { pushToken: "host-token" },
  });
  const idempotencyKey = randomUUID();

  for (const key of [idempotencyKey, idempotencyKey, undefined])
    await sendScan(server, staff, pass, key);
  await server.drainJobs();

  expect(server.pushSender.messages).toMatchObject([{ token: "host-token" }]);
});

test("an override needs the caller's own recent scan and an unchanged owner", async ({
  server,
}) => {
  const { staff, member, ticket } = await createScanScenario(server, EARLY);
  const route = `POST /scan/${(await sendScan(server, staff, ticket)).id}/override`;

  expect(
    await server.sendRequest(await createTestStaff(server), route),
  ).toMatchObject({ statusCode: 404 });
  await server.sendRequest(member, `POST /tickets/${ticket.id}/transfer`, {
    email: "friend@example.org",
  });
  expect(await server.sendRequest(staff, route)).toMatchObject({
    body: { result: "invalid" },
  });
  server.clock.advanceTime(11 * MINUTE_MS);
  expect(await server.sendRequest(staff, route)).toMatchObject({
    body: { code: "override_expired" },
  });
  expect(await server.database.select().from(tickets)).toMatchObject([
    { state: "valid" },
  ]);
});

test("logs store no code or name, and a deleted account's codes are invalid", async ({
  server,
}) => {
  const { staff, member, pass, ticket } = await createScanScenario(server);
  const codes = await Promise.all(
    [member, pass, ticket].map((row) => generateCodeText(server, row)),
  );
  for (const code of codes) await sendScan(server, staff, code);

  const storedText = JSON.stringify([
    await server.database.select().from(scanLogs),
    server.logLines,
  ]);
  for (const text of [
    "Maya",
    "Noor",
    ...codes.map((code) => code.split(":").at(-1)),
  ]) {
    expect(storedText).not.toContain(text);
  }

  await server.database
    .update(users)
    .set({
      email: null,
      displayName: "",
      deletedAt: toInstant(DEFAULT_TEST_TIME),
    })
    .where(eq(users.id, member.id));
  for (const subject of [member, ticket]) {
    expect(await sendScan(server, staff, subject)).toMatchObject({
      result: "invalid",
    });
  }
});

test("arbitrary text is answered as invalid", async ({ server }) => {
  const staff = await createTestStaff(server);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom("", "member:", "guest:", "ticket:"),
      fc.string({ unit: "binary" }),
      async (prefix, text) => {
        expect(await sendScan(server, staff, prefix + text)).toMatchObject({
          result: "invalid",
        });
      },
    ),
    { numRuns: 40 },
  );
});

test("listScanLogs filters and pages", async ({ server }) => {
  const { staff, member, pass, ticket } = await createScanScenario(server);
  const logIds = [];
  for (const subject of [member, pass, ticket, ticket, "not a code"]) {
    logIds.push((await sendScan(server, staff, subject)).id);
    server.clock.advanceTime(MINUTE_MS);
  }

  for (const [query, expectedIndexes] of [
    [{ userId: member.id }, [3, 2, 1, 0]],
    [{ staffId: member.id }, []],
    [{ kind: "ticket", result: "ok" }, [2]],
    [{ result: "refused" }, [4, 3]],
    [{ method: "manual" }, []],
    [
      {
        from: toInstant("2027-03-10 12:01"),
        to: toInstant("2027-03-10 12:03"),
      },
      [2, 1],
    ],
    [{ cursor: logIds[3], limit: 2 }, [2, 1]],
  ]) {
    const { items } = await listScanLogs(server.database, {
      limit: 10,
      ...query,
    });
    expect(items.map(({ id }) => logIds.indexOf(id))).toEqual(expectedIndexes);
  }
});
