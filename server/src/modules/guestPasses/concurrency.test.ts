import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import {
  createTestGuestPass,
  createTestMember,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { runInTransaction } from "../../db/database.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";
import { updateUserRow } from "../users/repository.ts";

const INVITE = { guestName: "Noor Haddad", visitDate: "2027-03-10" };

/** Keeps `applyChange` uncommitted until the request of `sendRequest` waits for a lock, and returns the response. */
async function sendDuringTransaction({ database }, applyChange, sendRequest) {
  let response;
  await runInTransaction(database, async (transaction) => {
    await applyChange(transaction);
    response = sendRequest();
    await expect
      .poll(
        async () =>
          (
            await database.$client.query(
              "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
            )
          ).rowCount,
        { timeout: 10_000 },
      )
      .toBe(1);
  });
  return response;
}

test("20 concurrent invites with a limit of 2 create 2 passes", async ({
  server,
}) => {
  const host = await createTestMember(server);

  const responses = await runConcurrently(20, () =>
    server.sendRequest(host, "POST /guest-passes", INVITE),
  );

  expect(
    countOccurrences(responses.map(({ statusCode }) => statusCode)),
  ).toEqual({ 200: 2, 409: 18 });
  expect(await server.database.$count(guestPasses)).toBe(2);
});

test("20 concurrent invites with one idempotency key return one pass", async ({
  server,
}) => {
  const host = await createTestMember(server);
  const headers = { "idempotency-key": randomUUID() };

  const responses = await runConcurrently(20, () =>
    server.sendRequest(host, "POST /guest-passes", INVITE, { headers }),
  );

  const passes = await server.database.select().from(guestPasses);
  expect(passes).toHaveLength(1);
  expect(countOccurrences(responses.map(({ body }) => body.id))).toEqual({
    [passes[0].id]: 20,
  });
});

test("an invite that arrives during a suspension is refused", async ({
  server,
}) => {
  const host = await createTestMember(server);

  const response = await sendDuringTransaction(
    server,
    (transaction) =>
      updateUserRow(transaction, host.id, { status: "suspended" }),
    () => server.sendRequest(host, "POST /guest-passes", INVITE),
  );

  expect(response).toMatchObject({
    statusCode: 403,
    body: { code: "membership_inactive" },
  });
});

test("a revocation that arrives during a check-in does not overwrite it", async ({
  server,
}) => {
  const host = await createTestMember(server);
  const pass = await createTestGuestPass(server, { hostId: host.id });

  const response = await sendDuringTransaction(
    server,
    (transaction) =>
      transaction
        .update(guestPasses)
        .set({ state: "checked_in" })
        .where(eq(guestPasses.id, pass.id)),
    () => server.sendRequest(host, `DELETE /guest-passes/${pass.id}`),
  );

  expect(response).toMatchObject({
    statusCode: 409,
    body: { code: "pass_checked_in" },
  });
  expect(await server.database.select().from(guestPasses)).toMatchObject([
    { state: "checked_in" },
  ]);
});
