import { events } from "@hotcue/server/db/schema/ticketing";
import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
} from "../support/factories.ts";
import { buyTickets } from "../support/ticketing.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

/** Opens `tab` of an event for which Maya Okafor bought two tickets and Zoë Lindqvist one. */
async function openEventWithSales(server, openApp, tab: string) {
  const event = await createTestEvent(server, { capacity: 5 });
  const buyer = await createTestMember(server);
  await buyTickets(server, buyer, event, 2);
  await buyTickets(
    server,
    await createTestMember(server, { displayName: "Zoë Lindqvist" }),
    event,
  );
  const page = await openApp(await createTestAdmin(server), {
    path: `/admin/events/${event.id}?tab=${tab}`,
  });
  return { page, buyer, dialog: page.getByRole("dialog") };
}

function expectMail(server, email: string, subject: string) {
  return expect
    .poll(() => server.inbox.listMessages(email).map((mail) => mail.subject))
    .toContain(subject);
}

function listRefundedAmounts(server) {
  return server.paymentGateway
    .listPayments()
    .map(({ refundedCents }) => refundedCents);
}

test("an admin adds an event with a decimal price and an image, and removes it", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/events",
    viewport: DESKTOP_VIEWPORT,
  });
  await getButton(page, "Add event").click();
  const dialog = page.getByRole("dialog");
  const fieldTexts = {
    Title: "Dubplate Special",
    "Start date": "2027-03-19",
    "Start time": "22:00",
    "End date": "2027-03-19",
    "End time": "04:00",
    Price: "1,500",
    Capacity: "80",
  };
  for (const [label, text] of Object.entries(fieldTexts))
    await dialog.getByLabel(label, { exact: true }).fill(text);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(dialog, "Choose image").click(),
  ]);
  await fileChooser.setFiles({
    name: "poster.png",
    mimeType: "image/png",
    buffer: await page.screenshot(),
  });
  await expect(
    dialog.getByRole("img", { name: "Image preview" }),
  ).toBeVisible();

  await getButton(dialog, "Save").click();
  await expect(getVisibleText(dialog, /^Enter a price/)).toBeVisible();
  await dialog.getByLabel("Price").fill("12,5");
  await expect(getVisibleText(dialog, "Buyers see: $12.50")).toBeVisible();
  await getButton(dialog, "Save").click();
  await expect(
    getVisibleText(dialog, "The end must be after the start."),
  ).toBeVisible();
  await dialog.getByLabel("End date").fill("2027-03-20");
  await getButton(dialog, "Save").click();

  await getButton(page, "Manage Dubplate Special").click();
  await expect(page.getByRole("img", { name: /^Poster/ })).toBeVisible();
  expect(await server.database.select().from(events)).toMatchObject([
    { priceCents: 1250, capacity: 80, startsAt: toInstant("2027-03-19 22:00") },
  ]);
  await expectAccessible(page);

  await getButton(page, "Remove event").click();
  await getButton(dialog, "Remove").click();
  await expect(getVisibleText(page, "No upcoming events")).toBeVisible();
});

test("changing the time warns the admin and mails the holders", async ({
  server,
  openApp,
}) => {
  const { page, dialog, buyer } = await openEventWithSales(
    server,
    openApp,
    "details",
  );
  await getButton(page, "Edit event").click();
  const warning = getVisibleText(dialog, /e-mails the new time/);
  await expect(dialog.getByLabel("Price")).toHaveValue("15.00");
  await expect(warning).toBeHidden();

  await dialog.getByLabel("End time").fill("19:00");
  await expect(warning).toBeVisible();
  await getButton(dialog, "Save").click();

  await expect(getVisibleText(page, /– 19:00$/)).toBeVisible();
  await expectMail(server, buyer.email, "New time for Open Decks Night");
});

test("an admin finds an order, refunds it, exports it and sees the totals", async ({
  server,
  openApp,
}) => {
  const { page, dialog } = await openEventWithSales(server, openApp, "orders");
  await page.getByLabel("Search buyers").fill("zoe");
  await expect(page.getByRole("row")).toHaveText([/Zoë Lindqvist/]);
  await expectAccessible(page);

  await getButton(page, "Refund the order of Zoë Lindqvist").click();
  await getButton(dialog, "Refund $15.00").click();

  await expect(page.getByRole("row")).toHaveText([/Refunded/]);
  expect(listRefundedAmounts(server)).toEqual([0, 1500]);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export").click(),
  ]);
  const csvText = await readFile(await download.path(), "utf8");
  expect(csvText).toMatch(/Zoë Lindqvist.*15\.00.*Refunded/);
  expect(csvText).not.toContain("Maya Okafor");

  await page.getByRole("tab", { name: "Totals" }).click();
  await expect(page.getByRole("group")).toContainText([
    /Revenue\$30.00/,
    /Refunded\$15.00/,
    /Tickets2 of 5/,
    /Checked in0 of 2/,
  ]);
  await expectAccessible(page);
});

test("free tickets count against capacity and are mailed", async ({
  server,
  openApp,
}) => {
  const { page, dialog } = await openEventWithSales(
    server,
    openApp,
    "free-tickets",
  );
  await getButton(page, "Give free tickets").click();
  await dialog.getByLabel("E-mail").fill("headliner@example.org");
  await dialog.getByLabel("Quantity").fill("3");
  await getButton(dialog, "Send tickets").click();
  await expect(getVisibleText(dialog, "Only 2 seats left.")).toBeVisible();

  await dialog.getByLabel("Quantity").fill("2");
  await getButton(dialog, "Send tickets").click();

  await expect(page.getByRole("row")).toHaveText([
    /headliner@example.org.*Issued/,
  ]);
  await expect(getButton(page, /This event is sold out/)).toBeDisabled();
  await expectMail(
    server,
    "headliner@example.org",
    "Your tickets for Open Decks Night",
  );
});

test("cancelling an event shows the amount first, then the failed refunds with Retry", async ({
  server,
  openApp,
}) => {
  const { page, dialog, buyer } = await openEventWithSales(
    server,
    openApp,
    "details",
  );
  server.paymentGateway.refundMode = "fail";
  await getButton(page, "Cancel event").click();
  await expect(getVisibleText(dialog, "3 tickets in 2 orders")).toBeVisible();
  await expect(getButton(dialog, "Cancel event")).toBeDisabled();

  await dialog
    .getByRole("checkbox", { name: /\$45.00 will be refunded/ })
    .click();
  await getButton(dialog, "Cancel event").click();

  await expect(getVisibleText(page, /^2 refunds failed/)).toBeVisible();
  server.paymentGateway.refundMode = "succeed";
  await getButton(page, "Retry the refund to Maya Okafor").click();
  await expect(getVisibleText(page, "1 of 2 card refunds done")).toBeVisible();
  await getButton(page, "Retry the refund to Zoë Lindqvist").click();
  await expect(getVisibleText(page, "2 of 2 card refunds done")).toBeVisible();
  expect(listRefundedAmounts(server)).toEqual([3000, 1500]);
  await expectMail(server, buyer.email, "Open Decks Night is cancelled");
});
