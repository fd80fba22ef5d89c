import { resolveTimeRange, type TimeRange } from "./venueTime.ts";

/** A half-open range of ISO 8601 instants. */
export type Period = { startsAt: string; endsAt: string };

export function parsePeriod({ startsAt, endsAt }: Period): TimeRange {
  return { startMs: Date.parse(startsAt), endMs: Date.parse(endsAt) };
}

export function createPeriod({ startMs, endMs }: TimeRange): Period {
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
  };
}

export function hasOverlap(left: TimeRange, right: TimeRange): boolean {
  return left.startMs < right.endMs && right.startMs < left.endMs;
}

/** Returns the range of `date` in `timeZone`, which is not 24 hours long when clocks change. */
export function getDayRange(date: string, timeZone: string): TimeRange {
  return resolveTimeRange({ date, start: "00:00", end: "00:00" }, timeZone);
}

/** Returns `ranges` in ascending order, with overlapping and adjacent ranges joined and empty ranges removed. */
export function mergeTimeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const sortedRanges = ranges
    .filter((range) => range.startMs < range.endMs)
    .sort((left, right) => left.startMs - right.startMs);
  const mergedRanges: TimeRange[] = [];
  for (const range of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.startMs <= previousRange.endMs) {
      previousRange.endMs = Math.max(previousRange.endMs, range.endMs);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}
