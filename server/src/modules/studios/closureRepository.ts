import type { Page } from "@hotcue/core/api/paging";
import type {
  StudioClosure,
  StudioClosureInput,
  StudioClosureQuery,
} from "@hotcue/core/api/studioClosures";
import type { VenueTime } from "@hotcue/core/model";
import { createPeriod, getDayRange } from "@hotcue/core/time/periods";
import { and, eq, getTableColumns, gt, isNull, lt } from "drizzle-orm";
import {
  getOnlyRow,
  type Executor,
  type Transaction,
} from "../../db/database.ts";
import { selectPage } from "../../db/paging.ts";
import { studioClosures, studios } from "../../db/schema/bookings.ts";

type ClosureRow = typeof studioClosures.$inferSelect;

export function listClosures(
  executor: Executor,
  { date, ...pageQuery }: StudioClosureQuery,
  { now, timeZone }: VenueTime,
): Promise<Page<StudioClosure>> {
  const day = date ? createPeriod(getDayRange(date, timeZone)) : undefined;
  return selectPage(
    executor
      .select({ ...getTableColumns(studioClosures), studioName: studios.name })
      .from(studioClosures)
      .innerJoin(studios, eq(studios.id, studioClosures.studioId)),
    {
      ...pageQuery,
      table: studioClosures,
      sortColumns: [studioClosures.startsAt],
      where: and(
        isNull(studios.archivedAt),
        gt(studioClosures.endsAt, day?.startsAt ?? now.toISOString()),
        day && lt(studioClosures.startsAt, day.endsAt),
      ),
    },
  );
}

/** A repeated request for the same studio and period updates the reason of the existing closure. */
export async function upsertClosure(
  transaction: Transaction,
  input: StudioClosureInput,
): Promise<ClosureRow> {
  return getOnlyRow(
    await transaction
      .insert(studioClosures)
      .values(input)
      .onConflictDoUpdate({
        target: [
          studioClosures.studioId,
          studioClosures.endsAt,
          studioClosures.startsAt,
        ],
        set: { reason: input.reason },
      })
      .returning(),
  );
}

export async function deleteClosure(
  transaction: Transaction,
  closureId: string,
): Promise<ClosureRow | undefined> {
  const [closure] = await transaction
    .delete(studioClosures)
    .where(eq(studioClosures.id, closureId))
    .returning();
  return closure;
}
