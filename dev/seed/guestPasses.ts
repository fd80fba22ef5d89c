import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { generatePassCode } from "@hotcue/server/modules/guestPasses/passCode";
import {
  getSeedDate,
  getSeedInstant,
  type SeedContext,
} from "./seedContext.ts";
import type { SeededVenue } from "./venue.ts";

type PassValues = typeof guestPasses.$inferInsert;

const RESIDENT_GUEST_NAMES = [
  "Camille Fournier",
  "Dmitri Volkov",
  "Yara Nasser",
  "Owen Gallagher",
  "Mei-Ling Zhou",
];

export async function seedGuestPasses(
  context: SeedContext,
  { users }: SeededVenue,
): Promise<void> {
  function createPass(
    host: { id: string },
    guestName: string,
    dayOffset: number,
    overrides: Partial<PassValues> = {},
  ): PassValues {
    return {
      hostId: host.id,
      guestName,
      visitDate: getSeedDate(context, dayOffset),
      code: generatePassCode(),
      createdAt: getSeedInstant(context, Math.min(0, dayOffset), "00:00"),
      ...overrides,
    };
  }

  await context.transaction.insert(guestPasses).values([
    createPass(users.member, "Noor Haddad", 0, {
      note: "Bringing records for the open decks",
    }),
    createPass(users.member, "Felix Brandt", 3),
    createPass(users.member, "Imani Clarke", -5, {
      state: "checked_in",
      checkedInAt: getSeedInstant(context, -5, "22:41"),
      checkedInBy: users.staff.id,
    }),
    createPass(users.member, "Tomás Rivera", -33),
    createPass(users.member, "Greta Lindqvist", -40, { state: "revoked" }),
    ...users.residents.flatMap((host, index) => {
      const guestName = RESIDENT_GUEST_NAMES[index];
      return guestName ? [createPass(host, guestName, index % 2)] : [];
    }),
  ]);
}
