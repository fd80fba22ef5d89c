import { expect, type Page } from "@playwright/test";
import {
  createTestBooking,
  createTestEvent,
  createTestGuestPass,
  createTestMember,
  createTestStudio,
  createTestTicket,
  createTestTier,
} from "../support/factories.ts";
import { createTestSlot } from "../support/scheduleFactories.ts";
import { placeOrder } from "../support/ticketing.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import {
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
} from "./support/viewports.ts";

/** Returns a name of the maximum length with no line-break opportunity. */
function createLongName(prefix: string) {
  return prefix.padEnd(60, "Wolfeschlegelstein");
}

/** Returns the member, and for each screen's path a text that it shows once loaded. */
async function createLongNameScenario(server) {
  const studio = await createTestStudio(server, {
    name: createLongName("Studio"),
  });
  const tier = await createTestTier(server, {
    name: createLongName("Tier"),
    privileges: [createLongName("Privilege")],
    doorIds: [studio.doorId],
  });
  const member = await createTestMember(server, {
    displayName: createLongName("Member"),
    tierId: tier.id,
  });
  const event = await createTestEvent(server, {
    title: createLongName("Event"),
  });
  const otherEvent = await createTestEvent(server, {
    title: createLongName("Order"),
  });
  const { body: order } = await placeOrder(server, member, otherEvent);
  for (const { id: eventId } of [event, event, otherEvent])
    await createTestTicket(server, { ownerId: member.id, eventId });
  await createTestBooking(server, {
    userId: member.id,
    studioId: studio.id,
    startsAt: toInstant("2027-03-10 18:00"),
  });
  await createTestGuestPass(server, {
    hostId: member.id,
    guestName: createLongName("Guest"),
    note: createLongName("Note"),
  });
  await createTestSlot(server, {
    performerName: createLongName("Performer"),
    room: createLongName("Room"),
  });
  const expectedTexts = {
    "/": createLongName("Performer"),
    "/guests": createLongName("Guest"),
    "/events": event.title,
    [`/events/${event.id}`]: event.title,
    [`/orders/${order.id}`]: otherEvent.title,
    "/schedule": createLongName("Performer"),
    "/card": createLongName("Privilege"),
    "/tickets": event.title,
    "/bookings": "Yours",
    "/bookings?tab=mine": studio.name,
    "/doors": studio.name,
    "/settings": member.email,
  };
  return { member, expectedTexts };
}

/** Lists the texts that extend past the viewport's sides, other than in a row of chips, which scrolls. */
function listOverflowingTexts(page: Page) {
  return page.locator("[dir=auto]:visible").evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          (left < 0 || right > window.innerWidth) &&
          !element.closest("[role=radiogroup], [role=navigation]")
        );
      })
      .map((element) => element.textContent),
  );
}

for (const viewport of [
  SMALL_PHONE_VIEWPORT,
  PHONE_VIEWPORT,
  DESKTOP_VIEWPORT,
]) {
  test(`at ${viewport.width} px with long names, every member screen is accessible and fits`, async ({
    server,
    openApp,
  }) => {
    const { member, expectedTexts } = await createLongNameScenario(server);
    const page = await openApp(member, { viewport });

    for (const [path, expectedText] of Object.entries(expectedTexts)) {
      await test.step(path, async () => {
        await page.goto(`/app${path}`);
        await page.getByRole("main").getByText(expectedText).first().waitFor();
        await expectAccessible(page);
        expect(await listOverflowingTexts(page)).toEqual([]);
      });
    }
  });
}

test("the Tab key skips the closed menu and hidden tabs, and enters the open menu", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createTestMember(server));
  async function listFocusedTexts() {
    const texts: string[] = [];
    for (let pressIndex = 0; pressIndex < 15; pressIndex += 1) {
      await page.keyboard.press("Tab");
      texts.push(...(await page.locator(":focus").allTextContents()));
    }
    return texts.join();
  }

  await page.getByRole("tab", { name: "Schedule" }).press("Enter");
  await getButton(page, "See the week").waitFor();
  expect(await listFocusedTexts()).not.toMatch(/Show card|Membership card/);

  await getButton(page, "Open menu").press("Enter");
  const menuTexts = await listFocusedTexts();
  expect(menuTexts).toContain("Membership card");
  expect(menuTexts).not.toContain("See the week");
});
