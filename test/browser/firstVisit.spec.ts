import { CODE_WINDOW_MS } from "@hotcue/core/rules/qrCode";
import { expect } from "@playwright/test";
import {
  createTestAdmin,
  createTestDoor,
  createTestStaff,
  createTestTier,
} from "../support/factories.ts";
import { getButton, getVisibleText, signIn } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { showToCamera } from "./support/camera.ts";
import { captureQrCode } from "./support/qrCode.ts";
import { expectScanResult } from "./support/scanner.ts";
import { assignTier } from "./support/venueActions.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("a new address signs in, gets a tier, is scanned green and unlocks a door", async ({
  server,
  openApp,
  advanceTime,
}) => {
  test.slow();
  const email = "new@example.org";
  await createTestTier(server, {
    doorIds: [(await createTestDoor(server)).id],
  });
  const page = await openApp(null);
  await signIn(page, server.inbox, email);
  await expect(
    getVisibleText(page, /^No membership yet/).first(),
  ).toBeVisible();

  const adminPage = await openApp(await createTestAdmin(server), {
    viewport: DESKTOP_VIEWPORT,
  });
  await assignTier(adminPage, email, "Resident");
  const scannerPage = await openApp(await createTestStaff(server), {
    path: "/scanner",
  });

  await page.reload();
  await getButton(page, "Show card").click();
  await expect(getVisibleText(page, "Active")).toBeVisible();
  const firstCode = await captureQrCode(page);
  await advanceTime(CODE_WINDOW_MS);
  await expect
    .poll(async () => (await captureQrCode(page)).text)
    .not.toBe(firstCode.text);

  await showToCamera(scannerPage, (await captureQrCode(page)).screenshot);
  await expectScanResult(scannerPage, "green", email, "Resident");

  await getButton(page, "Go back").click();
  await getButton(page, "Unlock Front door").click();
  await expect(getVisibleText(page, "Front door unlocked")).toBeVisible();
  expect(server.lockGateway.openCount).toBe(1);
});
