import { LOCK_ERROR_MESSAGE } from "@hotcue/core/api/doors";
import { runJobBatch } from "@hotcue/server/jobs/workers";
import { sendNotificationJob } from "@hotcue/server/modules/notifications/jobs";
import { expect, vi } from "vitest";
import { requestBooking } from "../support/bookingRequests.ts";
import { runConcurrently } from "../support/concurrency.ts";
import { sendScan } from "../support/scanning.ts";
import { test } from "../support/serverTest.ts";
import { placeOrder } from "../support/ticketing.ts";
import { expectConsistentRecords } from "./support/operations.ts";
import { createVenueScenario } from "./support/venueScenario.ts";

const SERVICES = {
  mail: {
    spyOnCall: (server) => vi.spyOn(server.mailer, "sendMail"),
    sendRequest: (server, { member }) =>
      server.sendRequest(null, "POST /auth/code", { email: member.email }),
    expectedFailure: { statusCode: 503, body: { code: "mail_unavailable" } },
    expectedSuccess: { statusCode: 204 },
  },
  payment: {
    spyOnCall: (server) =>
      vi.spyOn(server.paymentGateway, "createPaymentIntent"),
    sendRequest: (server, { otherMember, event }) =>
      placeOrder(server, otherMember, event),
    expectedFailure: {
      statusCode: 503,
      body: { code: "payments_unavailable" },
    },
    expectedSuccess: { body: { state: "pending" } },
  },
  lock: {
    spyOnCall: (server) => vi.spyOn(server.lockGateway, "open"),
    sendRequest: (server, { member, studio }) =>
      server.sendRequest(member, `POST /doors/${studio.doorId}/unlock`),
    expectedFailure: {
      body: { result: "lock_error", reason: LOCK_ERROR_MESSAGE },
    },
    expectedSuccess: { body: { result: "ok" } },
  },
  push: {
    spyOnCall: (server) => vi.spyOn(server.pushSender, "send"),
    async sendRequest(server, { staff, pass, member }) {
      const { result } = await sendScan(server, staff, pass);
      await runJobBatch(server.context, sendNotificationJob);
      const isMailed = server.mailer.messages.some(
        ({ to, text }) =>
          to.address === member.email && text.includes(pass.guestName),
      );
      return { result, isMailed };
    },
    expectedFailure: { result: "ok", isMailed: true },
    expectedSuccess: { result: "ok", isMailed: false },
  },
};

test.for(Object.keys(SERVICES))(
  "other routes answer while more %s calls hang than the pool has connections, and after those calls fail",
  async (serviceName, { server }) => {
    const { [serviceName]: service, ...otherServices } = SERVICES;
    const pool = server.database.$client;
    const [scenario, recoveryScenario, ...hungScenarios] =
      await runConcurrently(pool.options.max + 7, () =>
        createVenueScenario(server),
      );
    const rejectFunctions = [];
    const spy = service
      .spyOnCall(server)
      .mockImplementation(
        () => new Promise((_, reject) => rejectFunctions.push(reject)),
      );

    const hungResponses = [];
    for (const hungScenario of hungScenarios) {
      // One event for all, so that a row lock held during a call blocks the next one.
      hungResponses.push(
        service.sendRequest(server, { ...hungScenario, event: scenario.event }),
      );
      await expect
        .poll(() => rejectFunctions.length, { interval: 5, timeout: 30_000 })
        .toBe(hungResponses.length);
    }

    for (const { sendRequest, expectedSuccess } of Object.values(otherServices))
      expect(await sendRequest(server, scenario)).toMatchObject(
        expectedSuccess,
      );
    const { member, staff, studio, tickets } = scenario;
    expect((await server.sendRequest(null, "GET /health")).statusCode).toBe(
      200,
    );
    expect((await sendScan(server, staff, tickets[0])).result).toBe("ok");
    expect(
      (await requestBooking(server, member, studio, "2027-03-12 18:00"))
        .statusCode,
    ).toBe(200);

    for (const reject of rejectFunctions) reject(new Error("Connection reset"));
    for (const response of await Promise.all(hungResponses))
      expect(response).toMatchObject(service.expectedFailure);

    spy.mockRestore();
    expect(await service.sendRequest(server, recoveryScenario)).toMatchObject(
      service.expectedSuccess,
    );
    await expectConsistentRecords(server);
  },
);
