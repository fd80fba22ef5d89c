import type { Refusal } from "../model.ts";

/** `from` and `to` are inclusive calendar dates; a missing one leaves that end open. */
export function validateDateRange({
  from,
  to,
}: {
  from?: string;
  to?: string;
}): Refusal | null {
  if (from === undefined || to === undefined || from <= to) return null;
  return {
    code: "invalid_date_range",
    message: "The last day can't be before the first day.",
    field: "to",
  };
}
