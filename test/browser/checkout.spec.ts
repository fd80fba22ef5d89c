import { PAYMENT_CANCELLED_MESSAGE } from "@hotcue/core/rules/orders";
import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import { orders, tickets } from "@hotcue/server/db/schema/ticketing";
import { expect } from "@playwright/test";
import { createTestEvent, createTestMember } from "../support/factories.ts";
import { chargeCard, placeOrder } from "../support/ticketing.ts";
import { toInstant } from "../support/venueTime.ts";
import { expectAccessible } from "./support/accessibility.ts";
import { getButton, getVisibleText } from "./support/actions.ts";
import { test } from "./support/browserTest.ts";
import {
  clickIdleButton,
  openCheckoutPage,
  submitCard,
} from "./support/checkout.ts";
import { captureQrCode } from "./support/qrCode.ts";

test("a member finds an event, pays and has tickets that work offline", async ({
  server,
  openApp,
}) => {
  await createTestEvent(server, { priceCents: 0, sold: 100 });
  await createTestEvent(server, {
    title: "Dubplate Special",
    startsAt: toInstant("2027-03-12 22:00"),
  });
  const page = await openApp(await createTestMember(server), {
    path: "/events",
  });
  await expect(page.getByRole("article")).toHaveText([
    /On now.*Sold out.*Open Decks Night.*Free/,
    /100 seats left.*Fri 12 Mar, 22:00 – 04:00.*\$15.00/,
  ]);
  await expectAccessible(page);

  await page.getByLabel("Search events").fill("dub");
  await expect(page.getByRole("article")).toHaveCount(1);
  await getButton(page, "Get tickets for Dubplate Special").click();
  await getButton(page, "Increase quantity").click();
  await expectAccessible(page);
  await openCheckoutPage(page);
  await submitCard(page);

  await expect(
    getVisibleText(page, /You paid \$30.00 for 2 tickets/),
  ).toBeVisible();
  await captureQrCode(page);
  await expectAccessible(page);
  await page.context().setOffline(true);
  await getButton(page, "Go back").click();
  await getButton(page, "My tickets · 2").click();
  await getButton(page, "Next ticket").click();
  expect((await captureQrCode(page)).text).toMatch(/^ticket:/);
});

test("acceptance check 6: of two members who buy the last seat at once, one is told that it is sold out", async ({
  server,
  openApp,
}) => {
  const event = await createTestEvent(server, { capacity: 1 });
  const options = { path: `/events/${event.id}` };
  const pages = [
    await openApp(await createTestMember(server), options),
    await openApp(await createTestMember(server), options),
  ];
  const heldRoutes = [];
  for (const page of pages) {
    await page.route("**/orders", (route) =>
      route.request().method() === "POST"
        ? heldRoutes.push(route)
        : route.fallback(),
    );
    await clickIdleButton(page, /^Pay/);
  }
  await expect.poll(() => heldRoutes.length).toBe(2);

  const statusCodes = await Promise.all(
    heldRoutes.map(async (route) => {
      await route.continue();
      return (await route.request().response()).status();
    }),
  );

  expect([...statusCodes].sort()).toEqual([200, 409]);
  const [buyerPage, refusedPage] = [200, 409].map((statusCode) =>
    heldRoutes[statusCodes.indexOf(statusCode)].request().frame().page(),
  );
  await expect(getButton(refusedPage, /This event is sold out/)).toBeDisabled();
  await submitCard(buyerPage);
  await expect(getVisibleText(buyerPage, "You're going!")).toBeVisible();
  expect(await server.database.$count(tickets)).toBe(1);
});

test("acceptance check 7: a declined card fails the order, releases the seats and creates no ticket", async ({
  server,
  openApp,
}) => {
  const event = await createTestEvent(server, { capacity: 2 });
  const page = await openApp(await createTestMember(server), {
    path: `/events/${event.id}`,
  });
  await getButton(page, "Increase quantity").click();
  await openCheckoutPage(page);

  await submitCard(page, TEST_CARDS.declined);

  await expect(getVisibleText(page, "Your card was declined.")).toBeVisible();
  expect(await server.database.select().from(orders)).toMatchObject([
    { state: "failed" },
  ]);
  expect(await server.database.$count(tickets)).toBe(0);
  await expectAccessible(page);

  await getButton(page, "Try again").click();
  await expect(getVisibleText(page, "2 seats left")).toBeVisible();
  await openCheckoutPage(page);
  await submitCard(page);
  await expect(getVisibleText(page, "Ticket 1 of 2")).toBeVisible();
});

test("after Back from the payment page, the buyer continues or cancels the same order", async ({
  server,
  openApp,
}) => {
  const { id } = await createTestEvent(server);
  const page = await openApp(await createTestMember(server), {
    path: `/events/${id}`,
  });
  await openCheckoutPage(page);
  const checkoutUrl = page.url();

  await page.goBack();
  await expect(getVisibleText(page, /Seats held for/)).toBeVisible();
  await expect(getButton(page, /^Pay/)).toBeHidden();
  await getButton(page, "View order").click();
  await clickIdleButton(page, "Continue payment");
  await expect(page).toHaveURL(checkoutUrl);

  await page.goBack();
  await getButton(page, "Cancel order").click();
  await getButton(page.getByRole("dialog"), "Cancel order").click();
  await expect(getVisibleText(page, PAYMENT_CANCELLED_MESSAGE)).toBeVisible();
  expect(server.paymentGateway.listPayments()).toMatchObject([
    { status: "failed" },
  ]);
});

test("Home finds a payment whose webhook never arrived", async ({
  server,
  openApp,
}) => {
  const member = await createTestMember(server);
  const { body: order } = await placeOrder(
    server,
    member,
    await createTestEvent(server),
    2,
  );
  const page = await openApp(member);
  await expect(getVisibleText(page, "Waiting for your payment")).toBeVisible();

  chargeCard(server, order);

  await expect(getButton(page, "My tickets · 2")).toBeVisible();
  await expect(getVisibleText(page, /Seats held for/)).toBeHidden();
});

test("an app that is restored from the back/forward cache shows the order's outcome", async ({
  server,
  openApp,
}) => {
  const event = await createTestEvent(server);
  const member = await createTestMember(server);
  const page = await openApp(member, { path: `/events/${event.id}` });
  // Playwright disables that cache; a 204 response likewise keeps the document alive.
  await page.route("**/dev/payments/*", (route) =>
    route.fulfill({ status: 204 }),
  );
  await Promise.all([
    page.waitForRequest("**/dev/payments/*"),
    clickIdleButton(page, /^Pay/),
  ]);
  chargeCard(server, (await server.database.select().from(orders))[0]);

  await page.evaluate(() =>
    dispatchEvent(new PageTransitionEvent("pageshow", { persisted: true })),
  );

  await expect(getVisibleText(page, /You paid \$15.00/)).toBeVisible();
});
