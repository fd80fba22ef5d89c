import {
  createTestEvent,
  createTestMember,
  createTestTicket,
} from "./factories.ts";

/** Creates a member with tickets for a running event, in the order in which the app numbers them. */
export async function createTicketScenario(
  target: Parameters<typeof createTestMember>[0],
  ticketCount = 1,
) {
  const member = await createTestMember(target);
  const event = await createTestEvent(target);
  const tickets = await Promise.all(
    Array.from({ length: ticketCount }, () =>
      createTestTicket(target, { eventId: event.id, ownerId: member.id }),
    ),
  );
  return {
    member,
    event,
    tickets: tickets.sort((left, right) => (left.id < right.id ? -1 : 1)),
  };
}
