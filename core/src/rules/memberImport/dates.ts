import { calendarDateSchema } from "../../api/fields.ts";
import { formatDate } from "../../time/format.ts";
import { quoteCell } from "./cells.ts";

export type DateOrder = "dayFirst" | "monthFirst";

/** One valid interpretation of a cell. `order` is set when it assumes an order of day and month. */
type DateCandidate = { date: string; order?: DateOrder; hasShortYear: boolean };

/** `date` is undefined for a blank cell and null for "never". */
export type ParsedExpiry = {
  date?: string | null;
  hasShortYear?: boolean;
  errorMessage?: string;
};

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const NO_EXPIRY_PATTERN = /^(never|no expiry|lifetime)$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN =
  /(t| at | )\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]\.?m\.?)?( ?(z|utc|gmt))?( ?[+-]\d\d(:?\d\d)?)?$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b( of\b)?/;
const SEPARATOR_PATTERN = /[ ,./\p{Pd}]+/u;

function createCandidates(
  year: string,
  month: string,
  day: string,
  order?: DateOrder,
): DateCandidate[] {
  const monthIndex =
    month.length < 3
      ? -1
      : MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const monthDigits = monthIndex === -1 ? month : String(monthIndex + 1);
  const hasShortYear = year.length === 2;
  const date = `${hasShortYear ? "20" : ""}${year}-${monthDigits.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return calendarDateSchema.safeParse(date).success
    ? [{ date, order, hasShortYear }]
    : [];
}

function listDateCandidates(text: string): DateCandidate[] {
  const [first, second, third, ...surplusParts] = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, "")
    .replace(TIME_PATTERN, "")
    .replace(ORDINAL_PATTERN, "$1")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  if (!first || !second || !third || surplusParts.length > 0) return [];
  if (/^\d{4}$/.test(first)) return createCandidates(first, second, third);
  if (/\D/.test(first)) return createCandidates(third, first, second);
  if (/\D/.test(second)) return createCandidates(third, second, first);
  return [
    ...createCandidates(third, second, first, "dayFirst"),
    ...createCandidates(third, first, second, "monthFirst"),
  ];
}

/** Returns the order that the column's unambiguous dates prove; undefined when they prove neither or both. */
export function findDateOrder(texts: string[]): DateOrder | undefined {
  const provenOrders = new Set<DateOrder>();
  for (const text of new Set(texts)) {
    const [candidate, alternative] = listDateCandidates(text);
    if (candidate?.order && !alternative) provenOrders.add(candidate.order);
  }
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

function describeInvalidDate(text: string): string {
  // A serial number counts days from 1900 or from 1904, and a cell does not say which.
  return /^\d{5}([.,]\d+)?$/.test(text)
    ? `${quoteCell(text)} is a number, not a date. Format the expiry column as dates and save the file again.`
    : `${quoteCell(text)} is not a date between 2000 and 2099. Write it like 30 Jun 2027, write “never”, or leave the cell blank.`;
}

/** Parses a normalized cell of the expiry column. A time of day is ignored. */
export function parseExpiry(
  text: string,
  columnOrder: DateOrder | undefined,
): ParsedExpiry {
  if (text === "") return {};
  if (NO_EXPIRY_PATTERN.test(text)) return { date: null };
  const [candidate, alternative] = listDateCandidates(text);
  if (!candidate) return { errorMessage: describeInvalidDate(text) };
  if (!alternative || alternative.date === candidate.date) return candidate;
  if (columnOrder)
    return candidate.order === columnOrder ? candidate : alternative;
  return {
    errorMessage: `${quoteCell(text)} is ambiguous: it could be ${formatDate(candidate.date, "withYear")} or ${formatDate(alternative.date, "withYear")}. Write the month as a word, so that day and month can't be mixed up.`,
  };
}
