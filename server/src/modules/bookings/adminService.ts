import type {
  AdminBooking,
  AdminBookingQuery,
  Booking,
} from "@hotcue/core/api/bookings";
import type { Page } from "@hotcue/core/api/paging";
import { formatUserName } from "@hotcue/core/labels";
import { formatBookingPeriod } from "@hotcue/core/rules/bookingSlots";
import { validateBookingConfirmed } from "@hotcue/core/rules/bookingState";
import { eq, type SQL } from "drizzle-orm";
import { getVenueTime, type AppContext } from "../../context.ts";
import type { Transaction } from "../../db/database.ts";
import { mapPage } from "../../db/paging.ts";
import { bookings } from "../../db/schema/bookings.ts";
import { assertNoRefusal, requireRecord } from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { sendBookingCancellationJob } from "./jobs.ts";
import { lockBooking } from "./lockBooking.ts";
import {
  cancelBookings,
  findBooking,
  selectAllBookings,
} from "./repository.ts";
import { applyBookingState } from "./service.ts";

export async function listAllBookings(
  context: AppContext,
  query: AdminBookingQuery,
): Promise<Page<AdminBooking>> {
  const venueTime = getVenueTime(context);
  const page = await selectAllBookings(
    context.database,
    query,
    venueTime.timeZone,
  );
  return mapPage(page, (row) => ({
    ...applyBookingState(row, venueTime),
    userName: formatUserName(row),
  }));
}

/** Cancels the confirmed bookings that match `condition`, queues an e-mail for each and returns their number. */
export async function cancelBookingsWithNotice(
  context: AppContext,
  transaction: Transaction,
  condition: SQL,
  reason: string,
): Promise<number> {
  const payloads = await cancelBookings(transaction, condition, reason);
  await context.jobQueue.enqueueJobs(
    transaction,
    sendBookingCancellationJob,
    payloads,
  );
  return payloads.length;
}

export function cancelMemberBooking(
  context: AppContext,
  admin: SessionUser,
  bookingId: string,
  reason: string,
): Promise<Booking> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const { userId } = requireRecord(
        await findBooking(transaction, bookingId),
        "booking",
      );
      const { booking } = await lockBooking(transaction, {
        bookingId,
        ownerId: userId,
      });
      const venueTime = getVenueTime(context);
      assertNoRefusal(409, validateBookingConfirmed(booking, venueTime));
      await cancelBookingsWithNotice(
        context,
        transaction,
        eq(bookings.id, bookingId),
        reason,
      );
      await recordChange(
        `Cancelled a booking of “${booking.studioName}” for ${formatBookingPeriod(booking, venueTime.timeZone)}`,
        userId,
      );
      return { ...booking, state: "cancelled", cancellationReason: reason };
    },
  );
}
