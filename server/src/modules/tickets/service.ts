import type { Page } from "@hotcue/core/api/paging";
import type { OwnTicket, Ticket } from "@hotcue/core/api/tickets";
import {
  sortTickets,
  validateTicketTransfer,
} from "@hotcue/core/rules/tickets";
import { DAY_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import type { AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import {
  assertNoRefusal,
  RefusalError,
  requireRecord,
} from "../../http/refusal.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { serializeEvent } from "../events/service.ts";
import { findOrCreateUser } from "../users/repository.ts";
import { sendTransferNoticeJob } from "./jobs.ts";
import {
  listTicketsOfOwner,
  lockOwnTicket,
  reissueTicket,
} from "./repository.ts";

const PAST_TICKET_VISIBILITY_MS = 30 * DAY_MS;

export async function listOwnTickets(
  context: AppContext,
  caller: SessionUser,
): Promise<Page<OwnTicket>> {
  const now = context.clock.getCurrentTime();
  const tickets = await listTicketsOfOwner(
    context.database,
    caller.id,
    shiftInstant(now, -PAST_TICKET_VISIBILITY_MS),
  );
  return {
    items: sortTickets(
      tickets.map((ticket) => ({
        ...ticket,
        event: serializeEvent(context, ticket.event),
      })),
      now,
    ),
  };
}

export function transferTicket(
  context: AppContext,
  caller: SessionUser,
  ticketId: string,
  email: string,
): Promise<Ticket> {
  const now = context.clock.getCurrentTime();
  return runInTransaction(context.database, async (transaction) => {
    const recipient = await findOrCreateUser(transaction, email, now);
    const ticket = requireRecord(
      await lockOwnTicket(transaction, caller.id, ticketId),
      "ticket",
    );
    assertNoRefusal(409, validateTicketTransfer(ticket, caller.status, now));
    if (recipient.id === caller.id)
      throw new RefusalError(400, {
        code: "own_address",
        message: "That is your own address.",
        field: "email",
      });
    await reissueTicket(transaction, ticketId, recipient.id);
    await context.jobQueue.enqueueJobs(transaction, sendTransferNoticeJob, [
      { userId: recipient.id, eventId: ticket.eventId, senderId: caller.id },
    ]);
    return {
      ...ticket,
      ownerId: recipient.id,
      event: serializeEvent(context, ticket.event),
    };
  });
}
