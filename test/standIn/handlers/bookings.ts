import { bookingEndpoints, type BookingInput } from "@hotcue/core/api/bookings";
import { studioEndpoints } from "@hotcue/core/api/studios";
import {
  applyBookingChanges,
  BOOKING_REFUSAL_STATUS_CODES,
  getBookingPeriod,
  validateBookingRequest,
} from "@hotcue/core/rules/bookings";
import { getBookableRange, SLOT_MS } from "@hotcue/core/rules/bookingSlots";
import {
  getBookingState,
  isFutureBooking,
  validateBookingEditable,
} from "@hotcue/core/rules/bookingState";
import { mergeTimeRanges, parsePeriod } from "@hotcue/core/time/periods";
import {
  bookings,
  studioClosures,
  studios,
} from "@hotcue/server/db/schema/bookings";
import { doors } from "@hotcue/server/db/schema/doors";
import { assertNoRefusal, requireRecord } from "@hotcue/server/http/refusal";
import { defineRoute, type RouteRequest } from "../route.ts";

type Request = RouteRequest<typeof studioEndpoints.list>;
type BookingRow = typeof bookings.$inferSelect;

function getStudio({ database }: Request, id: string) {
  return requireRecord(
    database.findRow(studios, { id, archivedAt: null }),
    "studio",
  );
}

function serializeBooking({ database, venueTime }: Request, row: BookingRow) {
  return {
    ...row,
    studioName: database.findRow(studios, { id: row.studioId }).name,
    state: getBookingState(row, venueTime),
  };
}

/** Validates `input` against every booking but `ignoredId`, and returns its column values. */
function resolveBookingValues(
  request: Request,
  input: BookingInput,
  ignoredId?: string,
) {
  const { database, user, venueTime } = request;
  const { id: studioId, name: studioName } = getStudio(request, input.studioId);
  const otherBookings = database
    .listRows(bookings, { state: "confirmed" })
    .filter(({ id }) => id !== ignoredId);
  const refusal = validateBookingRequest(
    input,
    {
      user,
      studioName,
      takenRanges: otherBookings
        .filter((row) => row.studioId === studioId)
        .map(parsePeriod),
      closures: database.listRows(studioClosures, { studioId }),
      futureBookingCount: otherBookings.filter(
        (row) => row.userId === user.id && isFutureBooking(row, venueTime),
      ).length,
    },
    venueTime,
  );
  assertNoRefusal(BOOKING_REFUSAL_STATUS_CODES[refusal?.code], refusal);
  return { studioId, ...getBookingPeriod(input) };
}

export const bookingRoutes = [
  defineRoute(studioEndpoints.list, ({ database }) => ({
    items: database
      .listRows(studios, { archivedAt: null })
      .sort((left, right) => left.name.localeCompare(right.name))
      .map((studio) => ({
        ...studio,
        doorDisabledReason: database.findRow(doors, { id: studio.doorId })
          .disabledReason,
      })),
  })),

  defineRoute(studioEndpoints.getAvailability, (request) => {
    const { database, params, venueTime } = request;
    const studioId = getStudio(request, params.id).id;
    const { startMs, endMs } = getBookableRange(venueTime);
    const getSlotIndex = (instantMs: number) =>
      Math.max(0, (instantMs - startMs) / SLOT_MS);
    const takenRanges = database
      .listRows(bookings, { studioId, state: "confirmed" })
      .map(parsePeriod)
      .filter((range) => range.endMs > startMs);
    return {
      startsAt: new Date(startMs).toISOString(),
      slotCount: getSlotIndex(endMs),
      takenSlotRanges: mergeTimeRanges(takenRanges).map(
        (range): [number, number] => [
          getSlotIndex(range.startMs),
          getSlotIndex(range.endMs),
        ],
      ),
      closures: database.listRows(studioClosures, { studioId }),
    };
  }),

  defineRoute(bookingEndpoints.list, (request) => {
    const { database, user, query, venueTime } = request;
    const getPeriod = (row: BookingRow) =>
      Date.parse(row.endsAt) > venueTime.now.getTime() &&
      (row.state === "confirmed" || row.cancellationReason !== null)
        ? "upcoming"
        : "past";
    const items = database
      .listRows(bookings, { userId: user.id })
      .filter((row) => !query.period || query.period === getPeriod(row))
      .sort((left, right) => left.startsAt.localeCompare(right.startsAt))
      .map((row) => serializeBooking(request, row));
    return { items: query.period === "upcoming" ? items : items.reverse() };
  }),

  defineRoute(bookingEndpoints.create, (request) => {
    const { database, user, body, idempotencyKey } = request;
    const identity = { userId: user.id, idempotencyKey };
    const row =
      (idempotencyKey && database.findRow(bookings, identity)) ||
      database.insertRow(bookings, {
        ...identity,
        ...resolveBookingValues(request, body),
      });
    return serializeBooking(request, row);
  }),

  defineRoute(bookingEndpoints.update, (request) => {
    const { database, user, params, body, venueTime } = request;
    const row = requireRecord(
      database.findRow(bookings, { id: params.id, userId: user.id }),
      "booking",
    );
    if (body.state !== row.state)
      assertNoRefusal(409, validateBookingEditable(row, venueTime));
    Object.assign(
      row,
      body.state
        ? body
        : resolveBookingValues(request, applyBookingChanges(row, body), row.id),
    );
    return serializeBooking(request, row);
  }),
];
