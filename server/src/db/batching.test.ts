import { expect, vi } from "vitest";
import { runConcurrently } from "../../../test/support/concurrency.ts";
import { createTestUser } from "../../../test/support/factories.ts";
import { test } from "../../../test/support/serverTest.ts";
import { defineBatchedQuery } from "./batching.ts";

test("simultaneous calls on one executor share a batch, and no result is cached", async () => {
  const runBatch = vi.fn(async (_executor, inputs) =>
    inputs.map((input) => input * 2),
  );
  const doubleNumber = defineBatchedQuery(runBatch);
  const pool = { name: "pool" };
  const transaction = { name: "transaction" };

  expect(
    await Promise.all([
      doubleNumber(pool, 1),
      doubleNumber(transaction, 2),
      doubleNumber(pool, 3),
    ]),
  ).toEqual([2, 4, 6]);
  await doubleNumber(pool, 1);
  expect(runBatch.mock.calls).toEqual([
    [pool, [1, 3]],
    [transaction, [2]],
    [pool, [1]],
  ]);
});

test("simultaneous requests each get the user of their own token", async ({
  server,
}) => {
  const users = await runConcurrently(5, () => createTestUser(server));
  const callers = [
    ...users,
    { token: 'unknown","token' },
    ...users.toReversed(),
  ];

  const responses = await Promise.all(
    callers.map((caller) => server.sendRequest(caller, "GET /me")),
  );

  expect(responses.map(({ body }) => body.user?.id ?? body.code)).toEqual(
    callers.map(({ id }) => id ?? "unauthenticated"),
  );
});
