import { expect } from "@playwright/test";
import { createTestGuestPass, createTestMember } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { test } from "./support/browserTest.ts";
import { decodeQrScreenshot } from "./support/qrCode.ts";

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
