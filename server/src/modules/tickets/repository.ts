import { and, eq, getTableColumns, gt, inArray, sql } from "drizzle-orm";
import {
  definePreparedQuery,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { events, tickets } from "../../db/schema/ticketing.ts";
import { generateSecret } from "../../secrets.ts";
import type { EventRow } from "../events/repository.ts";

// A statement that changes several tickets locks them in id order, so that two such statements cannot deadlock.

export type TicketDetails = typeof tickets.$inferSelect & { event: EventRow };

const DETAIL_COLUMNS = { ...getTableColumns(tickets), event: events };

const getOwnTicketsQuery = definePreparedQuery((executor) =>
  executor
    .select(DETAIL_COLUMNS)
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(
      and(
        eq(tickets.ownerId, sql.placeholder("ownerId")),
        gt(events.endsAt, sql.placeholder("endsAfter")),
      ),
    )
    .prepare("list_own_tickets"),
);

export function listTicketsOfOwner(
  executor: Executor,
  ownerId: string,
  endsAfter: string,
): Promise<TicketDetails[]> {
  return getOwnTicketsQuery(executor).execute({ ownerId, endsAfter });
}

export async function lockOwnTicket(
  transaction: Transaction,
  ownerId: string,
  ticketId: string,
): Promise<TicketDetails | undefined> {
  const [ticket] = await transaction
    .select(DETAIL_COLUMNS)
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(and(eq(tickets.id, ticketId), eq(tickets.ownerId, ownerId)))
    .for("no key update", { of: tickets });
  return ticket;
}

export async function listTicketHolderIds(
  executor: Executor,
  eventId: string,
): Promise<string[]> {
  const holders = await executor
    .selectDistinct({ id: tickets.ownerId })
    .from(tickets)
    .where(and(eq(tickets.eventId, eventId), eq(tickets.state, "valid")));
  return holders.map(({ id }) => id);
}

export async function insertTickets(
  transaction: Transaction,
  order: { id: string; eventId: string; userId: string; quantity: number },
): Promise<void> {
  await transaction.insert(tickets).values(
    Array.from({ length: order.quantity }, () => ({
      orderId: order.id,
      eventId: order.eventId,
      ownerId: order.userId,
      secret: generateSecret(),
    })),
  );
}

/** Marks every ticket of `orderIds` as refunded and returns each one's holder. */
export function refundTickets(
  transaction: Transaction,
  orderIds: string[],
): Promise<{ orderId: string; userId: string }[]> {
  const lockedIds = transaction
    .select({ id: tickets.id })
    .from(tickets)
    .where(sql`${tickets.orderId} = any(${sql.param(orderIds)})`)
    .orderBy(tickets.id)
    .for("no key update");
  return transaction
    .update(tickets)
    .set({ state: "refunded" })
    .where(inArray(tickets.id, lockedIds))
    .returning({ orderId: tickets.orderId, userId: tickets.ownerId });
}

/** Assigns the ticket to `ownerId` with a new secret, which invalidates all of its earlier codes. */
export async function reissueTicket(
  transaction: Transaction,
  ticketId: string,
  ownerId: string,
): Promise<void> {
  await transaction
    .update(tickets)
    .set({ ownerId, secret: generateSecret() })
    .where(eq(tickets.id, ticketId));
}

/** Gives each valid ticket of `ownerId` a new secret. */
export async function replaceTicketSecrets(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const validTickets = await transaction
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(eq(tickets.ownerId, ownerId), eq(tickets.state, "valid")))
    .orderBy(tickets.id)
    .for("no key update");
  for (const { id } of validTickets)
    await reissueTicket(transaction, id, ownerId);
}
