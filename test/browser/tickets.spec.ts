import { SECOND_MS } from "@hotcue/core/time/units";
import { TEST_LOGINS } from "@hotcue/dev/seed/testLogins";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { createSession } from "@hotcue/server/modules/auth/sessionService";
import { expect, type Page } from "@playwright/test";
import { createTestStaff } from "../support/factories.ts";
import { verifyCodeText } from "../support/rotatingCode.ts";
import { sendScan } from "../support/scanning.ts";
import { createTicketScenario } from "../support/ticketScenario.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText, signIn } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { showToCamera } from "./support/camera.ts";
import { captureQrCode } from "./support/qrCode.ts";
import { expectScanResult } from "./support/scanner.ts";

async function scanShownCode(server, page: Page) {
  const staff = await createTestStaff(server);
  return (await sendScan(server, staff, (await captureQrCode(page)).text))
    .result;
}

for (const colorScheme of ["light", "dark"] as const) {
  test(`a live ticket scans green in a ${colorScheme} colour scheme, then turns Used`, async ({
    server,
    openApp,
  }) => {
    const { member } = await createTicketScenario(server, 2);
    const scannerPage = await openApp(await createTestStaff(server), {
      path: "/scanner",
    });
    const page = await openApp(member, { path: "/tickets", colorScheme });

    await showToCamera(scannerPage, (await captureQrCode(page)).screenshot);

    await expectScanResult(
      scannerPage,
      "green",
      "Checked in",
      "Ticket · Open Decks Night",
    );
    await expect(page.getByRole("article")).toHaveText(
      /Ticket 1 of 2.*Used.*Checked in at/,
    );
    await expect(page.getByRole("img", { name: /QR code/ })).toBeHidden();
    await expectAccessible(page);
  });
}

test("acceptance check 5: a screenshot of a ticket is expired after 65 s", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { member } = await createTicketScenario(server);
  const page = await openApp(member, { path: "/tickets" });
  const { screenshot, text } = await captureQrCode(page);
  await advanceTime(65 * SECOND_MS);
  const scannerPage = await openApp(await createTestStaff(server), {
    path: "/scanner",
  });

  await showToCamera(scannerPage, screenshot);

  await expectScanResult(scannerPage, "amber", "Ask for the live code");
  expect((await server.database.select().from(scanLogs))[0]).toMatchObject({
    kind: "ticket",
    result: "expired",
  });
  await expect
    .poll(async () => (await captureQrCode(page)).text)
    .not.toBe(text);
  expect(await scanShownCode(server, page)).toBe("ok");
});

test("acceptance check 10: offline, a ticket rotates and cannot be sent", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { member, tickets } = await createTicketScenario(server);
  const page = await openApp(member);
  await expect(getButton(page, "My tickets · 1")).toBeVisible();

  await page.context().setOffline(true);
  await getButton(page, "My tickets · 1").click();
  await captureQrCode(page);
  await advanceTime(65 * SECOND_MS);

  await expect
    .poll(async () =>
      verifyCodeText(
        server,
        (await captureQrCode(page)).text,
        tickets[0].secret,
      ),
    )
    .toBe("valid");
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expect(getButton(page, /Send to a friend/)).toBeDisabled();
});

test("a sent ticket admits the recipient, and the sender's code stops working", async ({
  server,
  openApp,
}) => {
  const { member } = await createTicketScenario(server);
  const offlinePage = await openApp(member, { path: "/tickets" });
  await captureQrCode(offlinePage);
  await offlinePage.context().setOffline(true);
  const page = await openApp(member, { path: "/tickets" });
  await getButton(page, "Send to a friend").click();
  await page.getByLabel("Friend's e-mail").fill(member.email);
  await getButton(page, "Continue").click();
  await getButton(page, "Send ticket").click();
  await expect(getVisibleText(page, "That is your own address.")).toBeVisible();

  await page.getByLabel("Friend's e-mail").fill("Friend@Example.org");
  await getButton(page, "Continue").click();
  await expect(getVisibleText(page, "friend@example.org")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Send ticket").click();

  await expect(getVisibleText(page, "No upcoming tickets")).toBeVisible();
  expect(await scanShownCode(server, offlinePage)).toBe("invalid");
  await expect
    .poll(() => server.inbox.listMessages("friend@example.org"))
    .toMatchObject([{ subject: "You have a ticket for Open Decks Night" }]);
  const friendPage = await openApp(null);
  await signIn(friendPage, server.inbox, "friend@example.org");
  await getButton(friendPage, "My tickets · 1").click();
  expect(await scanShownCode(server, friendPage)).toBe("ok");
});

test("after signing out other devices, only this device's ticket scans", async ({
  server,
  openApp,
}) => {
  const { member, tickets } = await createTicketScenario(server);
  const token = await createSession(
    server.database,
    member.id,
    server.clock.getCurrentTime(),
  );
  const lostPage = await openApp({ token }, { path: "/tickets" });
  await captureQrCode(lostPage);
  await lostPage.context().setOffline(true);
  const page = await openApp(member);
  await expect(getButton(page, "My tickets · 1")).toBeVisible();

  await getButton(page, /^Account/).click();
  await getButton(page, "Sign out other devices").click();
  await getButton(page, "Sign them out").click();
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage)))
    .not.toContain(tickets[0].secret);
  await page.context().setOffline(true);
  await getButton(page, "Go back").click();
  await getButton(page, "My tickets · 1").click();

  expect(await scanShownCode(server, lostPage)).toBe("invalid");
  expect(await scanShownCode(server, page)).toBe("ok");
});

test.describe("with the seed", () => {
  test.use({ isSeeded: true });

  test("the member's first ticket scans ok", async ({ server, openApp }) => {
    const page = await openApp(null);
    await signIn(page, server.inbox, TEST_LOGINS.member);

    await getButton(page, "My tickets · 2").click();

    expect(await scanShownCode(server, page)).toBe("ok");
  });
});
