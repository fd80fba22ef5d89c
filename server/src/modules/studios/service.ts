import type { Availability, StudioInput } from "@hotcue/core/api/studios";
import {
  getBookableRange,
  MAX_DURATION_MINUTES,
  SLOT_MS,
} from "@hotcue/core/rules/bookingSlots";
import { createPeriod, parsePeriod } from "@hotcue/core/time/periods";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { getVenueTime, type AppContext } from "../../context.ts";
import { requireRecord } from "../../http/refusal.ts";
import { createArchivableService } from "../audit/archivableService.ts";
import { cancelBookingsWithNotice } from "../bookings/adminService.ts";
import { buildStudioBookingCondition } from "../bookings/repository.ts";
import { assertDoorsExist } from "../doors/adminService.ts";
import {
  findOccupancy,
  studioRepository,
  type StudioRow,
} from "./repository.ts";

export const studioService = createArchivableService<StudioRow, StudioInput>({
  recordLabel: "studio",
  repository: studioRepository,
  fieldLabels: { name: "name", doorId: "door" },
  async validateValues(transaction, { doorId }) {
    if (doorId) await assertDoorsExist(transaction, [doorId], "doorId");
  },
  async prepareArchive(transaction, studio, context) {
    await cancelBookingsWithNotice(
      context,
      transaction,
      buildStudioBookingCondition(studio.id, context.clock.getCurrentTime()),
      "This studio is no longer available.",
    );
  },
});

export async function getAvailability(
  context: AppContext,
  studioId: string,
): Promise<Availability> {
  const { startMs, endMs } = getBookableRange(getVenueTime(context));
  // A booking that starts in the last slot extends past `endMs`.
  const period = createPeriod({
    startMs,
    endMs: endMs + MAX_DURATION_MINUTES * MINUTE_MS,
  });
  const { takenSlotRanges, closures } = requireRecord(
    await findOccupancy(context.database, { studioId, ...period }),
    "studio",
  );
  return {
    startsAt: period.startsAt,
    slotCount: (endMs - startMs) / SLOT_MS,
    takenSlotRanges,
    // PostgreSQL writes JSON instants with the session's UTC offset.
    closures: closures.map((closure) => ({
      ...closure,
      ...createPeriod(parsePeriod(closure)),
    })),
  };
}
