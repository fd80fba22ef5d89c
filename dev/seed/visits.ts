import { MINUTE_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { users } from "@hotcue/server/db/schema/users";
import { eq } from "drizzle-orm";
import { getSeedInstant, type SeedContext } from "./seedContext.ts";

export const HISTORY_DAY_COUNT = 28;
const VISIT_INTERVAL_DAYS = { active: 4, inactive: 17 };
const OPENING_MINUTES = 12 * 60;
/** From this many minutes after opening, staff scan cards at the front door. */
const STAFFED_FROM_MINUTES = 7 * 60;

export type Visit = {
  user: typeof users.$inferSelect;
  at: string;
  isDoorStaffed: boolean;
};

/** Returns deterministic arrivals at the front door, including today's that are still in the future. */
export async function listVisits(context: SeedContext): Promise<Visit[]> {
  const members = await context.transaction
    .select()
    .from(users)
    .where(eq(users.role, "member"))
    .orderBy(users.email);
  const visits: Visit[] = [];
  for (const [userIndex, user] of members.entries()) {
    const intervalDays =
      VISIT_INTERVAL_DAYS[user.status === "active" ? "active" : "inactive"];
    for (
      let ageDays = userIndex % intervalDays;
      ageDays < HISTORY_DAY_COUNT;
      ageDays += intervalDays
    ) {
      const offsetMinutes = (userIndex * 137 + ageDays * 211) % OPENING_MINUTES;
      const at = shiftInstant(
        getSeedInstant(context, -ageDays, "10:00"),
        offsetMinutes * MINUTE_MS,
      );
      if (at < user.createdAt) break;
      visits.push({
        // With the status "active", core's rules derive the status at `at` from `expiresAt`.
        user: user.status === "expired" ? { ...user, status: "active" } : user,
        at,
        isDoorStaffed: offsetMinutes >= STAFFED_FROM_MINUTES,
      });
    }
  }
  return visits;
}
