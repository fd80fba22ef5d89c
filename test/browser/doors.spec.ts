import { MINUTE_MS } from "@hotcue/core/time/units";
import { unlockLogs } from "@hotcue/server/db/schema/doors";
import { expect } from "@playwright/test";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestBooking } from "../support/factories.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";

test("a double click unlocks once, and closed doors show their reason", async ({
  server,
  openApp,
}) => {
  const { member } = await createDoorScenario(server);
  const page = await openApp(member, { path: "/doors" });
  await expect(getButton(page, "Unlock Office")).toBeDisabled();
  await expect(getVisibleText(page, "Not in your tier")).toBeVisible();
  await expect(getButton(page, "Unlock Studio A")).toBeDisabled();
  await expect(getVisibleText(page, "Needs a booking")).toBeVisible();

  await getButton(page, "Unlock Front door").dblclick();

  await expect(getVisibleText(page, "Front door unlocked")).toBeVisible();
  await expectAccessible(page);
  expect(server.lockGateway.openCount).toBe(1);
  expect(await server.database.select().from(unlockLogs)).toMatchObject([
    { userId: member.id, result: "ok" },
  ]);
});

test("a studio door enables itself 15 minutes before the booking", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { member, studio } = await createDoorScenario(server);
  await createTestBooking(server, {
    userId: member.id,
    studioId: studio.id,
    startsAt: toInstant("2027-03-10 12:30"),
  });
  const page = await openApp(member, { path: "/doors" });
  await expect(
    getVisibleText(page, "Opens at 12:15 for your booking"),
  ).toBeVisible();

  await advanceTime(15 * MINUTE_MS);

  await getButton(page, "Unlock Studio A").click();
  await expect(getVisibleText(page, "Studio A unlocked")).toBeVisible();
});

test("a lock that never answers shows the lock message and no Offline banner", async ({
  server,
  openApp,
}) => {
  const { member } = await createDoorScenario(server);
  server.lockGateway.mode = "hang";
  const page = await openApp(member);

  await getButton(page, "Unlock Front door").click();

  await expect(
    getVisibleText(page, "Door did not respond, try again or ask staff"),
  ).toBeVisible();
  expect(await getVisibleText(page, "Offline").count()).toBe(0);
  expect(await server.database.select().from(unlockLogs)).toMatchObject([
    { result: "lock_error" },
  ]);
});
