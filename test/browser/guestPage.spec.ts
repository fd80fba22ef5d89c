import { MINUTE_MS } from "@hotcue/core/time/units";
import { getWallClockTime } from "@hotcue/core/time/venueTime";
import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { expect } from "@playwright/test";
import {
  createTestGuestPass,
  createTestMember,
  createTestStaff,
} from "../support/factories.ts";
import { TIME_ZONE } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { test } from "./support/browserTest.ts";
import { clearCamera, showToCamera } from "./support/camera.ts";
import { decodeQrScreenshot } from "./support/qrCode.ts";
import { expectScanResult, getScanOverlay } from "./support/scanner.ts";

const SMALLEST_VIEWPORT = { width: 320, height: 568 };

for (const colorScheme of ["light", "dark"] as const) {
  test(`in a ${colorScheme} colour scheme, a 320×568 screen shows a readable QR code under a 60-character name`, async ({
    server,
    openPage,
  }) => {
    const host = await createTestMember(server);
    const pass = await createTestGuestPass(server, {
      hostId: host.id,
      guestName: "W".repeat(60),
    });
    const page = await openPage(`/pass/${pass.code}`, {
      viewport: SMALLEST_VIEWPORT,
      colorScheme,
    });
    // Chrome on Android can darken pages that have no dark theme.
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setAutoDarkModeOverride", {
      enabled: colorScheme === "dark",
    });

    await expect(
      page.getByRole("img", { name: "Guest pass QR code" }),
    ).toBeInViewport({ ratio: 1 });
    expect(await decodeQrScreenshot(await page.screenshot())).toBe(
      `guest:${pass.code}`,
    );
    await expectAccessible(page);
  });
}

test("acceptance check 4: the guest's page scans green, then red with the first check-in time", async ({
  server,
  openApp,
  openPage,
}) => {
  const host = await createTestMember(server);
  const { body: pass } = await server.sendRequest(host, "POST /guest-passes", {
    guestName: "Noor Haddad",
    visitDate: "2027-03-10",
  });
  const guestPage = await openPage(pass.url, { viewport: SMALLEST_VIEWPORT });
  const screenshot = await guestPage.screenshot();
  const scannerPage = await openApp(await createTestStaff(server), {
    path: "/scanner",
  });
  const playedUrls = await scannerPage.evaluateHandle(() => {
    const urls = [];
    HTMLAudioElement.prototype.play = async function () {
      urls.push(this.src);
    };
    return urls;
  });

  await showToCamera(scannerPage, screenshot);

  await expectScanResult(
    scannerPage,
    "green",
    "Noor Haddad",
    "invited by Maya Okafor",
  );
  await expect
    .poll(() => playedUrls.jsonValue())
    .toEqual([expect.stringContaining("success")]);
  await clearCamera(scannerPage);
  await expect(getScanOverlay(scannerPage)).toBeHidden();
  const [{ checkedInAt }] = await server.database.select().from(guestPasses);
  const checkInTime = getWallClockTime(checkedInAt, TIME_ZONE);
  server.clock.advanceTime(20 * MINUTE_MS);

  await showToCamera(scannerPage, screenshot);

  await expectScanResult(
    scannerPage,
    "red",
    `already checked in at ${checkInTime}`,
  );
  await guestPage.reload();
  await expect(guestPage.getByText(`arrived at ${checkInTime}`)).toBeVisible();
});
