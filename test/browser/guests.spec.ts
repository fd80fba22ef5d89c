import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { expect, type Page } from "@playwright/test";
import { createTestGuestPass, createTestMember } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { listShares } from "./support/share.ts";

/** The swipe adds a second "Revoke" label to the only pass when its module has loaded. */
function waitForSwipeModule(page: Page) {
  return expect(page.getByText("Revoke", { exact: true })).toHaveCount(2);
}

test("acceptance check 3: with 2 of 2 passes used, Invite names the monthly limit", async ({
  server,
  openApp,
}) => {
  const host = await createTestMember(server);
  await createTestGuestPass(server, { hostId: host.id });
  await createTestGuestPass(server, { hostId: host.id, state: "revoked" });
  const page = await openApp(host, { path: "/guests" });
  await expect(
    getVisibleText(page, "0 of 2 passes left this month"),
  ).toBeVisible();
  await expect(getVisibleText(page, "Revoked")).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Invite").click();

  await expect(page.getByRole("dialog")).toContainText(
    "You've reached your monthly limit of 2 guest passes. You can invite again on 1 Apr.",
  );
});

test("on a phone in Tokyo, where it is 13 June, an unchanged visit date is 12 June everywhere", async ({
  server,
  openApp,
}) => {
  server.setTime("2027-06-12 21:00");
  const page = await openApp(await createTestMember(server), {
    path: "/guests",
    timezoneId: "Asia/Tokyo",
  });
  await expect(getVisibleText(page, "No guest passes yet.")).toBeVisible();

  await getButton(page, "Invite").click();
  await expect(page.getByLabel("Visit date")).toHaveValue("2027-06-12");
  await page.getByLabel("Guest name").fill("Zoë Adler");
  await getButton(page, "Create pass").dblclick();

  await expect(
    page.getByRole("group", { name: "Pass for Zoë Adler" }),
  ).toContainText("Today");
  const passes = await server.database.select().from(guestPasses);
  expect(passes).toMatchObject([{ visitDate: "2027-06-12" }]);
  expect(await listShares(page)).toMatchObject([
    {
      text: expect.stringContaining("Saturday 12 June"),
      url: `${server.url}/pass/${passes[0].code}`,
    },
  ]);
  await waitForSwipeModule(page);
  await getButton(page, "Open pass for Zoë Adler").click();
  await expect(
    page.getByText("Saturday 12 June, until midnight"),
  ).toBeVisible();
});

test("a long name and a past date are refused by their fields, and the form keeps its input", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestMember(server), {
    path: "/guests",
  });
  await getButton(page, "Invite").click();
  await page.getByLabel("Guest name").fill("x".repeat(61));
  await page.getByLabel("Visit date").fill("2027-03-09");
  await page.getByLabel("Note").fill("Plays at nine");

  await getButton(page, "Create pass").click();
  await expect(
    getVisibleText(page, "Guest name can have at most 60 characters."),
  ).toBeVisible();
  await page.getByLabel("Guest name").fill("Zoë Adler");
  await getButton(page, "Create pass").click();

  await expect(getVisibleText(page, /That date is in the past/)).toBeVisible();
  await expect(page.getByLabel("Note")).toHaveValue("Plays at nine");
  await expectAccessible(page);
});

test("swiping a pass asks before revoking it, and the pass still counts", async ({
  server,
  openApp,
}) => {
  const host = await createTestMember(server);
  await createTestGuestPass(server, { hostId: host.id });
  const page = await openApp(host, { path: "/guests" });
  const card = page.getByRole("group", { name: "Pass for Noor Haddad" });
  await waitForSwipeModule(page);

  await card.hover({ position: { x: 260, y: 8 } });
  const { x, y } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 8, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole("dialog")).toContainText(
    "still counts toward your monthly limit",
  );
  await getButton(page, "Revoke pass").click();

  await expect(card).toContainText("Revoked");
  await expect(
    getVisibleText(page, "1 of 2 passes left this month"),
  ).toBeVisible();
});
