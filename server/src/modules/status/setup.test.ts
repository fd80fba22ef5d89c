import { expect } from "vitest";
import {
  createTestAdmin,
  createTestDoor,
  createTestStaff,
  createTestStudio,
  createTestTier,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";

test("each setup step completes with its first record", async ({ server }) => {
  const admin = await createTestAdmin(server);
  async function listCompletedSteps() {
    const { body } = await server.sendRequest(admin, "GET /admin/setup");
    return Object.keys(body).filter((step) => body[step]);
  }
  await createTestDoor(server, { archivedAt: admin.createdAt });
  expect(await listCompletedSteps()).toEqual([]);

  const { id: doorId } = await createTestDoor(server);
  expect(await listCompletedSteps()).toEqual(["doors"]);

  const { id: tierId } = await createTestTier(server);
  await createTestStaff(server, { tierId });
  const pendingUser = await createTestUser(server);
  expect(await listCompletedSteps()).toEqual(["doors", "tiers"]);

  await createTestStudio(server, { doorId });
  await server.sendRequest(admin, `PATCH /admin/users/${pendingUser.id}`, {
    tierId,
  });
  expect(await listCompletedSteps()).toEqual([
    "doors",
    "tiers",
    "studios",
    "members",
  ]);
});
