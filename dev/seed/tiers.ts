import type { AccessHours, TierInput } from "@hotcue/core/api/tiers";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { randomUUID } from "node:crypto";
import type { DoorIds } from "./doors.ts";
import type { SeedContext } from "./seedContext.ts";

export type TierIds = Record<
  "resident" | "student" | "weekender" | "staff",
  string
>;

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function createAccessHours(
  weekdays: number[],
  start: string,
  end: string,
): AccessHours {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

export async function seedTiers(
  { transaction }: SeedContext,
  doorIds: DoorIds,
): Promise<TierIds> {
  const { front, lab, studioA, studioB } = doorIds;
  const unlimitedHours = createAccessHours(ALL_WEEKDAYS, "00:00", "00:00");

  async function insertTier(tier: TierInput): Promise<string> {
    const id = randomUUID();
    await transaction.insert(tiers).values({ id, ...tier });
    return id;
  }

  return {
    resident: await insertTier({
      name: "Resident",
      privileges: [
        "24/7 access to the building and the Lab",
        "Book Studio A and Studio B",
        "A locker for your gear",
        "First pick of open-deck slots",
      ],
      guestPassesPerMonth: 6,
      doorIds: [front, lab, studioA, studioB],
      accessHours: unlimitedHours,
      requiresBookingForDoorIds: [studioA, studioB],
    }),
    student: await insertTier({
      name: "Student",
      privileges: [
        "Lab access from Monday to Saturday",
        "Book Studio B",
        "All weekly classes",
      ],
      guestPassesPerMonth: 2,
      doorIds: [front, lab, studioB],
      accessHours: [
        ...createAccessHours([1, 2, 3, 4, 5], "10:00", "22:00"),
        ...createAccessHours([6], "12:00", "18:00"),
      ],
      requiresBookingForDoorIds: [studioB],
    }),
    weekender: await insertTier({
      name: "Weekender",
      privileges: [
        "Lab access from Friday evening to Sunday",
        "Book both studios at the weekend",
      ],
      guestPassesPerMonth: 2,
      doorIds: [front, lab, studioA, studioB],
      accessHours: [
        { weekday: 5, start: "18:00", end: "02:00" },
        { weekday: 6, start: "10:00", end: "02:00" },
        { weekday: 0, start: "10:00", end: "22:00" },
      ],
      requiresBookingForDoorIds: [studioA, studioB],
    }),
    staff: await insertTier({
      name: "Staff",
      privileges: [
        "Every door, at any hour",
        "Studio access without a booking",
      ],
      guestPassesPerMonth: 10,
      doorIds: Object.values(doorIds),
      accessHours: unlimitedHours,
      requiresBookingForDoorIds: [],
    }),
  };
}
