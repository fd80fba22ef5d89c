import { SECOND_MS } from "@hotcue/core/time/units";
import { expect } from "@playwright/test";
import sharp from "sharp";
import { verifyCodeText } from "../support/rotatingCode.ts";
import { createTestMember } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { captureQrCode, decodeQrScreenshot } from "./support/qrCode.ts";
import { DESKTOP_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./support/viewports.ts";

test("the card shows the membership and a code that rotates", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const member = await createTestMember(server, { expiresAt: "2027-04-09" });
  const page = await openApp(member);
  await getButton(page, "Show card").click();

  for (const text of [
    "Resident",
    "Active",
    "Valid through 9 Apr 2027",
    "Studio A and Studio B",
    /^New code in \d+ s$/,
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expectAccessible(page);
  const firstCode = await captureQrCode(page);
  expect(await verifyCodeText(server, firstCode.text, member.qrSecret)).toBe(
    "valid",
  );

  await advanceTime(65 * SECOND_MS);

  expect(await verifyCodeText(server, firstCode.text, member.qrSecret)).toBe(
    "outside_window",
  );
  await expect
    .poll(async () =>
      verifyCodeText(server, (await captureQrCode(page)).text, member.qrSecret),
    )
    .toBe("valid");
});

for (const [deviceName, deviceOptions] of Object.entries({
  "a phone": {},
  "a phone with a dark colour scheme": { colorScheme: "dark" },
  "a small phone": { viewport: SMALL_PHONE_VIEWPORT },
  "a desktop": { viewport: DESKTOP_VIEWPORT },
} as const)) {
  test(`a decoder reads a screenshot of the card on ${deviceName}`, async ({
    server,
    openApp,
  }) => {
    const member = await createTestMember(server);

    const page = await openApp(member, { path: "/card", ...deviceOptions });

    await expect
      .poll(async () => decodeQrScreenshot(await page.screenshot()))
      .toContain(`member:${member.id}:`);
  });
}

for (const [statusLabel, membership, isRedExpected] of [
  ["Active", {}, false],
  ["Suspended", { status: "suspended" }, true],
  ["Expired", { expiresAt: "2027-03-09" }, true],
] as const) {
  test(`a card marked ${statusLabel} is ${isRedExpected ? "red" : "not red"}`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await createTestMember(server, membership), {
      path: "/card",
    });
    await expect(getVisibleText(page, statusLabel)).toBeVisible();

    const { dominant } = await sharp(
      await getVisibleText(page, "Resident").screenshot(),
    ).stats();

    expect(dominant.r > 2 * Math.max(dominant.g, dominant.b)).toBe(
      isRedExpected,
    );
  });
}
