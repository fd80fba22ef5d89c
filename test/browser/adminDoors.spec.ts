import { expect } from "@playwright/test";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestAdmin } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("an admin adds a door with a listed lock, then removes it", async ({
  server,
  openApp,
}) => {
  const admin = await createTestAdmin(server);
  const page = await openApp(admin, {
    path: "/admin/doors",
    viewport: DESKTOP_VIEWPORT,
  });

  await getButton(page, "Add door").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Lab");
  await page
    .getByRole("combobox", { name: "Lock" })
    .selectOption({ label: "Lab lock" });
  await expectAccessible(page);
  await getButton(page, "Save").click();

  await expect(getButton(page, "Edit Lab")).toBeVisible();
  expect(
    (await server.sendRequest(admin, "GET /admin/doors")).body.items,
  ).toMatchObject([{ name: "Lab", lockDeviceId: "lock.lab" }]);

  await getButton(page, "Remove Lab").click();
  await getButton(page, "Remove").click();

  await expect(getVisibleText(page, "No doors yet")).toBeVisible();
});

test("a disabled door refuses members with the admin's reason until it is enabled", async ({
  server,
  openApp,
}) => {
  const { member } = await createDoorScenario(server);
  const adminPage = await openApp(await createTestAdmin(server), {
    path: "/admin/doors",
  });

  await getButton(adminPage, "Disable Front door").click();
  await adminPage.getByLabel("Reason").fill("Wet paint");
  await getButton(adminPage, "Disable door").click();
  await expect(getButton(adminPage, "Enable Front door")).toBeVisible();
  await expectAccessible(adminPage);

  const memberPage = await openApp(member, { path: "/doors" });
  await expect(getVisibleText(memberPage, "Closed: Wet paint")).toBeVisible();
  await expect(getButton(memberPage, "Unlock Front door")).toBeDisabled();

  await getButton(adminPage, "Enable Front door").click();
  await expect(getButton(adminPage, "Disable Front door")).toBeVisible();
  await memberPage.reload();
  await expect(getButton(memberPage, "Unlock Front door")).toBeEnabled();
});
