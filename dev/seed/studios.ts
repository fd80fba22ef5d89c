import { studios } from "@hotcue/server/db/schema/bookings";
import { randomUUID } from "node:crypto";
import type { DoorIds } from "./doors.ts";
import type { SeedContext } from "./seedContext.ts";

export type StudioIds = Record<"studioA" | "studioB" | "vinylBooth", string>;

export async function seedStudios(
  { transaction }: SeedContext,
  doorIds: DoorIds,
): Promise<StudioIds> {
  const studioIds = {
    studioA: randomUUID(),
    studioB: randomUUID(),
    vinylBooth: randomUUID(),
  };
  await transaction.insert(studios).values([
    { id: studioIds.studioA, name: "Studio A", doorId: doorIds.studioA },
    { id: studioIds.studioB, name: "Studio B", doorId: doorIds.studioB },
    { id: studioIds.vinylBooth, name: "Vinyl booth", doorId: doorIds.lab },
  ]);
  return studioIds;
}
