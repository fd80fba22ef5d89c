import { expect } from "vitest";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import {
  createTestEvent,
  createTestTicket,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { users } from "../../db/schema/users.ts";

async function createScenario(
  server,
  { ownerValues = {}, eventValues = {}, ticketValues = {} } = {},
) {
  const owner = await createTestUser(server, ownerValues);
  const event = await createTestEvent(server, eventValues);
  const ticket = await createTestTicket(server, {
    ownerId: owner.id,
    eventId: event.id,
    ...ticketValues,
  });
  return {
    owner,
    ticket,
    transferTicket: (email) =>
      server.sendRequest(owner, `POST /tickets/${ticket.id}/transfer`, {
        email,
      }),
  };
}

async function listTickets(server, user) {
  return (await server.sendRequest(user, "GET /tickets")).body.items;
}

test("the next event's tickets come first, and used and past ones last", async ({
  server,
}) => {
  const owner = await createTestUser(server);
  for (const [title, date, state] of [
    ["Past", "2027-03-01", "valid"],
    ["Later", "2027-03-20", "valid"],
    ["Old", "2027-01-01", "used"],
    ["Used", "2027-03-10", "used"],
    ["Next", "2027-03-12", "valid"],
  ]) {
    const event = await createTestEvent(server, {
      title,
      startsAt: toInstant(`${date} 11:00`),
    });
    await createTestTicket(server, {
      ownerId: owner.id,
      eventId: event.id,
      state,
    });
  }
  expect(
    (await listTickets(server, owner)).map(({ event }) => event.title),
  ).toEqual(["Next", "Later", "Used", "Past"]);
});

test("a transfer replaces the secret, hides it from the sender and mails the recipient escaped text", async ({
  server,
}) => {
  const { owner, ticket, transferTicket } = await createScenario(server, {
    ownerValues: { displayName: "<b>Maya</b>" },
  });
  const recipient = await createTestUser(server);
  expect(
    (await transferTicket(recipient.email.toUpperCase())).body,
  ).not.toHaveProperty("secret");
  await server.drainJobs();

  const [receivedTicket] = await listTickets(server, recipient);
  expect(receivedTicket.id).toBe(ticket.id);
  expect(receivedTicket.secret).not.toBe(ticket.secret);
  expect(await listTickets(server, owner)).toEqual([]);
  expect(server.mailer.messages).toMatchObject([
    {
      to: { address: recipient.email },
      html: expect.stringContaining(
        "&lt;b&gt;Maya&lt;/b&gt; sent you a ticket",
      ),
    },
  ]);
});

test("concurrent transfers of one ticket reach one recipient and create one account", async ({
  server,
}) => {
  const { transferTicket } = await createScenario(server);
  const responses = await runConcurrently(8, (index) =>
    transferTicket(`friend${index}@example.com`),
  );
  expect(
    countOccurrences(responses.map(({ statusCode }) => statusCode)),
  ).toEqual({ 200: 1, 404: 7 });
  expect(await server.database.$count(users)).toBe(2);
});

test.for([
  ["ticket_not_valid", { ticketValues: { state: "used" } }],
  ["event_ended", { eventValues: { startsAt: toInstant("2027-03-01 22:00") } }],
  ["membership_suspended", { ownerValues: { status: "suspended" } }],
  ["own_address", { ownerValues: { email: "friend@example.com" } }],
])(
  "a transfer refused as %s creates no account",
  async ([expectedCode, values], { server }) => {
    const { transferTicket } = await createScenario(server, values);
    expect((await transferTicket("friend@example.com")).body.code).toBe(
      expectedCode,
    );
    expect(await server.database.$count(users)).toBe(1);
  },
);
