import { doors } from "@hotcue/server/db/schema/doors";
import { randomUUID } from "node:crypto";
import type { SeedContext } from "./seedContext.ts";

export type DoorIds = Record<
  "front" | "lab" | "studioA" | "studioB" | "office",
  string
>;

export async function seedDoors({
  transaction,
}: SeedContext): Promise<DoorIds> {
  async function insertDoor(
    name: string,
    lockDeviceId: string,
  ): Promise<string> {
    const id = randomUUID();
    await transaction.insert(doors).values({ id, name, lockDeviceId });
    return id;
  }

  return {
    front: await insertDoor("Front door", "lock.front_door"),
    lab: await insertDoor("Lab", "lock.lab"),
    studioA: await insertDoor("Studio A", "lock.studio_a"),
    studioB: await insertDoor("Studio B", "lock.studio_b"),
    office: await insertDoor("Office", "lock.office"),
  };
}
