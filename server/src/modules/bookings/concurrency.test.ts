import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import {
  insertBooking,
  requestBooking,
  requestClosure,
} from "../../../../test/support/bookingRequests.ts";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import {
  createTestAdmin,
  createTestMember,
  createTestStudio,
} from "../../../../test/support/factories.ts";
import { runBehindLock } from "../../../../test/support/lockBarrier.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { bookings, studios } from "../../db/schema/bookings.ts";
import { lockStudios } from "../studios/repository.ts";
import { lockUser, updateUserRow } from "../users/repository.ts";
import { cancelBookings } from "./repository.ts";

const START = "2027-03-10 18:00";
const POOL_SIZE = 10;

/** Stops each request at its first write to `bookings`. */
function blockBookingWrites(transaction) {
  return transaction.execute(sql`lock table ${bookings} in share mode`);
}

function countOutcomes(responses) {
  return countOccurrences(responses.map(({ body }) => body.code ?? body.state));
}

function countConfirmed(server) {
  return server.database.$count(bookings, eq(bookings.state, "confirmed"));
}

function createStudios(server, studioCount) {
  return runConcurrently(studioCount, () => createTestStudio(server));
}

test("ten members at once for one slot give one booking and nine overlaps", async ({
  server,
}) => {
  const studio = await createTestStudio(server);
  const members = await runConcurrently(10, () => createTestMember(server));

  const responses = await runBehindLock(server, {
    acquireLocks: blockBookingWrites,
    startRequests: () =>
      runConcurrently(10, (index) =>
        requestBooking(server, members[index], studio, START),
      ),
    blockedCount: POOL_SIZE,
  });

  expect(countOutcomes(responses)).toEqual({
    confirmed: 1,
    booking_overlap: 9,
  });
  expect(await countConfirmed(server)).toBe(1);
});

test("20 parallel bookings by one member stop at the limit of 3", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const studioRows = await createStudios(server, 20);

  const responses = await runBehindLock(server, {
    acquireLocks: blockBookingWrites,
    startRequests: () =>
      runConcurrently(20, (index) =>
        requestBooking(server, member, studioRows[index], START),
      ),
    blockedCount: POOL_SIZE,
  });

  expect(countOutcomes(responses)).toEqual({
    confirmed: 3,
    booking_limit_reached: 17,
  });
  expect(await countConfirmed(server)).toBe(3);
});

test("parallel requests with one idempotency key all return one booking", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const studio = await createTestStudio(server);
  const options = { idempotencyKey: randomUUID() };

  const responses = await runBehindLock(server, {
    acquireLocks: blockBookingWrites,
    startRequests: () =>
      runConcurrently(5, () =>
        requestBooking(server, member, studio, START, options),
      ),
    blockedCount: 5,
  });

  expect(countOutcomes(responses)).toEqual({ confirmed: 5 });
  expect(await countConfirmed(server)).toBe(1);
});

test("two changes that swap studios both succeed", async ({ server }) => {
  const studioRows = await createStudios(server, 2);
  const members = await runConcurrently(2, () => createTestMember(server));
  const bookingRows = await runConcurrently(2, (index) =>
    insertBooking(
      server,
      members[index],
      studioRows[index],
      `2027-03-1${index} 18:00`,
    ),
  );

  const responses = await runBehindLock(server, {
    acquireLocks: (transaction) =>
      transaction.select().from(studios).for("update"),
    startRequests: () =>
      runConcurrently(2, (index) =>
        server.sendRequest(
          members[index],
          `PATCH /bookings/${bookingRows[index].id}`,
          { studioId: studioRows[1 - index].id },
        ),
      ),
    blockedCount: 2,
  });

  expect(responses.map(({ body }) => body.studioId)).toEqual([
    studioRows[1].id,
    studioRows[0].id,
  ]);
});

