import { expect } from "@playwright/test";
import { insertBooking, requestBooking } from "../support/bookingRequests.ts";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestAdmin } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import { DESKTOP_VIEWPORT } from "./support/viewports.ts";

test("an admin adds a studio and removes another", async ({
  server,
  openApp,
}) => {
  const { member, frontDoor } = await createDoorScenario(server);
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/studios",
  });

  await getButton(page, "Add studio").click();
  await page.getByLabel("Name", { exact: true }).fill("Vinyl booth");
  await page.getByRole("combobox", { name: "Door" }).selectOption("Front door");
  await getButton(page, "Save").click();
  await expect(
    page.getByRole("row").filter({ hasText: "Vinyl booth" }),
  ).toContainText("Front door");
  await getButton(page, "Remove Studio A").click();
  await expect(
    getVisibleText(page, /upcoming bookings are cancelled/),
  ).toBeVisible();
  await getButton(page, "Remove").click();

  await expect(getVisibleText(page, "The studio was removed")).toBeVisible();
  const { body } = await server.sendRequest(member, "GET /studios");
  expect(body.items).toMatchObject([
    { name: "Vinyl booth", doorId: frontDoor.id },
  ]);
});

test("an admin cancels a booking from the agenda, and its member sees the reason", async ({
  server,
  openApp,
}) => {
  const { member, studio } = await createDoorScenario(server);
  await insertBooking(server, member, studio, "2027-03-11 18:00");
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/bookings",
  });
  await expect(getVisibleText(page, "No bookings on this day.")).toBeVisible();

  await getButton(page, "Next day").click();
  await getButton(
    page,
    "Cancel the booking of Maya Okafor, 18:00 – 19:00",
  ).click();
  await getButton(page, "Cancel booking").click();
  await expect(getVisibleText(page, "Reason is required.")).toBeVisible();
  await page.getByLabel("Reason").fill("Broken monitor");
  await getButton(page, "Cancel booking").click();

  await expect(getVisibleText(page, "Cancelled")).toBeVisible();
  const memberPage = await openApp(member, { path: "/bookings?tab=mine" });
  await expect(
    getVisibleText(memberPage, "Cancelled by the venue: Broken monitor"),
  ).toBeVisible();
});

test("an admin sees what a closure cancels, closes the studio and reopens it", async ({
  server,
  openApp,
}) => {
  const { member, studio } = await createDoorScenario(server);
  for (const time of ["14:00", "20:00"])
    await insertBooking(server, member, studio, `2027-03-10 ${time}`);
  const page = await openApp(await createTestAdmin(server), {
    path: "/admin/bookings",
    viewport: DESKTOP_VIEWPORT,
  });

  await getButton(page, "Close a studio").click();
  await page.getByRole("combobox", { name: "Studio" }).selectOption("Studio A");
  await expect(getVisibleText(page, /This cancels 2 bookings\./)).toBeVisible();
  await page.getByLabel("Until date").fill("2027-03-10");
  await page.getByLabel("Until time").fill("18:00");
  await expect(getVisibleText(page, /This cancels 1 booking\./)).toBeVisible();
  await page.getByLabel("Reason").fill("Water leak");
  await getButton(page, "Close studio").click();

  await expect(
    getVisibleText(page, "14:00 – 15:00 · Water leak"),
  ).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => server.inbox.listMessages(member.email))
    .toMatchObject([
      { subject: "Booking cancelled: Studio A, Wed 10 Mar, 14:00 – 15:00" },
    ]);

  await getButton(page, /^Reopen Studio A/).click();
  await getButton(page, "Reopen").click();

  await expect(
    getVisibleText(page, "Every studio is open for booking."),
  ).toBeVisible();
  const { body } = await requestBooking(
    server,
    member,
    studio,
    "2027-03-10 14:00",
  );
  expect(body.state).toBe("confirmed");
});
