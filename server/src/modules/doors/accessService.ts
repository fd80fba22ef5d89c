import type { MemberDoor } from "@hotcue/core/api/doors";
import type { Page } from "@hotcue/core/api/paging";
import {
  evaluateDoorAccess,
  type DoorAccessInput,
} from "@hotcue/core/rules/doorAccess";
import { getVenueTime, type AppContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { requireRecord } from "../../http/refusal.ts";
import { listUpcomingBookings } from "../bookings/upcomingRepository.ts";
import { findUserWithTier } from "../users/repository.ts";
import { doorRepository } from "./repository.ts";

/** Loads every input of the unlock rule but the door. */
export async function loadAccessInput(
  database: Database,
  userId: string,
  now: Date,
): Promise<Omit<DoorAccessInput, "door">> {
  const [member, bookings] = await Promise.all([
    findUserWithTier(database, userId),
    listUpcomingBookings(database, userId, now),
  ]);
  return { ...requireRecord(member, "member"), bookings };
}

export async function listMemberDoors(
  context: AppContext,
  userId: string,
): Promise<Page<MemberDoor>> {
  const venueTime = getVenueTime(context);
  const [doors, accessInput] = await Promise.all([
    doorRepository.listAll(context.database),
    loadAccessInput(context.database, userId, venueTime.now),
  ]);
  return {
    items: doors.map((door) => ({
      id: door.id,
      name: door.name,
      ...evaluateDoorAccess({ ...accessInput, door }, venueTime),
    })),
  };
}
