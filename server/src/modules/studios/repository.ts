import type { StudioPeriod } from "@hotcue/core/api/studioClosures";
import type { Availability, MemberStudio } from "@hotcue/core/api/studios";
import { SLOT_MS } from "@hotcue/core/rules/bookingSlots";
import { SECOND_MS } from "@hotcue/core/time/units";
import { eq, inArray, isNull } from "drizzle-orm";
import { createArchivableRepository } from "../../db/archivable.ts";
import { defineBatchedQuery } from "../../db/batching.ts";
import type { Executor, Transaction } from "../../db/database.ts";
import { studios } from "../../db/schema/bookings.ts";
import { doors } from "../../db/schema/doors.ts";

export type StudioRow = typeof studios.$inferSelect;

export const studioRepository = createArchivableRepository(studios);

export function listMemberStudios(executor: Executor): Promise<MemberStudio[]> {
  return executor
    .select({
      id: studios.id,
      name: studios.name,
      doorId: studios.doorId,
      doorDisabledReason: doors.disabledReason,
    })
    .from(studios)
    .innerJoin(doors, eq(doors.id, studios.doorId))
    .where(isNull(studios.archivedAt))
    .orderBy(studios.name, studios.id);
}

/** Locks in id order, so that two bookings moving between the same studios cannot deadlock. */
export async function lockStudios(
  transaction: Transaction,
  studioIds: string[],
): Promise<void> {
  await transaction
    .select({ id: studios.id })
    .from(studios)
    .where(inArray(studios.id, studioIds))
    .orderBy(studios.id)
    .for("no key update");
}

const SLOT_SECONDS = SLOT_MS / SECOND_MS;

const OCCUPANCY_SQL = `
  select
    "batchIndex",
    (select coalesce(json_agg(array[lower(slots), upper(slots)]), '[]')
      from unnest((
        select range_agg(int4range(
          floor(date_part('epoch', starts_at - "startsAt") / ${SLOT_SECONDS})::int,
          ceil(date_part('epoch', ends_at - "startsAt") / ${SLOT_SECONDS})::int)) * '{[0,)}'
        from bookings
        where studio_id = "studioId" and state = 'confirmed'
          and tstzrange(starts_at, ends_at) && tstzrange("startsAt", "endsAt")
      )) as slots
    ) as "takenSlotRanges",
    (select coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at, 'reason', reason)
        order by starts_at), '[]')
      from studio_closures
      where studio_id = "studioId" and ends_at > "startsAt" and starts_at < "endsAt"
    ) as closures
  from json_to_recordset($1) as requested ("batchIndex" int, "studioId" uuid, "startsAt" timestamptz, "endsAt" timestamptz)
    join studios on id = "studioId" and archived_at is null`;

type Occupancy = Pick<Availability, "takenSlotRanges" | "closures">;

/** Slot indexes count from `startsAt`. Returns undefined for an unknown or archived studio. */
export const findOccupancy = defineBatchedQuery<
  StudioPeriod,
  Occupancy | undefined
>(async (executor, periods) => {
  const requests = periods.map((period, batchIndex) => ({
    batchIndex,
    ...period,
  }));
  const { rows } = await executor.$client.query<
    Occupancy & { batchIndex: number }
  >({
    name: "find_studio_occupancy",
    text: OCCUPANCY_SQL,
    values: [JSON.stringify(requests)],
  });
  return requests.map(({ batchIndex }) =>
    rows.find((row) => row.batchIndex === batchIndex),
  );
});
