import {
  createTestDoor,
  createTestMember,
  createTestStudio,
  createTestTier,
} from "./factories.ts";

/** Creates a member whose tier opens "Front door" at any hour, "Studio A" with a booking, and never "Office". */
export async function createDoorScenario(
  server: Parameters<typeof createTestDoor>[0],
) {
  const studio = await createTestStudio(server);
  const frontDoor = await createTestDoor(server);
  const officeDoor = await createTestDoor(server, {
    name: "Office",
    lockDeviceId: "lock.office",
  });
  const tier = await createTestTier(server, {
    doorIds: [frontDoor.id, studio.doorId],
    requiresBookingForDoorIds: [studio.doorId],
  });
  const member = await createTestMember(server, { tierId: tier.id });
  return { member, studio, frontDoor, officeDoor };
}
