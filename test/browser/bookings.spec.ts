import { MINUTE_MS } from "@hotcue/core/time/units";
import { bookings } from "@hotcue/server/db/schema/bookings";
import { unlockLogs } from "@hotcue/server/db/schema/doors";
import { expect, type Page } from "@playwright/test";
import { insertBooking } from "../support/bookingRequests.ts";
import { createDoorScenario } from "../support/doorScenario.ts";
import { createTestStudio } from "../support/factories.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";

const OVERLAP_MESSAGE = "That time is already booked in Studio A.";

function getOption(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true });
}

test("acceptance check 8: a studio door needs a booking, enables itself 15 minutes before it and logs the unlock", async ({
  server,
  openApp,
  advanceTime,
}) => {
  const { member, studio } = await createDoorScenario(server);
  const page = await openApp(member, { path: "/doors" });
  const unlockButton = getButton(page, "Unlock Studio A");
  await expect(unlockButton).toBeDisabled();
  await expect(getVisibleText(page, "Needs a booking")).toBeVisible();

  await getButton(page, "Go back").click();
  await getButton(page, "Book a studio").click();
  await getOption(page, "12:30").click();
  await getButton(page, "Book Studio A, 12:30 – 13:30").click();
  await expect(getVisibleText(page, "My bookings · 1")).toBeVisible();
  await getButton(page, "Go back").click();
  await expect(getVisibleText(page, "Next booking · Studio A")).toBeVisible();
  await getButton(page, "All doors").click();

  await advanceTime(13 * MINUTE_MS);
  await expect(
    getVisibleText(page, "Opens at 12:15 for your booking"),
  ).toBeVisible();
  await expect(unlockButton).toBeDisabled();
  await advanceTime(2 * MINUTE_MS);
  await expect(unlockButton).toBeEnabled();
  await advanceTime(5 * MINUTE_MS);
  await unlockButton.click();

  await expect(getVisibleText(page, "Studio A unlocked")).toBeVisible();
  expect(server.lockGateway.openCount).toBe(1);
  expect(await server.database.select().from(unlockLogs)).toMatchObject([
    { userId: member.id, doorId: studio.doorId, result: "ok" },
  ]);
});

test("acceptance check 9: 18:30–19:30 is rejected as an overlap of 18:00–19:00, as is a length that runs into it", async ({
  server,
  openApp,
}) => {
  const { member, studio } = await createDoorScenario(server);
  await insertBooking(server, member, studio, "2027-03-10 18:00");
  const page = await openApp(member, { path: "/bookings" });

  await getOption(page, "18:30, yours").click();
  await expect(getVisibleText(page, OVERLAP_MESSAGE)).toBeVisible();
  await expect(getButton(page, "Book Studio A, 18:30 – 19:30")).toBeDisabled();
  await expectAccessible(page);

  await getOption(page, "17:00").click();
  await expect(getButton(page, "Book Studio A, 17:00 – 18:00")).toBeEnabled();
  await getButton(page, "Increase length").click();
  await expect(getVisibleText(page, OVERLAP_MESSAGE)).toBeVisible();
  expect(await server.database.$count(bookings)).toBe(1);
});

test("a member changes a booking after a door warning, then cancels it", async ({
  server,
  openApp,
}) => {
  const { member, studio } = await createDoorScenario(server);
  const studioB = await createTestStudio(server, { name: "Studio B" });
  await insertBooking(server, member, studio, "2027-03-10 18:00");
  const page = await openApp(member);

  await getButton(page, "My bookings").click();
  await getButton(page, "Change Studio A, Today, 18:00 – 19:00").click();
  await getOption(page, "18:30").click();
  await expect(
    getButton(page, "Change to Studio A, 18:30 – 19:30"),
  ).toBeEnabled();
  await getOption(page, "Studio B").click();
  await getOption(page, "Mon 15").click();
  await getButton(page, "Change to Studio B, 18:30 – 19:30").click();
  await expect(
    getVisibleText(
      page,
      "Studio B won't unlock for you at 18:30. Its door is not in your tier.",
    ),
  ).toBeVisible();
  await getButton(page, "Change booking").click();

  await getButton(page, "Cancel Studio B, Mon 15 Mar, 18:30 – 19:30").click();
  await getButton(page, "Cancel booking").click();

  await expect(getVisibleText(page, "No upcoming bookings")).toBeVisible();
  await expect(getVisibleText(page, "Cancelled")).toBeVisible();
  await expectAccessible(page);
  expect(await server.database.select().from(bookings)).toMatchObject([
    {
      studioId: studioB.id,
      startsAt: "2027-03-15T22:30:00.000Z",
      state: "cancelled",
    },
  ]);
});

test("the night on which clocks go back offers 50 slots, and the second 01:00 can be booked", async ({
  server,
  openApp,
}) => {
  server.setTime("2027-11-05 12:00");
  const { member } = await createDoorScenario(server);
  const page = await openApp(member, { path: "/bookings" });

  await getOption(page, "Sun 7").click();
  await getButton(page, "Show times before 10:00").click();
  await expect(
    page.getByRole("radiogroup", { name: "Start time" }).getByRole("radio"),
  ).toHaveCount(50);
  await getOption(page, "01:00 (2nd)").click();
  await getButton(page, "Book Studio A, 01:00 (2nd) – 02:00").click();

  await expect(
    getVisibleText(page, "Sun 7 Nov, 01:00 (2nd) – 02:00"),
  ).toBeVisible();
  expect(await server.database.select().from(bookings)).toMatchObject([
    { startsAt: "2027-11-07T06:00:00.000Z" },
  ]);
});
