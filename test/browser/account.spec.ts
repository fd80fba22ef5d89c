import { expect } from "@playwright/test";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";

test("a notification toggle survives a reload", async ({ server, openApp }) => {
  const member = await createTestMember(server);
  const page = await openApp(member, { path: "/settings" });

  await page.getByRole("switch", { name: "Event today" }).click();
  await expect
    .poll(
      async () =>
        (await server.sendRequest(member, "GET /me")).body.user
          .notificationSettings,
    )
    .toMatchObject({ eventToday: false, guestArrived: true });

  await page.reload();
  await expect(
    page.getByRole("switch", { name: "Event today" }),
  ).not.toBeChecked();
});

test("deletion lists the tickets that will be lost, then signs out", async ({
  server,
  openApp,
}) => {
  const member = await createTestMember(server);
  await createTestTicket(server, {
    ownerId: member.id,
    eventId: (await createTestEvent(server)).id,
  });
  const page = await openApp(member, { path: "/settings" });

  await getButton(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText(
    "Open Decks Night1 ticket",
  );
  await expectAccessible(page);
  await getButton(page, "Delete for good").click();

  await expect(getButton(page, "Send code")).toBeVisible();
  expect((await server.sendRequest(member, "GET /me")).statusCode).toBe(401);
});

test("the only admin is told why they cannot delete their account", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestAdmin(server), {
    path: "/settings",
  });
  await getButton(page, "Delete account").click();
  await expect(getVisibleText(page, /only admin/)).toBeVisible();
  await expect(getButton(page, "Delete for good")).toBeDisabled();
});

test("the privacy page names the venue and links to account deletion", async ({
  server,
  openPage,
}) => {
  const page = await openPage(`${server.url}/privacy`);
  await expect(page.getByRole("heading", { level: 1 })).toContainText(
    server.context.config.venue.name,
  );
  await expect(page.getByRole("link")).toHaveAttribute("href", "/app/settings");
  await expectAccessible(page);
});
