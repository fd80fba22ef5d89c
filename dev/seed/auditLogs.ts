import { formatCount } from "@hotcue/core/labels";
import { formatMoney } from "@hotcue/core/money";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import type { auditLogs } from "@hotcue/server/db/schema/auditLogs";
import { studios } from "@hotcue/server/db/schema/bookings";
import { doors } from "@hotcue/server/db/schema/doors";
import { events, orders } from "@hotcue/server/db/schema/ticketing";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { users } from "@hotcue/server/db/schema/users";
import { eq } from "drizzle-orm";
import { getSeedInstant, type SeedContext } from "./seedContext.ts";
import type { SeededVenue } from "./venue.ts";
import { HISTORY_DAY_COUNT } from "./visits.ts";

type AuditLogValues = typeof auditLogs.$inferInsert;

async function listSetupChanges(
  { transaction }: SeedContext,
  startsAt: string,
): Promise<AuditLogValues[]> {
  const descriptions = [];
  for (const [label, table] of Object.entries({
    door: doors,
    tier: tiers,
    studio: studios,
  })) {
    const rows = await transaction.select({ name: table.name }).from(table);
    descriptions.push(...rows.map(({ name }) => `Added ${label} “${name}”`));
  }
  return descriptions.map((description, index) => ({
    description,
    at: shiftInstant(startsAt, index * 2 * MINUTE_MS),
  }));
}

async function listMemberChanges(
  context: SeedContext,
): Promise<AuditLogValues[]> {
  const rows = await context.transaction
    .select({ user: users, tierName: tiers.name })
    .from(users)
    .innerJoin(tiers, eq(tiers.id, users.tierId));
  const changes: AuditLogValues[] = [];
  for (const { user, tierName } of rows) {
    changes.push({
      userId: user.id,
      description: `Changed member: tier “${tierName}”, status Active`,
      at: shiftInstant(user.createdAt, HOUR_MS),
    });
    if (user.status === "suspended")
      changes.push({
        userId: user.id,
        description: "Changed member: status Suspended",
        at: getSeedInstant(context, -HISTORY_DAY_COUNT, "11:20"),
      });
  }
  return changes;
}

async function listEventChanges({
  transaction,
}: SeedContext): Promise<AuditLogValues[]> {
  const rows = await transaction
    .select({ order: orders, title: events.title })
    .from(orders)
    .innerJoin(events, eq(events.id, orders.eventId))
    .orderBy(orders.eventId, orders.createdAt);
  const changes: AuditLogValues[] = [];
  for (const [index, { order, title }] of rows.entries()) {
    const { userId, quantity, createdAt } = order;
    if (rows[index - 1]?.order.eventId !== order.eventId)
      changes.push({
        description: `Added event “${title}”`,
        at: shiftInstant(createdAt, -DAY_MS),
      });
    if (order.isComplimentary)
      changes.push({
        userId,
        description: `Gave ${formatCount(quantity, "free ticket")} for “${title}”`,
        at: createdAt,
      });
    if (order.state === "refunded")
      changes.push({
        userId,
        description: `Refunded ${formatCount(quantity, "ticket")} for “${title}” (${formatMoney(order.amountCents, order.currency)})`,
        at: shiftInstant(createdAt, HOUR_MS),
      });
  }
  return changes;
}

export async function buildAuditLogs(
  context: SeedContext,
  venue: SeededVenue,
): Promise<AuditLogValues[]> {
  const { admin } = venue.users;
  const changes = [
    ...(await listSetupChanges(context, admin.createdAt)),
    ...(await listMemberChanges(context)),
    ...(await listEventChanges(context)),
  ];
  return changes.map((change) => ({ ...change, adminId: admin.id }));
}
