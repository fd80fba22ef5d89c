import { expect } from "vitest";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestAdmin, createTestEvent } from "../support/factories.ts";
import { sendScan } from "../support/scanning.ts";
import { placeOrder } from "../support/ticketing.ts";
import {
  confirmPayment,
  createPendingOrder,
  JOB_TIMEOUT_MS,
  listSubjects,
  pollWithoutBackoff,
  test,
} from "./support/processTest.ts";

function setServiceMode(
  { inbox, paymentServer, lockServer, pushServer },
  mode,
) {
  for (const service of [inbox, paymentServer, lockServer, pushServer])
    service.mode = mode;
}

test(
  "the real adapters time out while all services hang, refuse while they fail, and finish a refund afterwards",
  { timeout: JOB_TIMEOUT_MS },
  async ({ server }) => {
    const admin = await createTestAdmin(server);
    const event = await createTestEvent(server, { capacity: 1 });
    const { member, frontDoor } = await createDoorScenario(server);
    const { buyer, order } = await createPendingOrder(server);
    await confirmPayment(server, order);

    async function callServices() {
      const [signIn, purchase, unlock, status, scan] = await Promise.all([
        server.sendRequest(null, "POST /auth/code", { email: member.email }),
        placeOrder(server, member, event),
        server.sendRequest(member, `POST /doors/${frontDoor.id}/unlock`),
        server.sendRequest(admin, "GET /admin/status/services"),
        sendScan(server, admin, member),
      ]);
      return {
        statusCodes: [signIn.statusCode, purchase.statusCode],
        unlockResult: unlock.body.result,
        scanResult: scan.result,
        serviceStates: status.body.items.map(({ state }) => state),
      };
    }

    for (const mode of ["hang", "fail"]) {
      setServiceMode(server, mode);
      const refund = await server.sendRequest(
        admin,
        `POST /admin/orders/${order.id}/refund`,
      );
      expect(refund.body.state).toBe("refunded");
      expect(await callServices(), mode).toEqual({
        statusCodes: [503, 503],
        unlockResult: "lock_error",
        scanResult: "ok",
        serviceStates: Array(4).fill("failing"),
      });
    }

    setServiceMode(server, "succeed");
    expect(await callServices()).toEqual({
      statusCodes: [204, 200],
      unlockResult: "ok",
      scanResult: "ok",
      serviceStates: Array(4).fill("connected"),
    });
    await pollWithoutBackoff(
      server,
      () => server.paymentServer.getPayment(order.paymentIntentId).refunds,
    ).toMatchObject([{ amount: 3000 }]);
    await pollWithoutBackoff(server, () =>
      listSubjects(server, buyer),
    ).toContain("Refund for Open Decks Night");
    expect(server.lockServer.commands).toHaveLength(1);
  },
);
