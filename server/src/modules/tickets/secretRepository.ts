import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../db/database.ts";
import { tickets } from "../../db/schema/ticketing.ts";
import { generateSecret } from "../../secrets.ts";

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
  for (const { id } of validTickets) {
    await transaction
      .update(tickets)
      .set({ secret: generateSecret() })
      .where(eq(tickets.id, id));
  }
}
