import { SECOND_MS } from "@hotcue/core/time/units";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { expect, type Page } from "@playwright/test";
import { toBuffer as renderQrCode } from "qrcode";
import { createScanScenario, generateCodeText } from "../support/scanning.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { clearCamera, showToCamera } from "./support/camera.ts";
import { captureQrCode } from "./support/qrCode.ts";
import { expectScanResult, getScanOverlay } from "./support/scanner.ts";

const SCANNER = { path: "/scanner" };

async function showSubject(page: Page, server, row) {
  await showToCamera(
    page,
    await renderQrCode(await generateCodeText(server, row)),
  );
}

for (const [title, membership, colorScheme, ...expectedResult] of [
  ["an active member's card", {}, "light", "green", "Card · Resident"],
  ["a card in a dark colour scheme", {}, "dark", "green", "Checked in"],
  [
    "a suspended member's card",
    { status: "suspended" },
    "light",
    "red",
    "Membership is suspended",
  ],
] as const) {
  test(`${title} scans ${expectedResult[0]}`, async ({ server, openApp }) => {
    const { staff, member } = await createScanScenario(server, {
      member: membership,
    });
    const page = await openApp(staff, SCANNER);
    const cardPage = await openApp(member, { path: "/card", colorScheme });

    await showToCamera(page, (await captureQrCode(cardPage)).screenshot);

    await expectScanResult(page, ...expectedResult, "Maya Okafor");
    await expectAccessible(page);
  });
}

test("the card of a phone that is 90 s fast and offline scans green", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { staff, member } = await createScanScenario(server);
  const cardPage = await openApp(member, {
    path: "/card",
    clockSkewMs: 90 * SECOND_MS,
  });
  const onlineCode = await captureQrCode(cardPage);
  await cardPage.context().setOffline(true);
  await advanceTime(120 * SECOND_MS);
  await expect
    .poll(async () => (await captureQrCode(cardPage)).text)
    .not.toBe(onlineCode.text);
  const page = await openApp(staff, SCANNER);

  await showToCamera(page, (await captureQrCode(cardPage)).screenshot);

  await expectScanResult(page, "green", "Maya Okafor");
});

test("a Wi-Fi code and a timeout do not block the next scan", async ({
  server,
  openApp,
}) => {
  const { staff, member, pass } = await createScanScenario(server);
  const page = await openApp(staff, SCANNER);

  await showToCamera(
    page,
    await renderQrCode("WIFI:T:WPA;S:Studio;P:secret;;"),
  );
  await expectScanResult(page, "red", "Not valid");

  let isHanging = true;
  await page.route("**/scan", (route) => isHanging || route.fallback());
  await showSubject(page, server, member);
  await getButton(page, "Try again").waitFor({ timeout: 30 * SECOND_MS });
  await expectScanResult(page, "amber", "No connection — cannot verify");

  isHanging = false;
  await showSubject(page, server, pass);
  await expectScanResult(
    page,
    "green",
    "Noor Haddad",
    "invited by Maya Okafor",
  );
});

test("a scan whose reply was lost is green when repeated, with one log row", async ({
  server,
  openApp,
}) => {
  const { staff, ticket } = await createScanScenario(server);
  const page = await openApp(staff, SCANNER);
  await page.route(
    "**/scan",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await showSubject(page, server, ticket);
  await expectScanResult(page, "amber", "No connection — cannot verify");

  await getScanOverlay(page).click();

  await expectScanResult(page, "green", "Ticket · Open Decks Night");
  await expect(getVisibleText(page, "1 of 1 in · 0 of 1 guest")).toBeVisible();
  expect(await server.database.$count(scanLogs)).toBe(1);
});

test("after leaving and returning, recent scans remain and the camera works", async ({
  server,
  openApp,
}) => {
  const { staff, pass, ticket } = await createScanScenario(server);
  const page = await openApp(staff, SCANNER);
  await showSubject(page, server, pass);
  await expectScanResult(page, "green", "Noor Haddad");
  await clearCamera(page);

  await getButton(page, "Close scanner").click();
  await getButton(page, "Open menu").click();
  await getVisibleText(page, "Scanner").click();

  await expect(getVisibleText(page, "Noor Haddad")).toBeVisible();
  await showSubject(page, server, ticket);
  await expectScanResult(page, "green", "Ticket · Open Decks Night");
});

test("an early ticket is used only when staff decide so", async ({
  server,
  openApp,
}) => {
  const { staff, ticket } = await createScanScenario(server, {
    event: { startsAt: toInstant("2027-03-19 22:00") },
  });
  const page = await openApp(staff, SCANNER);
  await showSubject(page, server, ticket);
  await expectScanResult(
    page,
    "amber",
    "Too early",
    "Open Decks Night on Fri 19 Mar",
  );
  await clearCamera(page);
  server.clock.advanceTime(90 * SECOND_MS);

  await getButton(page, "Use ticket anyway").click();

  await expectScanResult(page, "green", "Used early");
  await expect(getVisibleText(page, /^Ticket · .* · Override$/)).toBeVisible();
});

test("a camera that fails to start can be tried again", async ({
  server,
  openApp,
}) => {
  const { staff, member } = await createScanScenario(server);
  const page = await openApp(staff);
  await page.evaluate(() => {
    const { getUserMedia } = navigator.mediaDevices;
    navigator.mediaDevices.getUserMedia = () =>
      window.cameraImage
        ? getUserMedia()
        : Promise.reject(new DOMException("No device", "NotFoundError"));
  });
  await getButton(page, "Open menu").click();
  await getVisibleText(page, "Scanner").click();
  await expect(getVisibleText(page, "No camera available")).toBeVisible();

  await showSubject(page, server, member);
  await getButton(page, "Try again").click();

  await expectScanResult(page, "green", "Maya Okafor");
});
