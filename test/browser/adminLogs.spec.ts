import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import {
  createTestAdmin,
  createTestDoor,
  createTestMember,
} from "../support/factories.ts";
import {
  createTestAuditLog,
  createTestScanLog,
  createTestUnlockLog,
} from "../support/logFactories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import type { BrowserServer } from "./support/browserServer.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

async function createLogScenario(server: BrowserServer) {
  const admin = await createTestAdmin(server);
  const door = await createTestDoor(server);
  for (const displayName of ["Zoë Lind", "Omar Farouk"]) {
    const { id: userId } = await createTestMember(server, { displayName });
    const references = {
      userId,
      staffId: admin.id,
      adminId: admin.id,
      doorId: door.id,
    };
    await createTestScanLog(server, "2027-03-09 23:30", references);
    await createTestScanLog(server, "2027-03-10 00:30", {
      ...references,
      result: "not_allowed",
      reason: "Membership has expired",
    });
    await createTestUnlockLog(server, "2027-03-08 18:00", references);
    await createTestAuditLog(server, "2027-03-01 10:00", references);
  }
  return admin;
}

test("an admin follows one member through the logs and exports the filtered scans", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createLogScenario(server), {
    path: "/admin/logs",
    viewport: DESKTOP_VIEWPORT,
  });
  const rows = page.getByRole("row").filter({ has: page.getByRole("cell") });
  await expect(rows).toHaveCount(4);
  await expectAccessible(page);

  await page.getByLabel("Find a member").fill("zoe");
  await getButton(page, /^Zoë Lind/).click();
  await expect(rows).toHaveText([/Today, 00:30/, /Yesterday, 23:30/]);
  await getButton(page, "Filters").click();
  await page.getByLabel("Result").selectOption({ label: "All refusals" });
  await getButton(page, "Apply").click();
  await expect(rows).toHaveText([/Membership has expired/]);

  const download = page.waitForEvent("download");
  await getButton(page, "Export").click();
  const csvText = await readFile(await (await download).path(), "utf8");
  expect(csvText.trim().split("\r\n").slice(1)).toEqual([
    "2027-03-10 00:30,Zoë Lind,Card,,,Not allowed,Membership has expired,Scanned,Ada Lindgren",
  ]);

  await page.getByRole("tab", { name: "Unlocks" }).click();
  await expect(rows).toHaveText([/Front door.*Mon 8 Mar, 18:00.*Unlocked/]);
  await page.getByRole("tab", { name: "Changes" }).click();
  await expect(rows).toHaveText([/Changed member: name.*Ada Lindgren/]);
  await getButton(page, "Remove filter: Zoë Lind").click();
  await getButton(
    rows.filter({ hasText: "Omar Farouk" }),
    "Open member",
  ).click();
  await expect(
    page.getByRole("heading", { name: "Omar Farouk" }),
  ).toBeVisible();
});

test("a reversed date range is refused by its field, and an empty result says so", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createLogScenario(server), {
    path: "/admin/logs?tab=unlocks",
  });

  await getButton(page, "Filters").click();
  await page
    .getByRole("combobox", { name: "Door" })
    .selectOption({ label: "Front door" });
  await page.getByLabel("First day").fill("2027-03-09");
  await page.getByLabel("Last day").fill("2027-03-08");
  await getButton(page, "Apply").click();
  await expect(
    getVisibleText(page, "The last day can't be before the first day."),
  ).toBeVisible();

  await page.getByLabel("Last day").fill("2027-03-09");
  await getButton(page, "Apply").click();
  await expect(getVisibleText(page, "Nothing matches")).toBeVisible();
  await getButton(page, "Remove filter: From 9 Mar 2027").click();
  await expect(page.getByRole("row")).toHaveCount(2);
  await expectAccessible(page);
});
