import type {
  Booking,
  BookingInput,
  BookingQuery,
} from "@hotcue/core/api/bookings";
import type { Page } from "@hotcue/core/api/paging";
import type { VenueTime } from "@hotcue/core/model";
import {
  applyBookingChanges,
  BOOKING_REFUSAL_STATUS_CODES,
  getBookingPeriod,
  validateBookingRequest,
  type BookingRefusal,
} from "@hotcue/core/rules/bookings";
import {
  getBookingState,
  validateBookingEditable,
} from "@hotcue/core/rules/bookingState";
import type { Membership } from "@hotcue/core/rules/membership";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { getVenueTime, type AppContext } from "../../context.ts";
import { runInTransaction } from "../../db/database.ts";
import { mapPage } from "../../db/paging.ts";
import { bookings } from "../../db/schema/bookings.ts";
import {
  assertNoRefusal,
  RefusalError,
  requireRecord,
} from "../../http/refusal.ts";
import { studioRepository } from "../studios/repository.ts";
import { lockBooking } from "./lockBooking.ts";
import {
  cancelBookings,
  findBooking,
  moveBooking,
  selectUserBookings,
} from "./repository.ts";
import { insertBookingIfFree, selectUsage } from "./usageRepository.ts";

const NO_USAGE = {
  studioName: "",
  takenRanges: [],
  closures: [],
  futureBookingCount: 0,
};

export function applyBookingState(
  booking: Booking,
  venueTime: VenueTime,
): Booking {
  return { ...booking, state: getBookingState(booking, venueTime) };
}

function assertBookable(refusal: BookingRefusal | null): void {
  if (refusal)
    throw new RefusalError(BOOKING_REFUSAL_STATUS_CODES[refusal.code], refusal);
}

export async function listUserBookings(
  context: AppContext,
  userId: string,
  query: BookingQuery,
): Promise<Page<Booking>> {
  const venueTime = getVenueTime(context);
  const page = await selectUserBookings(
    context.database,
    userId,
    query,
    venueTime.now,
  );
  return mapPage(page, (booking) => applyBookingState(booking, venueTime));
}

export async function createBooking(
  context: AppContext,
  user: Membership & { id: string },
  request: BookingInput,
  idempotencyKey: string | null,
): Promise<Booking> {
  const { database } = context;
  const venueTime = getVenueTime(context);
  const booking = {
    id: randomUUID(),
    userId: user.id,
    studioId: request.studioId,
    idempotencyKey,
    ...getBookingPeriod(request),
  };
  // Not thrown yet: a repeated request gets its first result, even after the booking has started.
  const isRefused =
    validateBookingRequest(request, { user, ...NO_USAGE }, venueTime) !== null;
  const facts = requireRecord(
    await insertBookingIfFree(
      database,
      booking,
      isRefused ? null : user,
      venueTime.now,
    ),
    "studio",
  );
  if (facts.isInserted)
    return {
      studioName: facts.studioName,
      state: "confirmed",
      cancellationReason: null,
      ...booking,
    };
  if (facts.originalBookingId !== null) {
    const originalBooking = await findBooking(
      database,
      facts.originalBookingId,
    );
    return applyBookingState(
      requireRecord(originalBooking, "booking"),
      venueTime,
    );
  }
  assertBookable(validateBookingRequest(request, facts, venueTime));
  if (
    facts.user.status === user.status &&
    facts.user.expiresAt === user.expiresAt
  )
    throw new Error(
      `insertBookingIfFree refused booking ${booking.id}, which validateBookingRequest allows`,
    );
  // The membership changed after `user` was read, and the new one allows the booking.
  return createBooking(
    context,
    { id: user.id, ...facts.user },
    request,
    idempotencyKey,
  );
}

export function changeBooking(
  context: AppContext,
  ownerId: string,
  bookingId: string,
  changes: Partial<BookingInput>,
): Promise<Booking> {
  return runInTransaction(context.database, async (transaction) => {
    const { user, booking } = await lockBooking(transaction, {
      bookingId,
      ownerId,
      targetStudioId: changes.studioId,
    });
    const venueTime = getVenueTime(context);
    assertNoRefusal(409, validateBookingEditable(booking, venueTime));

    const request = applyBookingChanges(booking, changes);
    const studio = requireRecord(
      await studioRepository.findById(transaction, request.studioId),
      "studio",
    );
    const target = { studioId: studio.id, ...getBookingPeriod(request) };
    const changedBooking = { ...booking, ...target, studioName: studio.name };
    const usage = await selectUsage(transaction, changedBooking, venueTime.now);
    assertBookable(
      validateBookingRequest(
        request,
        {
          ...usage,
          user: requireRecord(user, "member"),
          studioName: studio.name,
        },
        venueTime,
      ),
    );
    await moveBooking(transaction, bookingId, target);
    return changedBooking;
  });
}

/** Cancelling a cancelled booking succeeds, so that a request whose reply was lost can be repeated. */
export function cancelOwnBooking(
  context: AppContext,
  ownerId: string,
  bookingId: string,
): Promise<Booking> {
  return runInTransaction(context.database, async (transaction) => {
    const { booking } = await lockBooking(transaction, { bookingId, ownerId });
    if (booking.state === "cancelled") return booking;
    assertNoRefusal(
      409,
      validateBookingEditable(booking, getVenueTime(context)),
    );
    await cancelBookings(transaction, eq(bookings.id, bookingId), null);
    return { ...booking, state: "cancelled" };
  });
}
