/** Starts `callCount` calls at once and returns their results in order. */
export function runConcurrently<Result>(
  callCount: number,
  callback: (index: number) => Promise<Result>,
) {
  return Promise.all(
    Array.from({ length: callCount }, (_, index) => callback(index)),
  );
}

/** Returns how often each value occurs: `{ ok: 1, already_used: 19 }`. */
export function countOccurrences(values: (string | number)[]) {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}
