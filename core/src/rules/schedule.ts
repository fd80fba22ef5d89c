import type { Lineup, ScheduleSlot, SlotDetails } from "../api/schedule.ts";
import type { Refusal, VenueTime } from "../model.ts";
import {
  addCalendarDays,
  countCalendarDays,
  getWeekday,
} from "../time/calendar.ts";
import { HOUR_MS } from "../time/units.ts";
import {
  getToday,
  getWallClockTime,
  resolveInstant,
  resolveTimeRange,
} from "../time/venueTime.ts";

export const WEEK_DAY_COUNT = 7;
const DEFAULT_RANGE_DAY_COUNT = 15;
const MAX_RANGE_DAY_COUNT = 92;
const SUGGESTED_START = "20:00";
const SUGGESTED_DURATION_MS = 2 * HOUR_MS;
/** For wall-clock arithmetic: with no clock changes, a slot within a skipped hour keeps its length. */
const FIXED_OFFSET_ZONE = "UTC";

/** Calendar dates, both inclusive. */
export type DateRange = { from: string; to: string };

type SlotTimes = Pick<SlotDetails, "date" | "start" | "end">;

export function getDateRange(from: string, dayCount: number): DateRange {
  return { from, to: addCalendarDays(from, dayCount - 1) };
}

/** The default range starts yesterday, whose last slot may still be running. */
export function resolveScheduleRange(
  { from, to }: Partial<DateRange>,
  venueTime: VenueTime,
): DateRange {
  const range = getDateRange(
    from ?? addCalendarDays(getToday(venueTime), -1),
    DEFAULT_RANGE_DAY_COUNT,
  );
  return { ...range, to: to ?? range.to };
}

export function validateScheduleRange({
  from,
  to,
}: DateRange): Refusal<"invalid_date_range"> | null {
  const dayCount = countCalendarDays(from, to) + 1;
  if (dayCount >= 1 && dayCount <= MAX_RANGE_DAY_COUNT) return null;
  const problem =
    dayCount < 1
      ? "The end date is before the start date."
      : `That range has ${dayCount} days.`;
  return {
    code: "invalid_date_range",
    message: `${problem} Choose from 1 to ${MAX_RANGE_DAY_COUNT} days.`,
    field: "to",
  };
}

export function isSlotOnNow(
  slot: SlotTimes,
  { now, timeZone }: VenueTime,
): boolean {
  const { startMs, endMs } = resolveTimeRange(slot, timeZone);
  return startMs <= now.getTime() && now.getTime() < endMs;
}

/** Returns the slots that start on `date`, earliest first. */
export function listDateSlots<Slot extends SlotTimes>(
  slots: readonly Slot[],
  date: string,
): Slot[] {
  return slots
    .filter((slot) => slot.date === date)
    .sort((left, right) => left.start.localeCompare(right.start));
}

/** Returns last night's slots that are still running, then the slots that start today. */
export function listTodaySlots<Slot extends SlotTimes>(
  slots: readonly Slot[],
  venueTime: VenueTime,
): Slot[] {
  const today = getToday(venueTime);
  return [
    ...listDateSlots(slots, addCalendarDays(today, -1)).filter((slot) =>
      isSlotOnNow(slot, venueTime),
    ),
    ...listDateSlots(slots, today),
  ];
}

/** A date's graphic is that of its earliest slot that has one. */
export function findUploadedGraphicUrl(
  slots: readonly ScheduleSlot[],
  date: string,
): string | null {
  return (
    listDateSlots(slots, date).find(({ graphicUrl }) => graphicUrl)
      ?.graphicUrl ?? null
  );
}

export function listLineups(
  slots: readonly ScheduleSlot[],
  getGeneratedGraphicUrl: (date: string) => string,
): Lineup[] {
  return [...new Set(slots.map(({ date }) => date))].map((date) => ({
    date,
    graphicUrl:
      findUploadedGraphicUrl(slots, date) ?? getGeneratedGraphicUrl(date),
  }));
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(
    date,
    -((getWeekday(date) + WEEK_DAY_COUNT - 1) % WEEK_DAY_COUNT),
  );
}

/** Returns the defaults of a new slot: it follows `previousSlot`, unless that ends on a later date. */
export function suggestNextSlot(
  date: string,
  previousSlot: SlotDetails | undefined,
): SlotDetails {
  const start =
    previousSlot && previousSlot.start < previousSlot.end
      ? previousSlot.end
      : SUGGESTED_START;
  const startMs = resolveInstant(date, start, FIXED_OFFSET_ZONE).getTime();
  return {
    date,
    start,
    end: getWallClockTime(startMs + SUGGESTED_DURATION_MS, FIXED_OFFSET_ZONE),
    role: previousSlot?.role ?? "dj",
    performerName: "",
    room: previousSlot?.room ?? "",
  };
}

function hasSlotConflict(left: SlotDetails, right: SlotDetails): boolean {
  if (left.room !== right.room && left.performerName !== right.performerName)
    return false;
  const leftRange = resolveTimeRange(left, FIXED_OFFSET_ZONE);
  const rightRange = resolveTimeRange(right, FIXED_OFFSET_ZONE);
  return (
    leftRange.startMs < rightRange.endMs && rightRange.startMs < leftRange.endMs
  );
}

/**
 * Returns `sourceSlots` moved one week forward, without their graphics, which show a date.
 * Omits each copy whose room or performer has one of `targetSlots` at an overlapping time.
 */
export function planWeekCopy(
  sourceSlots: readonly SlotDetails[],
  targetSlots: readonly SlotDetails[],
): SlotDetails[] {
  return sourceSlots
    .map(({ date, start, end, role, performerName, room }) => ({
      date: addCalendarDays(date, WEEK_DAY_COUNT),
      start,
      end,
      role,
      performerName,
      room,
    }))
    .filter((copy) => !targetSlots.some((slot) => hasSlotConflict(copy, slot)));
}

/** Returns "22:00 – 01:00 · Main room". */
export function formatSlotSummary({ start, end, room }: SlotDetails): string {
  return `${start} – ${end} · ${room}`;
}
