import { orderEndpoints } from "@hotcue/core/api/orders";
import {
  HOLD_EXPIRED_MESSAGE,
  PAYMENT_CANCELLED_MESSAGE,
} from "@hotcue/core/rules/orders";
import { REFUND_MESSAGES } from "@hotcue/core/rules/paymentOutcome";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import { events, orders, tickets } from "@hotcue/server/db/schema/ticketing";
import { screen, waitFor } from "@testing-library/react-native";
import { createTestEvent, createTestMember } from "../support/factories.ts";
import { closeWebBrowser } from "./mocks/webBrowser.ts";
import {
  advanceTime,
  renderApp,
  server,
  setAirplaneMode,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import { pressButton, readQrCode, waitUntilCached } from "./support/queries.ts";

async function renderEvent(eventOverrides = {}, memberOverrides = {}) {
  const event = await createTestEvent(server, eventOverrides);
  renderApp(await createTestMember(server, memberOverrides), {
    path: `/events/${event.id}`,
  });
  return event;
}

async function waitForPaymentSheet() {
  await waitFor(() => expect(device.webBrowserUrl).not.toBeNull());
  return server.database.findRow(orders, { checkoutUrl: device.webBrowserUrl });
}

/** Orders two tickets and returns the order whose payment sheet is open. */
async function startPayment() {
  await renderEvent();
  await pressButton("Increase quantity");
  await pressButton("Pay $30.00");
  return waitForPaymentSheet();
}

function enterCard(order, cardNumber = TEST_CARDS.succeeding) {
  server.paymentGateway.confirmPayment(order.paymentIntentId, cardNumber);
}

function returnToApp(order) {
  closeWebBrowser({ type: "success", url: `hotcue://orders/${order.id}` });
}

function expectNoNewPaymentOffered() {
  expect(screen.queryByRole("button", { name: /Pay \$|Try again/ })).toBeNull();
  expect(server.paymentGateway.listPayments()).toHaveLength(1);
}

test("paying shows the tickets, which then work after an offline cold start", async () => {
  const order = await startPayment();

  enterCard(order);
  returnToApp(order);

  expect(await screen.findByText("Ticket 1 of 2")).toBeOnTheScreen();
  await waitUntilCached(`"orderId":"${order.id}"`);
  setAirplaneMode(true);
  renderApp(null);
  await pressButton("My tickets · 2");
  expect(await readQrCode()).toMatch(/^ticket:/);
});

test("a decline shows the processor's message, and another try keeps the quantity", async () => {
  const order = await startPayment();

  enterCard(order, TEST_CARDS.declined);
  returnToApp(order);

  expect(await screen.findByText("Your card was declined.")).toBeOnTheScreen();
  expect(server.database.listRows(tickets)).toEqual([]);
  await pressButton("Try again");
  await pressButton("Pay $30.00");
  expect((await waitForPaymentSheet()).id).not.toBe(order.id);
});

test.each(["cancel", "dismiss"] as const)(
  "closing the sheet with the result %s cancels the order",
  async (type) => {
    const order = await startPayment();

    closeWebBrowser({ type });

    expect(
      await screen.findByText(PAYMENT_CANCELLED_MESSAGE),
    ).toBeOnTheScreen();
    expect(order.state).toBe("failed");
  },
);

test("closing the sheet after the charge shows the tickets", async () => {
  enterCard(await startPayment());

  closeWebBrowser();

  expect(await screen.findByText("Ticket 1 of 2")).toBeOnTheScreen();
});

test("switching to the app during 3-D Secure does not cancel the order", async () => {
  const order = await startPayment();
  server.paymentGateway.startAuthentication(order.paymentIntentId);

  closeWebBrowser({ type: "dismiss" });
  await screen.findByText("Continue payment");
  enterCard(order);

  expect(await screen.findByText("Ticket 1 of 2")).toBeOnTheScreen();
  expect(server.listRequests(orderEndpoints.cancel)).toEqual([]);
});

test("when the cancel request fails, only the same payment is offered", async () => {
  const order = await startPayment();
  server.interceptNextRequest(orderEndpoints.cancel, () => null);

  closeWebBrowser();
  await pressButton("Continue payment");

  expect(await waitForPaymentSheet()).toBe(order);
  expectNoNewPaymentOffered();
});

test("when the reply to the order request is lost, the app picks that order up", async () => {
  await renderEvent();
  server.interceptNextRequest(orderEndpoints.create, (runHandler) =>
    runHandler().then(() => null),
  );

  await pressButton("Pay $15.00");

  expect(await screen.findByText("Waiting for your payment")).toBeOnTheScreen();
  expectNoNewPaymentOffered();
});

test.each(["/", "/events", "/events/:id"])(
  "a cold start at %s resumes the pending payment",
  async (path) => {
    const order = await startPayment();
    device.webBrowserUrl = null;

    renderApp(null, { path: path.replace(":id", order.eventId) });

    expect(await screen.findByText(/Seats held for/)).toBeOnTheScreen();
    expectNoNewPaymentOffered();
    await pressButton("View order");
    await pressButton("Continue payment");
    expect(await waitForPaymentSheet()).toBe(order);
  },
);

test("a cold start finds a payment that succeeded while the app was closed", async () => {
  enterCard(await startPayment());

  renderApp(null);

  expect(await screen.findByText("My tickets · 2")).toBeOnTheScreen();
  expect(screen.queryByText(/Seats held for/)).toBeNull();
});

test("an expired hold offers another try", async () => {
  returnToApp(await startPayment());
  await screen.findByText("Continue payment");

  advanceTime(11 * MINUTE_MS);

  expect(await screen.findByText(HOLD_EXPIRED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeEnabled();
});

test("a late payment without seats is shown as refunded", async () => {
  const order = await startPayment();
  advanceTime(11 * MINUTE_MS);
  server.database.findRow(events, { id: order.eventId }).sold = 100;

  enterCard(order);
  returnToApp(order);

  expect(await screen.findByText(REFUND_MESSAGES.sold_out)).toBeOnTheScreen();
  expect(screen.getByText(/\$30.00 goes back to your card/)).toBeOnTheScreen();
});

test("a free event skips the sheet, and the quantity stops at the seats left", async () => {
  await renderEvent({ priceCents: 0, capacity: 2 });

  await pressButton("Increase quantity");
  expect(
    screen.getByRole("button", { name: "Increase quantity" }),
  ).toBeDisabled();
  await pressButton("Get 2 free tickets");

  expect(await screen.findByText("Ticket 1 of 2")).toBeOnTheScreen();
  expect(device.webBrowserUrl).toBeNull();
});

test.each([
  ["This event is sold out.", { sold: 100 }, {}],
  [
    "You can't buy tickets while your membership is suspended.",
    {},
    { status: "suspended" },
  ],
])(
  "Pay is blocked with the reason: %s",
  async (reason, eventOverrides, memberOverrides) => {
    await renderEvent(eventOverrides, memberOverrides);

    expect(await screen.findByRole("button", { name: reason })).toBeDisabled();
  },
);
