import type { Page, PageQuery } from "@hotcue/core/api/paging";
import type {
  AdminUser,
  BookingAndPassCounts,
  UserDoor,
  UserGuestPass,
  UserQuery,
} from "@hotcue/core/api/users";
import {
  evaluateDoorAccess,
  listDoorConditions,
} from "@hotcue/core/rules/doorAccess";
import { getGuestPassState } from "@hotcue/core/rules/guestPasses";
import { getVenueTime, type AppContext } from "../../context.ts";
import { mapPage } from "../../db/paging.ts";
import { requireRecord } from "../../http/refusal.ts";
import { loadAccessInput } from "../doors/accessService.ts";
import { doorRepository } from "../doors/repository.ts";
import {
  listGuestPassesOfHost,
  listUserRows,
  type AdminUserRow,
} from "./adminRepository.ts";
import type { Executor } from "../../db/database.ts";
import { countBookingsAndPasses } from "./bookingsAndPasses.ts";
import { findUserWithTier } from "./repository.ts";
import { serializeAdminUser } from "./serializeUser.ts";

export async function requireAdminUserRow(
  executor: Executor,
  userId: string,
): Promise<AdminUserRow> {
  const { user, tier } = requireRecord(
    await findUserWithTier(executor, userId),
    "member",
  );
  return { ...user, tierName: tier?.name ?? null };
}

export async function listUsers(
  context: AppContext,
  query: UserQuery & PageQuery,
): Promise<Page<AdminUser>> {
  const venueTime = getVenueTime(context);
  return mapPage(
    await listUserRows(context.database, query, venueTime),
    (user) => serializeAdminUser(user, venueTime),
  );
}

export async function getUser(
  context: AppContext,
  userId: string,
): Promise<AdminUser & BookingAndPassCounts> {
  const venueTime = getVenueTime(context);
  const user = await requireAdminUserRow(context.database, userId);
  return {
    ...serializeAdminUser(user, venueTime),
    ...(await countBookingsAndPasses(context.database, userId, venueTime)),
  };
}

export async function listUserDoors(
  context: AppContext,
  userId: string,
): Promise<Page<UserDoor>> {
  const venueTime = getVenueTime(context);
  const input = await loadAccessInput(context.database, userId, venueTime.now);
  const doors = await doorRepository.listAll(context.database);
  return {
    items: doors.map((door) => ({
      ...door,
      ...evaluateDoorAccess({ ...input, door }, venueTime),
      conditions: listDoorConditions({ ...input, door }, venueTime),
    })),
  };
}

export async function listUserGuestPasses(
  context: AppContext,
  userId: string,
  query: PageQuery,
): Promise<Page<UserGuestPass>> {
  const venueTime = getVenueTime(context);
  return mapPage(
    await listGuestPassesOfHost(context.database, userId, query),
    (pass) => ({ ...pass, state: getGuestPassState(pass, venueTime) }),
  );
}
