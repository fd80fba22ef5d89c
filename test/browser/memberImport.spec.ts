import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import {
  createTestAdmin,
  createTestMember,
  createTestTier,
} from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { chooseImportFile } from "./support/memberImport.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("an import names each error, then saves the corrected file", async ({
  server,
  openApp,
}) => {
  await createTestTier(server);
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/members",
  });
  const dialog = page.getByRole("dialog");
  const csv =
    "Email;Name;Plan;Expires\nzoe@example.org;Zoë;Resident;01/02/2028\nli@example.org;Li Wei;Gold;\n";
  await getButton(page, "Import").click();

  await chooseImportFile(page, Buffer.from(csv, "latin1"));
  await expect(dialog).toContainText("not UTF-8");

  await chooseImportFile(page, csv);
  await expect(dialog).toContainText(
    /Row 2.*1 Feb 2028 or 2 Jan 2028.*Row 3.*no tier called “Gold”/,
  );
  await expect(getButton(dialog, /^Import/)).toBeHidden();

  await chooseImportFile(
    page,
    csv.replace("01/02/2028", "1 Feb 2028").replace("Gold", "resident"),
  );
  await expect(dialog).toContainText(/no expiry date.*Row 3/);
  await expectAccessible(page);
  await getButton(page, "Import 2 members").click();

  await expect(page.getByRole("row").filter({ hasText: "Zoë" })).toContainText(
    /Resident.*Active.*1 Feb 2028/,
  );
});

test("the downloaded export imports as no changes", async ({
  server,
  openApp,
}) => {
  await createTestMember(server, { displayName: "=Zoë" });
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/members",
    viewport: DESKTOP_VIEWPORT,
  });

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export").click(),
  ]);
  const csv = await readFile(await download.path());
  await getButton(page, "Import").click();
  await chooseImportFile(page, csv);

  expect(download.suggestedFilename()).toBe("members-2027-03-10.csv");
  expect(csv.toString()).toContain(`"'=Zoë",Resident`);
  await expect(
    page.getByRole("listitem", { name: "Unchanged: 2" }),
  ).toBeVisible();
  await expect(page.getByRole("dialog")).toContainText("No changes.");
});
