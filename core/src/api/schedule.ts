import { z } from "zod";
import { PERFORMER_ROLES } from "../model.ts";
import { defineAdminResource } from "./adminResource.ts";
import type { EndpointGroup } from "./endpoint.ts";
import {
  calendarDateSchema,
  createTextSchema,
  wallClockTimeSchema,
} from "./fields.ts";
import { imageUrlSchema } from "./images.ts";

const slotInputSchema = z.object({
  date: calendarDateSchema,
  start: wallClockTimeSchema,
  end: wallClockTimeSchema,
  role: z.enum(PERFORMER_ROLES, "Choose DJ or Instructor."),
  performerName: createTextSchema("Performer", { maxLength: 60 }),
  room: createTextSchema("Room", { maxLength: 60 }),
  graphicUrl: imageUrlSchema,
});
export type ScheduleSlotInput = z.output<typeof slotInputSchema>;
export type SlotDetails = Omit<ScheduleSlotInput, "graphicUrl">;

const slotSchema = z.object({
  id: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  role: z.enum(PERFORMER_ROLES),
  performerName: z.string(),
  room: z.string(),
  graphicUrl: z.string().nullable(),
});
export type ScheduleSlot = z.output<typeof slotSchema>;

/** The image to share for a date: an uploaded graphic's URL, otherwise the API path of a generated one. */
const lineupSchema = z.object({ date: z.string(), graphicUrl: z.string() });
export type Lineup = z.output<typeof lineupSchema>;

const scheduleSchema = z.object({
  from: z.string(),
  to: z.string(),
  items: z.array(slotSchema),
  /** One entry for each date that has a slot. */
  lineups: z.array(lineupSchema),
});
export type Schedule = z.output<typeof scheduleSchema>;

export const scheduleEndpoints = {
  get: {
    method: "GET",
    path: "/schedule",
    role: "member",
    summary:
      "List the slots that start on the dates `from` to `to`; by default yesterday and the next 14 dates",
    query: z
      .object({ from: calendarDateSchema, to: calendarDateSchema })
      .partial(),
    response: scheduleSchema,
  },
  getGraphic: {
    method: "GET",
    path: "/schedule/:date/graphic",
    role: "member",
    summary: "Generate a 1080×1350 lineup graphic from a date's slots",
    params: z.object({ date: calendarDateSchema }),
    query: z.object({ version: z.string().optional() }),
    responseType: "image/jpeg",
  },
} as const satisfies EndpointGroup;

const weekCopySchema = z.object({
  copiedCount: z.number(),
  skippedCount: z.number(),
});
export type WeekCopy = z.output<typeof weekCopySchema>;

export const adminScheduleEndpoints = {
  ...defineAdminResource("schedule-slots", {
    item: slotSchema,
    create: slotInputSchema,
    update: slotInputSchema.partial(),
  }),
  copyWeek: {
    method: "POST",
    path: "/admin/schedule-slots/copy-week",
    role: "admin",
    summary:
      "Copy the slots of the 7 dates from `weekStart` to the following week; safe to repeat",
    body: z.object({ weekStart: calendarDateSchema }),
    response: weekCopySchema,
  },
} as const satisfies EndpointGroup;
