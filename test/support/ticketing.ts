import { TEST_CARDS } from "@hotcue/dev/fakes/testCards";
import { schedulePaymentPollsJob } from "@hotcue/server/modules/orders/pollingJobs";
import type { TestServer } from "./testServer.ts";

export function placeOrder(
  server: TestServer,
  buyer,
  event,
  quantity = 1,
  options = {},
) {
  return server.sendRequest(
    buyer,
    "POST /orders",
    { eventId: event.id, quantity },
    options,
  );
}

export function deliverWebhook(server: TestServer, order) {
  const { payload, headers } = server.paymentGateway.createWebhookRequest(
    order.paymentIntentId,
  );
  return server.sendRequest(null, "POST /webhooks/payments", payload, {
    headers,
  });
}

/** Charges the card at the fake processor. No webhook is delivered. */
export function chargeCard(
  server: TestServer,
  order,
  cardName: keyof typeof TEST_CARDS = "succeeding",
) {
  return server.paymentGateway.confirmPayment(
    order.paymentIntentId,
    TEST_CARDS[cardName],
  );
}

export function payOrder(
  server: TestServer,
  order,
  cardName?: keyof typeof TEST_CARDS,
) {
  chargeCard(server, order, cardName);
  return deliverWebhook(server, order);
}

export async function buyTickets(
  server: TestServer,
  buyer,
  event,
  quantity = 1,
) {
  const { body: order } = await placeOrder(server, buyer, event, quantity);
  await payOrder(server, order);
  return order;
}

/** Runs one round of payment polling and every job that follows from it. */
export async function pollPayments(server: TestServer) {
  await schedulePaymentPollsJob.run(server.context, {});
  await server.drainJobs();
}
