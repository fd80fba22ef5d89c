import type {
  ClosureImpact,
  StudioClosure,
  StudioClosureInput,
  StudioPeriod,
} from "@hotcue/core/api/studioClosures";
import { formatCount } from "@hotcue/core/labels";
import { validateClosurePeriod } from "@hotcue/core/rules/bookings";
import { formatDateTimeRange } from "@hotcue/core/time/format";
import type { Period } from "@hotcue/core/time/periods";
import type { SQL } from "drizzle-orm";
import { getVenueTime, type AppContext } from "../../context.ts";
import { assertNoRefusal, requireRecord } from "../../http/refusal.ts";
import { runAuditedTransaction } from "../audit/auditedTransaction.ts";
import type { SessionUser } from "../auth/sessionRepository.ts";
import { cancelBookingsWithNotice } from "../bookings/adminService.ts";
import {
  buildStudioBookingCondition,
  countConfirmedBookings,
} from "../bookings/repository.ts";
import { deleteClosure, upsertClosure } from "./closureRepository.ts";
import { studioRepository } from "./repository.ts";

function describeClosure(
  { config }: AppContext,
  studioName: string,
  { startsAt, endsAt }: Period,
): string {
  return `“${studioName}” for ${formatDateTimeRange(startsAt, endsAt, config.venue.timeZone)}`;
}

/** Matches the bookings that closing `period` cancels. Throws a 400 for an invalid `period`. */
function buildImpactCondition(context: AppContext, period: StudioPeriod): SQL {
  const venueTime = getVenueTime(context);
  assertNoRefusal(400, validateClosurePeriod(period, venueTime));
  return buildStudioBookingCondition(period.studioId, venueTime.now, period);
}

export async function previewClosure(
  context: AppContext,
  period: StudioPeriod,
): Promise<ClosureImpact> {
  const condition = buildImpactCondition(context, period);
  return {
    cancelledBookingCount: await countConfirmedBookings(
      context.database,
      condition,
    ),
  };
}

export function closeStudio(
  context: AppContext,
  admin: SessionUser,
  input: StudioClosureInput,
): Promise<StudioClosure & ClosureImpact> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      // Under this lock, a concurrent booking either has committed and is cancelled below, or will see the closure.
      const studio = requireRecord(
        await studioRepository.lockById(transaction, input.studioId),
        "studio",
      );
      const condition = buildImpactCondition(context, input);
      const closure = await upsertClosure(transaction, input);
      const cancelledBookingCount = await cancelBookingsWithNotice(
        context,
        transaction,
        condition,
        input.reason,
      );
      await recordChange(
        `Closed ${describeClosure(context, studio.name, closure)}, cancelling ${formatCount(cancelledBookingCount, "booking")}`,
      );
      return { ...closure, studioName: studio.name, cancelledBookingCount };
    },
  );
}

export function reopenStudio(
  context: AppContext,
  admin: SessionUser,
  closureId: string,
): Promise<void> {
  return runAuditedTransaction(
    context,
    admin,
    async (transaction, recordChange) => {
      const closure = requireRecord(
        await deleteClosure(transaction, closureId),
        "closure",
      );
      const studio = requireRecord(
        await studioRepository.findById(transaction, closure.studioId),
        "studio",
      );
      await recordChange(
        `Reopened ${describeClosure(context, studio.name, closure)}`,
      );
    },
  );
}
