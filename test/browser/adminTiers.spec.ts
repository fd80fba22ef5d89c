import { expect } from "@playwright/test";
import {
  createTestAdmin,
  createTestDoor,
  createTestMember,
  createTestStudio,
  createTestTier,
} from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("an admin adds a tier with a booked door and hours past midnight", async ({
  server,
  openApp,
}) => {
  const admin = await createTestAdmin(server);
  const { doorId } = await createTestStudio(server);
  const page = await openApp(admin, { viewport: DESKTOP_VIEWPORT });
  await getButton(page, "Tiers").click();
  await expect(getVisibleText(page, "No tiers yet")).toBeVisible();

  await getButton(page, "Add tier").click();
  await page.getByLabel("Privileges").fill("Late sessions\nGear locker");
  await page.getByLabel("Guest passes a month").fill("4");
  await page.getByRole("checkbox", { name: "Studio A" }).click();
  await page
    .getByRole("checkbox", { name: "Studio A needs a booking" })
    .press("Space");
  await page.getByLabel("Friday start").fill("20:00");
  await page.getByLabel("Friday end").fill("02:00");
  await getButton(page, "Save").click();
  await expect(getVisibleText(page, "Name is required.")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Name" }).fill("Night Owl");
  await page.keyboard.press("Enter");

  await expect(getButton(page, "Edit Night Owl")).toBeVisible();
  await expectAccessible(page);
  expect(
    (await server.sendRequest(admin, "GET /admin/tiers")).body.items,
  ).toMatchObject([
    {
      privileges: ["Late sessions", "Gear locker"],
      guestPassesPerMonth: 4,
      doorIds: [doorId],
      requiresBookingForDoorIds: [doorId],
      accessHours: expect.arrayContaining([
        { weekday: 5, start: "20:00", end: "02:00" },
      ]),
    },
  ]);
});

test("a tier edited on a phone shows on its member's card", async ({
  server,
  openApp,
}) => {
  const member = await createTestMember(server);
  const adminPage = await openApp(await createTestAdmin(server), {
    path: "/admin/tiers",
  });

  await getButton(adminPage, "Edit Resident").click();
  await adminPage.getByLabel("Privileges").fill("Roof terrace");
  await getButton(adminPage, "Save").click();
  await expect(getVisibleText(adminPage, "Changes saved")).toBeVisible();

  await expect(
    getVisibleText(await openApp(member, { path: "/card" }), "Roof terrace"),
  ).toBeVisible();
});

test("saving a tier keeps another admin's edit of its other fields", async ({
  server,
  openApp,
}) => {
  const admin = await createTestAdmin(server);
  const door = await createTestDoor(server);
  const tier = await createTestTier(server, { doorIds: [door.id] });
  const page = await openApp(admin, { path: "/admin/tiers" });
  await getButton(page, "Edit Resident").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Night Owl");

  await server.sendRequest(admin, `PATCH /admin/tiers/${tier.id}`, {
    doorIds: [],
  });
  await getButton(page, "Save").click();

  await expect(page.getByRole("row", { name: "Night Owl" })).toContainText(
    "0 doors",
  );
});

test("closing a changed tier form asks before discarding", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/tiers",
  });
  await getButton(page, "Add tier").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Night Owl");

  await getButton(page, "Cancel").click();
  await getButton(page, "Keep editing").click();

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue(
    "Night Owl",
  );
});

test("a member who opens an admin link gets Home", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestMember(server), {
    path: "/admin/tiers",
    viewport: DESKTOP_VIEWPORT,
  });

  await expect(getButton(page, "Show card")).toBeVisible();
  await expect(getButton(page, "Tiers")).toBeHidden();
});
