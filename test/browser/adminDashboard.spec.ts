import { expect } from "@playwright/test";
import { orders } from "@hotcue/server/db/schema/ticketing";
import {
  createTestAdmin,
  createTestBooking,
  createTestEvent,
  createTestMember,
  createTestStudio,
  createTestUser,
  insertTestRow,
} from "../support/factories.ts";
import { createTestScanLog } from "../support/logFactories.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("at 01:00 the dashboard shows the night's arrivals, the charts and the pending members", async ({
  server,
  openApp,
}) => {
  server.setTime("2027-03-11 01:00");
  const admin = await createTestAdmin(server, { status: "active" });
  const { id: userId } = await createTestMember(server, {
    expiresAt: "2027-03-15",
  });
  await createTestUser(server, { displayName: "Nina Kowalski" });
  await createTestScanLog(server, "2027-03-10 22:00", {
    staffId: admin.id,
    userId,
  });
  await createTestBooking(server, {
    userId,
    studioId: (await createTestStudio(server)).id,
    startsAt: toInstant("2027-03-01 18:00"),
  });
  await insertTestRow(server, orders, {
    userId,
    eventId: (await createTestEvent(server, { sold: 2 })).id,
    quantity: 2,
    amountCents: 3000,
    currency: "USD",
    state: "paid",
    createdAt: toInstant("2027-03-09 23:30"),
  });
  const page = await openApp(admin, {
    path: "/admin/dashboard",
    viewport: DESKTOP_VIEWPORT,
  });

  await expect(getVisibleText(page, "Since 06:00 yesterday")).toBeVisible();
  await expect(page.getByLabel("Members: 1")).toBeVisible();
  await expect(
    page.getByRole("img", {
      name: /Ticket sales: \$30\.00 from 2 paid tickets.*Tuesday 9 March/,
    }),
  ).toBeVisible();
  await expect(
    page.getByRole("img", { name: /Studio use: 1 h booked/ }),
  ).toBeVisible();
  await expect(getButton(page, /^Expiring soon.* 1$/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("radio", { name: "7 days" }).click();
  await expect(getVisibleText(page, "No studio sessions")).toBeVisible();
  await page.getByRole("radio", { name: "30 days" }).click();
  await getButton(page, "Ticket sales by day").click();
  await expect(page.getByRole("dialog")).toContainText(
    /Tue 9 Mar2 paid, 0 free, \$30\.00.*Wed 10 Feb/,
  );
  await expectAccessible(page);
  await getButton(page, "Close").click();

  await getButton(page, /^Pending.* 1$/).click();
  await expect(
    page.getByRole("row").filter({ has: page.getByRole("cell") }),
  ).toHaveText([/Nina Kowalski/]);
});

test("the checklist leads the first admin through setup, then disappears", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestAdmin(server), {
    viewport: DESKTOP_VIEWPORT,
  });
  await expect(getVisibleText(page, "0 of 4 done")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /Add your doors/).click();
  await getButton(page, "Add door").click();
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Lab");
  await page
    .getByRole("combobox", { name: "Lock" })
    .selectOption({ label: "Lab lock" });
  await getButton(page, "Save").click();
  await expect(getButton(page, "Edit Lab")).toBeVisible();
  await page.goBack();
  await expect(getButton(page, /Add your doors.*Done/)).toBeVisible();

  for (const [title, path] of [
    [/Create a tier.*Next/, /admin\/tiers$/],
    [/Add your studios/, /admin\/studios$/],
    [/Bring in your members/, /admin\/members$/],
  ]) {
    await getButton(page, title).click();
    await expect(page).toHaveURL(path);
    await page.goBack();
  }

  await createTestStudio(server);
  await createTestMember(server);
  const progressResponse = page.waitForResponse(/admin\/setup/);
  await page.goto(`${server.url}/app/admin/dashboard`);
  await progressResponse;
  await expect(getVisibleText(page, "No tickets sold")).toBeVisible();
  await expect(getVisibleText(page, "Set up your venue")).toBeHidden();
});
