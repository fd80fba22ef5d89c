import type { LogFilter } from "@hotcue/core/api/logs";
import { validateDateRange } from "@hotcue/core/rules/dateRange";
import { addCalendarDays } from "@hotcue/core/time/calendar";
import { getDayStart } from "@hotcue/core/time/venueTime";
import type { AppContext } from "../../context.ts";
import { assertNoRefusal } from "../../http/refusal.ts";

/** Replaces the inclusive dates `from` and `to` with a half-open range of instants. */
export function resolveDateRange<Filter extends LogFilter>(
  context: AppContext,
  filter: Filter,
): Filter {
  assertNoRefusal(400, validateDateRange(filter));
  const { timeZone } = context.config.venue;
  const { from, to } = filter;
  return {
    ...filter,
    from: from && getDayStart(from, timeZone).toISOString(),
    to: to && getDayStart(addCalendarDays(to, 1), timeZone).toISOString(),
  };
}