test("five changes into one slot move one booking", async ({ server }) => {
  const [target, ...sources] = await createStudios(server, 6);
  const members = await runConcurrently(5, () => createTestMember(server));
  const bookingRows = await runConcurrently(5, (index) =>
    insertBooking(server, members[index], sources[index], START),
  );

  const responses = await runBehindLock(server, {
    acquireLocks: blockBookingWrites,
    startRequests: () =>
      runConcurrently(5, (index) =>
        server.sendRequest(
          members[index],
          `PATCH /bookings/${bookingRows[index].id}`,
          { studioId: target.id },
        ),
      ),
    blockedCount: 5,
  });

  expect(countOutcomes(responses)).toEqual({
    confirmed: 1,
    booking_overlap: 4,
  });
  expect(await countConfirmed(server)).toBe(5);
});

test("a booking that races a closure is refused, or cancelled with an e-mail", async ({
  server,
}) => {
  const admin = await createTestAdmin(server);
  const studio = await createTestStudio(server);
  const members = await runConcurrently(8, () => createTestMember(server));

  const [responses, closure] = await runBehindLock(server, {
    acquireLocks: blockBookingWrites,
    startRequests: () =>
      Promise.all([
        runConcurrently(8, (index) =>
          requestBooking(
            server,
            members[index],
            studio,
            `2027-03-11 1${index}:00`,
          ),
        ),
        requestClosure(
          server,
          admin,
          studio,
          "2027-03-11 00:00",
          "2027-03-12 00:00",
        ),
      ]),
    blockedCount: 9,
  });
  await server.drainJobs();

  const { confirmed: acceptedCount = 0, studio_closed: refusedCount = 0 } =
    countOutcomes(responses);
  expect(await countConfirmed(server)).toBe(0);
  expect(acceptedCount + refusedCount).toBe(8);
  expect(closure.body.cancelledBookingCount).toBe(acceptedCount);
  expect(server.mailer.messages).toHaveLength(acceptedCount);
});

test("a request that waits for its user holds no studio lock, and sees a suspension", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const studio = await createTestStudio(server);

  const response = await runBehindLock(server, {
    acquireLocks: (transaction) => lockUser(transaction, member.id),
    startRequests: () => requestBooking(server, member, studio, START),
    blockedCount: 1,
    whileBlocked: async (transaction) => {
      await transaction.select().from(studios).for("update", { noWait: true });
      await updateUserRow(transaction, member.id, { status: "suspended" });
    },
  });

  expect(response.body.code).toBe("membership_inactive");
  expect(await countConfirmed(server)).toBe(0);
});

test.for([
  [2, "confirmed"],
  [3, "booking_limit_reached"],
])(
  "a request that waits for its user sees a renewal and %i new bookings",
  async ([bookingCount, expectedOutcome], { server }) => {
    const member = await createTestMember(server);
    const studio = await createTestStudio(server);

    const response = await runBehindLock(server, {
      acquireLocks: (transaction) =>
        updateUserRow(transaction, member.id, { expiresAt: "2030-01-01" }),
      startRequests: () => requestBooking(server, member, studio, START),
      blockedCount: 1,
      whileBlocked: () =>
        runConcurrently(bookingCount, (index) =>
          insertBooking(server, member, studio, `2027-03-2${index} 18:00`),
        ),
    });

    expect(countOutcomes([response])).toEqual({ [expectedOutcome]: 1 });
    expect(await countConfirmed(server)).toBe(3);
  },
);

test("a change that waits for its studio sees a cancellation", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const [source, target] = await createStudios(server, 2);
  const booking = await insertBooking(server, member, source, START);

  const response = await runBehindLock(server, {
    acquireLocks: (transaction) => lockStudios(transaction, [source.id]),
    startRequests: () =>
      server.sendRequest(member, `PATCH /bookings/${booking.id}`, {
        studioId: target.id,
      }),
    blockedCount: 1,
    whileBlocked: (transaction) =>
      cancelBookings(transaction, eq(bookings.id, booking.id), "Water leak"),
  });

  expect(response.body.code).toBe("booking_cancelled");
});
