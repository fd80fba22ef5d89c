const MAX_INTERVAL_COUNT = 4;

/** Returns ascending integer ticks from 0 to at least `maxValue`, in steps of 1, 2 or 5 times a power of ten. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude *
    ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
