import { buildPath } from "@hotcue/core/api/endpoint";
import {
  scheduleEndpoints,
  type Schedule,
  type ScheduleSlot,
} from "@hotcue/core/api/schedule";
import {
  getDateRange,
  listDateSlots,
  listLineups,
  resolveScheduleRange,
  validateScheduleRange,
  type DateRange,
} from "@hotcue/core/rules/schedule";
import { getVenueTime, type AppContext } from "../../context.ts";
import { assertNoRefusal, requireRecord } from "../../http/refusal.ts";
import { getImageUrl } from "../images/service.ts";
import { getGraphicVersion } from "./graphicCache.ts";
import type { LineupContent } from "./lineupGraphic.ts";
import { listSlotRows, type SlotRow } from "./repository.ts";

export function serializeSlot(
  context: AppContext,
  { graphicId, ...slot }: SlotRow,
): ScheduleSlot {
  return { ...slot, graphicUrl: graphicId && getImageUrl(context, graphicId) };
}

export async function getSchedule(
  context: AppContext,
  query: Partial<DateRange>,
): Promise<Schedule> {
  const range = resolveScheduleRange(query, getVenueTime(context));
  assertNoRefusal(400, validateScheduleRange(range));
  const rows = await listSlotRows(context.database, range);
  const items = rows.map((row) => serializeSlot(context, row));
  const lineups = listLineups(items, (date) => {
    const version = getGraphicVersion({
      venue: context.config.venue,
      date,
      slots: listDateSlots(rows, date),
    });
    return `${buildPath(scheduleEndpoints.getGraphic.path, { date })}?version=${version}`;
  });
  return { ...range, items, lineups };
}

export async function loadLineupContent(
  { config, database }: AppContext,
  date: string,
): Promise<LineupContent> {
  const slots = await listSlotRows(database, getDateRange(date, 1));
  requireRecord(slots[0], "lineup");
  return { venue: config.venue, date, slots };
}
