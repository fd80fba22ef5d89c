import type { AccessHours } from "@hotcue/core/api/tiers";
import { WEEKDAY_NAMES } from "@hotcue/core/time/format";

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

export const ALL_DAY_PERIOD = { start: "00:00", end: "00:00" };
export const DEFAULT_PERIOD = { start: "10:00", end: "22:00" };

function describePeriods(periods: AccessHours): string {
  return periods
    .map(({ start, end }) =>
      start === ALL_DAY_PERIOD.start && end === ALL_DAY_PERIOD.end
        ? "all day"
        : `${start} – ${end}`,
    )
    .sort()
    .join(", ");
}

/** Returns one line per run of days with equal hours, such as "Mon–Fri 10:00 – 22:00". */
export function summarizeAccessHours(accessHours: AccessHours): string {
  const runs: { dayNames: string[]; hoursText: string }[] = [];
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const dayName = WEEKDAY_NAMES[weekday].slice(0, 3);
    const hoursText = describePeriods(
      accessHours.filter((period) => period.weekday === weekday),
    );
    const previousRun = runs.at(-1);
    if (previousRun?.hoursText === hoursText)
      previousRun.dayNames.push(dayName);
    else runs.push({ dayNames: [dayName], hoursText });
  }
  const lines = runs
    .filter(({ hoursText }) => hoursText !== "")
    .map(({ dayNames, hoursText }) => {
      const dayRange = [...new Set([dayNames[0], dayNames.at(-1)])].join("–");
      return `${runs.length === 1 ? "Every day," : dayRange} ${hoursText}`;
    });
  return lines.join("\n") || "Never";
}
