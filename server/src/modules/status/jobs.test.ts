import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "../../../../test/support/factories.ts";
import { createFailedJob } from "../../../../test/support/failedJobs.ts";
import { test } from "../../../../test/support/serverTest.ts";
import type { TestServer } from "../../../../test/support/testServer.ts";
import { buyTickets } from "../../../../test/support/ticketing.ts";
import { sendReceiptJob } from "../orders/mailJobs.ts";
import { schedulePaymentPollsJob } from "../orders/pollingJobs.ts";
import { refundPaymentJob } from "../orders/refundJob.ts";

const EMPTY_SUMMARY = {
  waitingCount: 0,
  retryingCount: 0,
  failedCount: 0,
  failingSchedules: [],
};

async function createScenario(server: TestServer) {
  const admin = await createTestAdmin(server);
  const buyer = await createTestMember(server);
  const event = await createTestEvent(server);
  const sendRequest = (route: string) => server.sendRequest(admin, route);
  return {
    buyer,
    event,
    sendRequest,
    getSummary: async () => (await sendRequest("GET /admin/status/jobs")).body,
    listItems: async (path: string) =>
      (await sendRequest(`GET /admin/${path}`)).body.items,
    async createFailedReceipt() {
      const { orderId } = await createTestTicket(server, {
        eventId: event.id,
        ownerId: buyer.id,
      });
      return createFailedJob(server.context, sendReceiptJob, { orderId });
    },
  };
}

function backdateJobs(server: TestServer, interval: string) {
  return server.database.$client.query(
    "update pgboss.job set completed_on = completed_on - $1::interval, keep_until = keep_until - $1::interval",
    [interval],
  );
}

test("a receipt goes from waiting to retrying to failed, and Retry delivers it", async ({
  server,
}) => {
  const { buyer, event, sendRequest, getSummary, listItems } =
    await createScenario(server);
  const sendMail = vi
    .spyOn(server.mailer, "sendMail")
    .mockRejectedValue(new Error(`Mailbox ${buyer.email} is full`));
  await buyTickets(server, buyer, event);
  expect(await getSummary()).toEqual({ ...EMPTY_SUMMARY, waitingCount: 1 });
  await server.drainJobs();
  expect(await getSummary()).toEqual({ ...EMPTY_SUMMARY, retryingCount: 1 });
  await server.drainJobs({ isDelayIgnored: true });
  expect(await getSummary()).toEqual({ ...EMPTY_SUMMARY, failedCount: 1 });
  const [job] = await listItems("failed-jobs");
  expect(job).toEqual({
    id: expect.any(String),
    label: "Receipt e-mail",
    failedAt: expect.stringMatching(/^\d{4}-.*Z$/),
    failureMessage: "Mailbox [address] is full",
    isDismissible: true,
  });

  sendMail.mockRestore();
  await sendRequest(`POST /admin/failed-jobs/${job.id}/retry`);
  await server.drainJobs();

  expect(server.mailer.messages).toMatchObject([
    { to: { address: buyer.email } },
  ]);
  expect(await getSummary()).toEqual(EMPTY_SUMMARY);
  expect(await listItems("audit-logs")).toMatchObject([
    { description: "Retried the failed job “Receipt e-mail”" },
  ]);
});

test("concurrent retries of one job run it once", async ({ server }) => {
  const { sendRequest, createFailedReceipt } = await createScenario(server);
  const route = `POST /admin/failed-jobs/${await createFailedReceipt()}/retry`;

  const responses = await Promise.all([1, 2, 3].map(() => sendRequest(route)));
  await server.drainJobs();

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([
    204, 404, 404,
  ]);
  expect(server.mailer.messages).toHaveLength(1);
});

test("the retry of an old job survives queue maintenance", async ({
  server,
}) => {
  const { sendRequest, createFailedReceipt } = await createScenario(server);
  const jobId = await createFailedReceipt();
  await backdateJobs(server, "20 days");
  await server.context.jobQueue.boss.maintain();

  await sendRequest(`POST /admin/failed-jobs/${jobId}/retry`);
  await server.context.jobQueue.boss.maintain();
  await server.drainJobs();

  expect(server.mailer.messages).toHaveLength(1);
});

test("retrying all jobs skips a dismissed one", async ({ server }) => {
  const { sendRequest, getSummary, createFailedReceipt } =
    await createScenario(server);
  const [dismissedId] = await Promise.all([1, 2, 3].map(createFailedReceipt));

  await sendRequest(`DELETE /admin/failed-jobs/${dismissedId}`);
  await sendRequest("POST /admin/failed-jobs/retry");
  await server.drainJobs();

  expect(server.mailer.messages).toHaveLength(2);
  expect(await getSummary()).toEqual(EMPTY_SUMMARY);
});

test("a failed refund cannot be dismissed", async ({ server }) => {
  const { sendRequest, listItems } = await createScenario(server);
  const jobId = await createFailedJob(server.context, refundPaymentJob, {
    orderId: randomUUID(),
  });

  const { statusCode } = await sendRequest(
    `DELETE /admin/failed-jobs/${jobId}`,
  );

  expect(statusCode).toBe(409);
  expect(await listItems("failed-jobs")).toMatchObject([
    { id: jobId, isDismissible: false },
  ]);
});

test("failed jobs are paged newest first, and an expired job has a cause", async ({
  server,
}) => {
  const { listItems, createFailedReceipt } = await createScenario(server);
  const olderId = await createFailedReceipt();
  const expiredId = await createFailedJob(
    server.context,
    sendReceiptJob,
    { orderId: randomUUID() },
    { value: { message: "job failed by timeout in active state" } },
  );

  expect(await listItems("failed-jobs?limit=1")).toMatchObject([
    { id: expiredId, failureMessage: expect.stringContaining("took too long") },
  ]);
  expect(await listItems(`failed-jobs?cursor=${expiredId}`)).toMatchObject([
    { id: olderId },
  ]);
});

test("a scheduled job shows its latest failure only, until a run succeeds", async ({
  server,
}) => {
  const { getSummary, listItems } = await createScenario(server);
  for (const message of ["First", "Second"])
    await createFailedJob(
      server.context,
      schedulePaymentPollsJob,
      {},
      { message },
    );

  expect(await getSummary()).toMatchObject({
    failedCount: 0,
    failingSchedules: [
      { label: schedulePaymentPollsJob.label, failureMessage: "Second" },
    ],
  });
  expect(await listItems("failed-jobs")).toEqual([]);

  await server.context.jobQueue.enqueueJobs(
    server.database,
    schedulePaymentPollsJob,
    [{}],
  );
  await server.drainJobs();
  expect(await getSummary()).toEqual(EMPTY_SUMMARY);

  // Maintenance archives the successful run and keeps the failed ones.
  await backdateJobs(server, "13 hours");
  await server.context.jobQueue.boss.maintain();
  expect(await getSummary()).toEqual(EMPTY_SUMMARY);
});
