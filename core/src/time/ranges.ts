import type { TimeRange } from "./venueTime.ts";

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
