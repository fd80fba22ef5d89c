import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import {
  createTestAdmin,
  createTestStaff,
  createTestStudio,
  createTestTier,
} from "../support/factories.ts";
import { toInstant } from "../support/venueTime.ts";
import { getButton, getVisibleText, signIn } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { clearCamera, showToCamera } from "./support/camera.ts";
import { chooseImportFile } from "./support/memberImport.ts";
import { captureQrCode } from "./support/qrCode.ts";
import { expectScanResult } from "./support/scanner.ts";
import {
  addEvent,
  buyTicketsByCard,
  openEventTab,
} from "./support/venueActions.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

const MEMBER_EMAIL = "zoe@example.org";
const FRIEND_EMAIL = "member-399@example.org";

function createMemberCsv() {
  const rows = Array.from(
    { length: 398 },
    (_, index) => `member-${index}@example.org,Member ${index}`,
  );
  return [
    "Email,Name,Tier,Expires",
    ...[
      ...rows,
      `${MEMBER_EMAIL},Zoë Müller`,
      `${FRIEND_EMAIL},André Silva`,
    ].map((row) => `${row},Resident,2027-12-31`),
  ].join("\r\n");
}

test("a venue's first week", async ({ server, openApp, advanceTime }) => {
  test.slow();
  server.setTime("2027-03-08 10:00");
  await createTestTier(server, {
    doorIds: [(await createTestStudio(server)).doorId],
  });
  const adminPage = await openApp(await createTestAdmin(server), {
    viewport: DESKTOP_VIEWPORT,
  });
  const memberPage = await openApp(null);

  function advanceTo(wallClockText: string) {
    return advanceTime(
      Date.parse(toInstant(wallClockText)) -
        server.clock.getCurrentTime().getTime(),
    );
  }

  function expectMail(email: string, subject: RegExp) {
    return expect
      .poll(() => server.inbox.listMessages(email).map((mail) => mail.subject))
      .toContainEqual(expect.stringMatching(subject));
  }

  await test.step("Monday: import 400 members and announce two events", async () => {
    await getButton(adminPage, "Members").click();
    await getButton(adminPage, "Import").click();
    await chooseImportFile(adminPage, createMemberCsv());
    await getButton(adminPage, "Import 400 members").click();
    await expect(
      adminPage.getByRole("radio", { name: "All (401)" }),
    ).toBeVisible();
    await addEvent(adminPage, "Friday Session", "2027-03-12");
    await addEvent(adminPage, "Sunday Social", "2027-03-14");
  });

  await test.step("Tuesday: a member buys tickets and sends one to a friend", async () => {
    await advanceTo("2027-03-09 10:00");
    await signIn(memberPage, server.inbox, MEMBER_EMAIL);
    await buyTicketsByCard(memberPage, "Friday Session", 2);
    await memberPage.goto("/app/tickets");
    await getButton(memberPage, "Send to a friend").click();
    await memberPage.getByLabel("Friend's e-mail").fill(FRIEND_EMAIL);
    await getButton(memberPage, "Continue").click();
    await getButton(memberPage, "Send ticket").click();
    await expectMail(FRIEND_EMAIL, /^You have a ticket for Friday Session/);
    await buyTicketsByCard(memberPage, "Sunday Social");
  });

  await test.step("Friday: staff admit one person by scan and one by name", async () => {
    await advanceTo("2027-03-12 20:15");
    const scannerPage = await openApp(await createTestStaff(server), {
      path: "/scanner",
    });
    await memberPage.goto("/app/tickets");
    await showToCamera(
      scannerPage,
      (await captureQrCode(memberPage)).screenshot,
    );
    await expectScanResult(
      scannerPage,
      "green",
      "Zoë Müller",
      "Friday Session",
    );
    await clearCamera(scannerPage);

    await getButton(scannerPage, "Look up by name").click();
    await scannerPage.getByLabel("Name, e-mail or host").fill("andre");
    await getButton(scannerPage, "Check in André Silva, ticket").click();
    await expectScanResult(
      scannerPage,
      "green",
      "André Silva",
      "Friday Session",
    );
    await expect(getVisibleText(scannerPage, /^2 of 2 in/)).toBeVisible();
    await scannerPage.close();
  });

  await test.step("Saturday: a leak closes a booked studio and cancels Sunday's event", async () => {
    await advanceTo("2027-03-13 10:00");
    await memberPage.goto("/app/bookings");
    await memberPage.getByRole("radio", { name: "18:00", exact: true }).click();
    await getButton(memberPage, /^Book Studio A/).click();
    await expect(getVisibleText(memberPage, "My bookings · 1")).toBeVisible();

    await getButton(adminPage, "Studio agenda").click();
    await getButton(adminPage, "Close a studio").click();
    await adminPage
      .getByRole("combobox", { name: "Studio" })
      .selectOption("Studio A");
    await adminPage.getByLabel("Reason").fill("Water leak");
    await expect(
      getVisibleText(adminPage, /This cancels 1 booking\./),
    ).toBeVisible();
    await getButton(adminPage, "Close studio").click();
    await expectMail(MEMBER_EMAIL, /^Booking cancelled: Studio A, Sat 13 Mar/);

    await openEventTab(adminPage, "Sunday Social", "Details");
    await getButton(adminPage, "Cancel event").click();
    const dialog = adminPage.getByRole("dialog");
    await dialog
      .getByRole("checkbox", { name: /\$15.00 will be refunded/ })
      .click();
    await getButton(dialog, "Cancel event").click();
    await expect(
      getVisibleText(adminPage, /^1 of 1 card refunds? done/),
    ).toBeVisible();
    await expectMail(MEMBER_EMAIL, /^Sunday Social is cancelled/);
  });

  await test.step("Sunday: the exported orders agree with the processor", async () => {
    await advanceTo("2027-03-14 12:00");
    await getButton(adminPage, "Events and sales").click();
    const download = adminPage.waitForEvent("download");
    await getButton(adminPage, "Export orders").click();
    const csvText = await readFile(await (await download).path(), "utf8");
    expect(csvText.trim().split("\r\n").slice(1)).toEqual([
      expect.stringMatching(/Sunday Social.*Zoë Müller.*,1,15.00,USD,Refunded/),
      expect.stringMatching(/Friday Session.*Zoë Müller.*,2,30.00,USD,Paid/),
    ]);
    expect(server.paymentGateway.listPayments()).toMatchObject([
      { amountCents: 3000, refundedCents: 0 },
      { amountCents: 1500, refundedCents: 1500 },
    ]);
  });
});
