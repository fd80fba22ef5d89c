import { buildPath } from "@hotcue/core/api/endpoint";
import { imageEndpoints } from "@hotcue/core/api/images";
import { scheduleEndpoints } from "@hotcue/core/api/schedule";
import {
  listLineups,
  resolveScheduleRange,
  validateScheduleRange,
} from "@hotcue/core/rules/schedule";
import { images } from "@hotcue/server/db/schema/images";
import { scheduleSlots } from "@hotcue/server/db/schema/schedule";
import { assertNoRefusal, requireRecord } from "@hotcue/server/http/refusal";
import { defineRoute } from "../route.ts";

/** The stand-in renders nothing: it returns the JPEG signature followed by `date`. */
export function createStandInGraphic(date: string) {
  return Buffer.from(`\xff\xd8\xff${date}`, "latin1");
}

export const scheduleRoutes = [
  defineRoute(scheduleEndpoints.get, ({ database, query, url, venueTime }) => {
    const range = resolveScheduleRange(query, venueTime);
    assertNoRefusal(400, validateScheduleRange(range));
    const items = database
      .listRows(scheduleSlots)
      .filter(({ date }) => range.from <= date && date <= range.to)
      .sort((left, right) =>
        (left.date + left.start).localeCompare(right.date + right.start),
      )
      .map(({ graphicId: id, ...slot }) => ({
        ...slot,
        graphicUrl: id && url + buildPath(imageEndpoints.get.path, { id }),
      }));
    const lineups = listLineups(items, (date) =>
      buildPath(scheduleEndpoints.getGraphic.path, { date }),
    );
    return { ...range, items, lineups };
  }),

  defineRoute(scheduleEndpoints.getGraphic, ({ database, params }) =>
    createStandInGraphic(
      requireRecord(database.findRow(scheduleSlots, params), "lineup").date,
    ),
  ),

  defineRoute(
    imageEndpoints.get,
    ({ database, params }) =>
      requireRecord(database.findRow(images, params), "image").data,
  ),
];
