import {
  doorEndpoints,
  LOCK_ERROR_MESSAGE,
  type Door,
} from "@hotcue/core/api/doors";
import { evaluateDoorAccess } from "@hotcue/core/rules/doorAccess";
import { bookings, studios } from "@hotcue/server/db/schema/bookings";
import { doors } from "@hotcue/server/db/schema/doors";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { requireRecord } from "@hotcue/server/http/refusal";
import { defineRoute, type RouteRequest } from "../route.ts";

function getDoorAccess(
  { database, user, venueTime }: RouteRequest<typeof doorEndpoints.list>,
  door: Door,
) {
  const tier = database.findRow(tiers, { id: user.tierId }) ?? null;
  const doorBookings = database
    .listRows(bookings, { userId: user.id, state: "confirmed" })
    .map((booking) => ({
      ...booking,
      doorId: database.findRow(studios, { id: booking.studioId }).doorId,
    }));
  return evaluateDoorAccess(
    { user, tier, door, bookings: doorBookings },
    venueTime,
  );
}

export const doorRoutes = [
  defineRoute(doorEndpoints.list, (request) => ({
    items: request.database
      .listRows(doors, { archivedAt: null })
      .sort((left, right) => left.name.localeCompare(right.name))
      .map((door) => ({ ...door, ...getDoorAccess(request, door) })),
  })),

  defineRoute(doorEndpoints.unlock, async (request) => {
    const { database, lockGateway, params } = request;
    const door = requireRecord(
      database.findRow(doors, { id: params.id, archivedAt: null }),
      "door",
    );
    const { isAllowed, reason } = getDoorAccess(request, door);
    if (!isAllowed) return { result: "denied", reason };
    return (await lockGateway.open(door.lockDeviceId)) === "ok"
      ? { result: "ok", reason: `${door.name} unlocked` }
      : { result: "lock_error", reason: LOCK_ERROR_MESSAGE };
  }),
];
