import type { Availability, MemberStudio } from "@hotcue/core/api/studios";
import { SLOT_MS } from "@hotcue/core/rules/bookingSlots";
import type { Period } from "@hotcue/core/time/periods";
import { SECOND_MS } from "@hotcue/core/time/units";
import { eq, inArray, isNull } from "drizzle-orm";
import { createArchivableRepository } from "../../db/archivable.ts";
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
    (select coalesce(json_agg(array[lower(slots), upper(slots)]), '[]')
      from unnest((
        select range_agg(int4range(
          floor(date_part('epoch', starts_at - $2::timestamptz) / ${SLOT_SECONDS})::int,
          ceil(date_part('epoch', ends_at - $2::timestamptz) / ${SLOT_SECONDS})::int)) * '{[0,)}'
        from bookings
        where studio_id = $1 and state = 'confirmed' and tstzrange(starts_at, ends_at) && tstzrange($2, $3)
      )) as slots
    ) as "takenSlotRanges",
    (select coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at, 'reason', reason)
        order by starts_at), '[]')
      from studio_closures
      where studio_id = $1 and ends_at > $2 and starts_at < $3
    ) as closures
  from studios
  where id = $1 and archived_at is null`;

type Occupancy = Pick<Availability, "takenSlotRanges" | "closures">;

/** Slot indexes count from `period.startsAt`. Returns undefined for an unknown or archived studio. */
export async function findOccupancy(
  executor: Executor,
  studioId: string,
  period: Period,
): Promise<Occupancy | undefined> {
  const { rows } = await executor.$client.query<Occupancy>({
    name: "find_studio_occupancy",
    text: OCCUPANCY_SQL,
    values: [studioId, period.startsAt, period.endsAt],
  });
  return rows[0];
}
