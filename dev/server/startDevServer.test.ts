import { USER_STATUSES } from "@hotcue/core/model";
import { HOUR_MS } from "@hotcue/core/time/units";
import { events, orders } from "@hotcue/server/db/schema/ticketing";
import { users } from "@hotcue/server/db/schema/users";
import { expect, onTestFinished, test } from "vitest";
import { createPaymentRequest } from "../../test/gateways/fixtures.ts";
import { createTestDatabase } from "../../test/support/testDatabase.ts";
import { TEST_CARDS } from "../fakes/testCards.ts";
import { TEST_LOGINS } from "../seed/testLogins.ts";
import { startDevServer } from "./startDevServer.ts";

async function setUpServer(isSeeded: boolean) {
  const database = await createTestDatabase();
  const environment = {
    DATABASE_URL: database.url,
    PORT: "0",
    LOG_LEVEL: "silent",
  };
  const startServer = () =>
    startDevServer({ environment, isSeeded, appPort: 8081 });
  let server = await startServer();
  onTestFinished(() => server.stop().then(database.drop));

  async function sendRequest(route: string, body?: object, token = "") {
    const [method, path] = route.split(" ");
    const response = await fetch(server.url + path, {
      method,
      headers: {
        "content-type": "application/json",
        authorization: `Bearer ${token}`,
      },
      body: JSON.stringify(body),
    });
    return JSON.parse((await response.text()) || "null");
  }

  async function signIn(email: string) {
    await sendRequest("POST /auth/code", { email });
    const { items } = await sendRequest(`GET /dev/mail?to=${email}`);
    return sendRequest("POST /auth/verify", {
      email,
      code: items[0].subject.match(/\d{6}/)[0],
    });
  }

  async function restartServer() {
    await server.stop();
    server = await startServer();
    return server;
  }

  return { ...server, sendRequest, signIn, restartServer };
}

async function setUpCheckout() {
  const server = await setUpServer(false);
  const { paymentGateway } = server.fakes;
  const request = createPaymentRequest({ description: "<b>Open Decks</b>" });
  const { checkoutUrl } = await paymentGateway.createPaymentIntent(request);
  const getStatus = async () =>
    (await paymentGateway.getPaymentIntent(request.paymentIntentId))?.status;
  return { ...server, ...request, checkoutUrl, getStatus };
}

test("the seed has members in every status and a test login for every role", async () => {
  const { context, signIn } = await setUpServer(true);
  for (const [role, email] of Object.entries(TEST_LOGINS))
    expect((await signIn(email)).user).toMatchObject({
      role,
      status: "active",
    });
  const rows = await context.database.select().from(users);
  expect(new Set(rows.map(({ status }) => status))).toEqual(
    new Set(USER_STATUSES),
  );
});

test("the seeded member unlocks the front door at every hour, unless the lock refuses", async () => {
  const { sendRequest, signIn } = await setUpServer(true);
  const { token } = await signIn(TEST_LOGINS.member);
  const [frontDoor] = (await sendRequest("GET /doors", undefined, token)).items;
  async function unlockAfterHours(hourCount: number) {
    await sendRequest("PUT /dev/clock", {
      now: new Date(Date.now() + hourCount * HOUR_MS),
    });
    return (
      await sendRequest(`POST /doors/${frontDoor.id}/unlock`, undefined, token)
    ).result;
  }

  for (let hourCount = 0; hourCount < 24; hourCount++)
    expect(await unlockAfterHours(hourCount)).toBe("ok");
  await sendRequest("PUT /dev/lock", { mode: "refuse" });
  expect(await unlockAfterHours(24)).toBe("lock_error");
  expect(await sendRequest("GET /dev/lock")).toEqual({
    mode: "refuse",
    openCount: 25,
  });
});

test("PUT /dev/clock sets, validates and resets the time", async () => {
  const { sendRequest, context } = await setUpServer(false);
  const getYear = () => context.clock.getCurrentTime().getUTCFullYear();
  await sendRequest("PUT /dev/clock", { now: "2001-06-01T12:00:00-04:00" });
  expect((await sendRequest("PUT /dev/clock", { now: "tomorrow" })).code).toBe(
    "invalid_request",
  );
  expect(getYear()).toBe(2001);
  await sendRequest("PUT /dev/clock", { now: null });
  expect(getYear()).not.toBe(2001);
});

