import { SECOND_MS } from "@hotcue/core/time/units";
import { tickets as ticketsTable } from "@hotcue/server/db/schema/ticketing";
import { screen } from "@testing-library/react-native";
import { createTestEvent, createTestTicket } from "../support/factories.ts";
import { createTicketScenario } from "../support/ticketScenario.ts";
import { toInstant } from "../support/venueTime.ts";
import {
  advanceTime,
  renderApp,
  server,
  setAirplaneMode,
} from "./support/appTest.tsx";
import { device } from "./support/device.ts";
import {
  pressButton,
  readAsyncStorage,
  waitForValidCode,
  waitUntilCached,
} from "./support/queries.ts";

function expectNoCode() {
  expect(screen.queryByRole("img", { name: /QR code/ })).toBeNull();
}

async function createOtherTicket(member, startText: string, overrides = {}) {
  const event = await createTestEvent(server, {
    title: "Dubplate Special",
    startsAt: toInstant(startText),
  });
  return createTestTicket(server, {
    eventId: event.id,
    ownerId: member.id,
    ...overrides,
  });
}

test("acceptance check 10: tickets that only Home has loaded rotate after a cold start in airplane mode", async () => {
  const { member, tickets } = await createTicketScenario(server, 2);
  renderApp(member);
  await waitUntilCached(tickets[0].orderId);
  setAirplaneMode(true);

  renderApp(null, { path: "/tickets" });

  await waitForValidCode(tickets[0].secret);
  advanceTime(65 * SECOND_MS);
  await waitForValidCode(tickets[0].secret);
  await pressButton("Next ticket");
  await waitForValidCode(tickets[1].secret);
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Send to a friend" }),
  ).toBeDisabled();
});

test("a ticket's secret is in the secure store only, until the ticket is gone", async () => {
  const {
    member,
    tickets: [keptTicket, sentTicket],
  } = await createTicketScenario(server, 2);
  renderApp(member);
  await waitUntilCached(sentTicket.orderId);
  expect([...device.secureStore.values()]).toContain(sentTicket.secret);
  expect(await readAsyncStorage()).not.toMatch(
    new RegExp(`${keptTicket.secret}|${sentTicket.secret}`),
  );

  server.database.deleteRows(ticketsTable, ({ id }) => id === sentTicket.id);
  renderApp(null);

  await screen.findByText("My tickets · 1");
  expect([...device.secureStore.values()]).toEqual([
    member.token,
    member.qrSecret,
    keptTicket.secret,
  ]);
});

test("a scanned ticket turns Used by itself, and the next code appears only on request", async () => {
  const { member, tickets } = await createTicketScenario(server, 2);
  renderApp(member, { path: "/tickets" });
  await waitForValidCode(tickets[0].secret);

  Object.assign(server.database.findRow(ticketsTable, { id: tickets[0].id }), {
    state: "used",
    usedAt: toInstant("2027-03-10 12:00"),
  });

  expect(await screen.findByText("Checked in at 12:00")).toBeOnTheScreen();
  expect(screen.getByText("Ticket 1 of 2")).toBeOnTheScreen();
  expectNoCode();
  await pressButton("Next ticket");
  await waitForValidCode(tickets[1].secret);
});

test("the next event is shown first, unless the link names another", async () => {
  const { member, tickets } = await createTicketScenario(server);
  const laterTicket = await createOtherTicket(member, "2027-03-12 22:00");

  renderApp(member, { path: "/tickets" });
  await waitForValidCode(tickets[0].secret);

  renderApp(null, { path: `/tickets?eventId=${laterTicket.eventId}` });
  await waitForValidCode(laterTicket.secret);
});

test.each([
  [
    "refunded",
    "2027-03-12 22:00",
    "This ticket was refunded and no longer works.",
  ],
  ["valid", "2027-03-05 22:00", "This event has ended."],
])("a %s ticket for %s has no code", async (state, startText, expectedText) => {
  const { member } = await createTicketScenario(server);
  await createOtherTicket(member, startText, { state });
  renderApp(member, { path: "/tickets" });

  await pressButton(/Dubplate Special/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expectNoCode();
});
