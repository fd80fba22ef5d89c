import { expect, type Page } from "@playwright/test";
import { createDoorScenario } from "../support/doorScenario.ts";
import {
  createTestAdmin,
  createTestBooking,
  createTestEvent,
  createTestGuestPass,
  createTestMember,
  createTestTicket,
  createTestTier,
  createTestUser,
} from "../support/factories.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

function getRow(page: Page, text: string) {
  return page.getByRole("row").filter({ hasText: text });
}

async function createMemberWithBookingAndPass(
  server: Parameters<typeof createDoorScenario>[0],
) {
  const scenario = await createDoorScenario(server);
  const { member, studio } = scenario;
  await createTestBooking(server, {
    userId: member.id,
    studioId: studio.id,
    startsAt: toInstant("2027-03-10 18:00"),
  });
  await createTestGuestPass(server, { hostId: member.id });
  return scenario;
}

test("acceptance check 2: assigning Resident for 30 days activates a pending member's card", async ({
  server,
  openApp,
}) => {
  await createTestTier(server);
  const user = await createTestUser(server);
  await createTestMember(server, { displayName: "Li Wei" });
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/members?filter=pending",
  });

  await expect(page.getByRole("radio", { name: "Pending (2)" })).toBeChecked();
  await getButton(page, "Edit Maya Okafor").click();
  await page
    .getByRole("combobox", { name: "Tier" })
    .selectOption({ label: "Resident" });
  await page.getByRole("radio", { name: "30 days" }).click();
  await expectAccessible(page);
  await getButton(page, "Save").click();
  await expect(page.getByRole("radio", { name: "Pending (1)" })).toBeVisible();
  await expect(page.getByRole("row")).toHaveText([/Ada Lindgren/]);

  const cardPage = await openApp(user, { path: "/card" });
  for (const text of [
    "Resident",
    "Active",
    "Valid through 9 Apr 2027",
    "Studio A and Studio B",
  ])
    await expect(getVisibleText(cardPage, text)).toBeVisible();
});

test("adding a member with a taken address keeps the input", async ({
  server,
  openApp,
}) => {
  const admin = await createTestAdmin(server);
  const page = await openApp(admin, {
    path: "/admin/members",
    viewport: DESKTOP_VIEWPORT,
  });
  const dialog = page.getByRole("dialog");

  await getButton(page, "Add member").click();
  await dialog.getByRole("textbox", { name: "Name" }).fill("Zoë Müller");
  await dialog.getByRole("textbox", { name: "E-mail" }).fill(admin.email);
  await getButton(page, "Save").click();
  await expect(dialog).toContainText("Another member already has that");
  await dialog
    .getByRole("textbox", { name: "E-mail" })
    .fill("decks@example.org");
  await getButton(page, "Save").click();
  await expect(dialog).toBeHidden();
  await page.getByLabel("Search by name or e-mail").fill("zoe muller");

  await expect(getRow(page, "Ada Lindgren")).toBeHidden();
  await expect(getRow(page, "Zoë Müller")).toContainText("Pending");
  await expectAccessible(page);
});

test("renewing early adds to the current period", async ({
  server,
  openApp,
}) => {
  await createTestMember(server, { expiresAt: "2027-03-20" });
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/members?filter=expiring",
  });

  await getButton(page, "Edit Maya Okafor").click();
  await getButton(page, "Renew").click();
  await page.getByRole("radio", { name: "1 year" }).click();
  await getButton(page, "Renew").click();
  await expect(getVisibleText(page, "No members match")).toBeVisible();
  await page.getByRole("radio", { name: "All (2)" }).click();

  await expect(getRow(page, "Maya Okafor")).toContainText("20 Mar 2028");
});

test("saving the form keeps another admin's edit of a different field", async ({
  server,
  openApp,
}) => {
  const admin = await createTestAdmin(server);
  const member = await createTestMember(server);
  const page = await openApp(admin, { path: "/admin/members" });

  await getButton(page, "Edit Maya Okafor").click();
  await page
    .getByRole("combobox", { name: "Role" })
    .selectOption({ label: "Staff" });
  await server.sendRequest(admin, `PATCH /admin/users/${member.id}`, {
    expiresAt: "2027-12-24",
  });
  await getButton(page, "Save").click();

  await expect(getRow(page, "Maya Okafor")).toContainText(/Staff.*24 Dec 2027/);
});

test("a suspension shows its counts first and lasts until the member is reinstated", async ({
  server,
  openApp,
}) => {
  const { member } = await createMemberWithBookingAndPass(server);
  const page = await openApp(await createTestAdmin(server), {
    path: `/admin/members/${member.id}`,
  });
  const dialog = page.getByRole("dialog");
  const frontDoor = page.getByRole("group", { name: "Front door" });

  await getButton(page, "Suspend").click();
  await expect(dialog).toContainText(
    "This cancels 1 future booking and revokes 1 guest pass.",
  );
  await getButton(dialog, "Suspend").click();
  await expect(frontDoor).toContainText("No access");
  const cardPage = await openApp(member, { path: "/card" });
  await expect(getVisibleText(cardPage, "Suspended")).toBeVisible();

  await getButton(page, "Reinstate").click();
  await getButton(dialog, "Reinstate").click();
  await expect(frontDoor).toContainText("Can unlock");
  await page.getByRole("radio", { name: "Guest passes" }).click();
  await expect(getRow(page, "Noor Haddad")).toContainText("Revoked");
});

test("the member page shows door conditions and history, and signs devices out", async ({
  server,
  openApp,
}) => {
  const { member, officeDoor } = await createMemberWithBookingAndPass(server);
  const event = await createTestEvent(server);
  await createTestTicket(server, { eventId: event.id, ownerId: member.id });
  await server.sendRequest(member, `POST /doors/${officeDoor.id}/unlock`);
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/members",
    viewport: DESKTOP_VIEWPORT,
  });

  await getButton(page, "Open Maya Okafor").click();
  await expect(
    page
      .getByRole("group", { name: "Studio A" })
      .getByRole("img", { name: "fails" }),
  ).toHaveAccessibleName("Booking: fails");
  await expectAccessible(page);
  await getButton(page, "Sign out devices").click();
  await getButton(page.getByRole("dialog"), "Sign out devices").click();

  for (const [name, expectedText] of [
    ["Unlocks", "Not in your tier"],
    ["Bookings", "18:00 – 19:00"],
    ["Guest passes", "Noor Haddad"],
    ["Orders", "Open Decks Night"],
    ["Changes", "Signed out the member's devices"],
  ]) {
    await page.getByRole("tab", { name }).click();
    await expect(getRow(page, expectedText)).toBeVisible();
  }
  expect((await server.sendRequest(member, "GET /me")).statusCode).toBe(401);
});

test("the next page of members starts at its first row", async ({
  server,
  openApp,
}) => {
  for (let index = 10; index < 50; index += 1)
    await createTestUser(server, { displayName: `Member ${index}` });
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/members",
  });

  await getButton(page, "Next").click();

  await expect(getButton(page, "Open Member 29")).toBeInViewport();
  await expect(getVisibleText(page, "21 – 40 of 41")).toBeVisible();
});