test("a restart seeds nothing and keeps a paid order refundable", async () => {
  const { context, signIn, restartServer } = await setUpServer(true);
  const { user } = await signIn(TEST_LOGINS.member);
  const startsAt = "2027-01-01T00:00:00Z";
  const [event] = await context.database
    .insert(events)
    .values({
      title: "Open Decks",
      startsAt,
      endsAt: "2027-01-02T00:00:00Z",
      priceCents: 1500,
      capacity: 1,
      sold: 1,
    })
    .returning();
  await context.database.insert(orders).values({
    userId: user.id,
    eventId: event.id,
    quantity: 1,
    amountCents: 1500,
    currency: "USD",
    paymentIntentId: "stored",
    state: "paid",
    createdAt: startsAt,
  });
  const expectedUserCount = await context.database.$count(users);

  const server = await restartServer();

  const { paymentGateway } = server.fakes;
  await paymentGateway.createRefund({
    paymentIntentId: "stored",
    refundId: "first",
  });
  expect((await paymentGateway.getPaymentIntent("stored"))?.refundedCents).toBe(
    1500,
  );
  expect(await server.context.database.$count(users)).toBe(expectedUserCount);
});

test("the dev pages escape text and allow no script", async () => {
  const { url, checkoutUrl, fakes, sendRequest } = await setUpCheckout();
  await fakes.pushSender.send("device", "<b>Open Decks</b>", "Tonight");
  expect((await sendRequest("GET /dev/push")).items).toHaveLength(1);
  for (const pageUrl of [checkoutUrl, `${url}/dev`]) {
    const response = await fetch(pageUrl);
    expect(response.headers.get("content-security-policy")).toContain(
      "default-src 'none'",
    );
    expect(await response.text()).toContain("&lt;b&gt;Open Decks");
  }
});

test.each([
  ["confirm", "4242 4242 4242 4242", "succeeded"],
  ["confirm", TEST_CARDS.declined, "failed"],
  ["cancel", "", "failed"],
])(
  "the checkout form's %s with card %j returns to the app",
  async (action, cardNumber, expectedStatus) => {
    const { checkoutUrl, returnUrl, getStatus } = await setUpCheckout();
    const body = new URLSearchParams({ cardNumber });
    const response = await fetch(`${checkoutUrl}/${action}`, {
      method: "POST",
      body,
      redirect: "manual",
    });
    expect(response.headers.get("location")).toBe(returnUrl);
    expect(await getStatus()).toBe(expectedStatus);
  },
);

test("a JSON confirmation returns the payment, or 404 for an unknown id", async () => {
  const { sendRequest, paymentIntentId } = await setUpCheckout();
  const body = { cardNumber: TEST_CARDS.succeeding };
  expect(
    (await sendRequest(`POST /dev/payments/${paymentIntentId}/confirm`, body))
      .status,
  ).toBe("succeeded");
  expect(
    (await sendRequest("POST /dev/payments/unknown/confirm", body)).code,
  ).toBe("not_found");
});

test("CORS allows a local origin and no other", async () => {
  const { url } = await setUpServer(false);
  async function getAllowedOrigin(origin: string) {
    const response = await fetch(`${url}/dev/mail`, { headers: { origin } });
    return response.headers.get("access-control-allow-origin");
  }
  expect(await getAllowedOrigin("http://localhost:8081")).toBe(
    "http://localhost:8081",
  );
  expect(await getAllowedOrigin("http://localhost.example.com")).toBeNull();
  expect(await getAllowedOrigin("null")).toBeNull();
});

test("/app redirects to the Expo dev server", async () => {
  const { url } = await setUpServer(false);
  const response = await fetch(`${url}/app/tickets?order=1`, {
    redirect: "manual",
  });
  expect(response.headers.get("location")).toBe(
    "http://localhost:8081/app/tickets?order=1",
  );
});
