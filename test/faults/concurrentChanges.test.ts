import fc from "fast-check";
import { expect, onTestFinished } from "vitest";
import { runUntilBlocked } from "../support/lockBarrier.ts";
import { test } from "../support/serverTest.ts";
import { createTestServer } from "../support/testServer.ts";
import { expectConsistentRecords, OPERATIONS } from "./support/operations.ts";
import { installStatementHook } from "./support/statementHook.ts";
import { createVenueScenario } from "./support/venueScenario.ts";

const OPERATION_NAMES = Object.keys(OPERATIONS);
const TEST_OPTIONS = { timeout: 180_000 };

/** Creates a second server on the same database, whose transactions can be paused. */
async function createPausableServer({ context, paymentGateway }) {
  const server = await createTestServer(context.config.databaseUrl, {
    paymentGateway,
  });
  onTestFinished(server.stopServer);
  return {
    ...server,
    paymentGateway,
    hook: installStatementHook(server.database.$client),
  };
}

test.for(OPERATION_NAMES)(
  "%s, paused after each of its locks, deadlocks with no other change",
  TEST_OPTIONS,
  async (pausedName, { server }) => {
    const pausableServer = await createPausableServer(server);
    const { hook } = pausableServer;
    let lockCount = 0;
    hook.afterLock = () => (lockCount += 1);
    const soloResponse = await OPERATIONS[pausedName](
      pausableServer,
      await createVenueScenario(server),
    );
    expect(soloResponse.statusCode).toBeLessThan(300);

    async function runInterleaved(otherName: string, lockNumber: number) {
      const scenario = await createVenueScenario(server);
      let remainingLockCount = lockNumber;
      let otherRequest;
      hook.afterLock = async () => {
        remainingLockCount -= 1;
        if (remainingLockCount === 0)
          otherRequest = await runUntilBlocked(server.database, () =>
            OPERATIONS[otherName](server, scenario),
          );
      };
      const responses = [
        await OPERATIONS[pausedName](pausableServer, scenario),
        await otherRequest.response,
      ];
      for (const { statusCode } of responses)
        expect
          .soft(statusCode, `${otherName} after lock ${lockNumber}`)
          .toBeLessThan(500);
      return otherRequest.blockedQuery;
    }

    // An operation of single statements cannot be paused, and takes part only as the other change.
    for (const otherName of lockCount > 0 ? OPERATION_NAMES : []) {
      const finalBlockedQuery = await runInterleaved(otherName, lockCount);
      if (!finalBlockedQuery) continue;
      // Once the other request gets no further than it does at the last pause, later pauses add no case.
      for (let lockNumber = 1; lockNumber < lockCount; lockNumber += 1)
        if ((await runInterleaved(otherName, lockNumber)) === finalBlockedQuery)
          break;
    }
    await expectConsistentRecords(server);
  },
);

test(
  "any mix of simultaneous changes to one member leaves consistent records",
  TEST_OPTIONS,
  async ({ server }) => {
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(OPERATION_NAMES, { minLength: 5 }),
        async (names) => {
          const scenario = await createVenueScenario(server);
          const responses = await Promise.all(
            names.map((name) => OPERATIONS[name](server, scenario)),
          );
          expect(
            responses.filter(({ statusCode }) => statusCode >= 500),
          ).toHaveLength(0);
        },
      ),
      { numRuns: 40, endOnFailure: true },
    );
    await expectConsistentRecords(server);
  },
);
