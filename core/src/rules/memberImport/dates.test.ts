import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import fc from "fast-check";
import { expect, test } from "vitest";
import { addCalendarDays } from "../../time/calendar.ts";
import { findDateOrder, parseExpiry } from "./dates.ts";

const dates = fc
  .nat(36_524)
  .map((dayCount) => addCalendarDays("2000-01-01", dayCount));

function parseColumn(texts: string[]) {
  const order = findDateOrder(texts);
  return texts.map((text) => parseExpiry(text, order));
}

test.for([
  "yyyy-MM-dd",
  "yyyy/M/d",
  "yyyy.MM.dd",
  "yyyyMMdd",
  "yyyy-MM-dd HH:mm:ss",
  "yyyy-MM-dd'T23:59:59.000Z'",
  "yyyy-MM-dd'T00:00:00-05:00'",
  "d MMM yyyy",
  "d. MMMM yyyy",
  "dd-MMM-yy",
  "do 'of' MMMM yyyy",
  "MMM d, yyyy",
  "MMMM do, yyyy 'at' h:mm a",
  "EEEE, MMMM d, yyyy",
  "EEE d MMM yyyy",
])("reads every date written as %s", (pattern) => {
  fc.assert(
    fc.property(dates, (date) => {
      expect(parseColumn([format(parseISO(date), pattern)])).toMatchObject([
        { date },
      ]);
    }),
  );
});

test.for(["dd/MM/yyyy", "M/d/yyyy", "d.M.yy", "MM-dd-yy", "M/d/yyyy h:mm a"])(
  "a column written as %s is read correctly, or refused when no day is above 12",
  (pattern) => {
    fc.assert(
      fc.property(
        fc.array(dates, { minLength: 1, maxLength: 3 }),
        (expectedDates) => {
          const isOrderProven = expectedDates.some(
            (date) => date.slice(8) > "12",
          );
          const results = parseColumn(
            expectedDates.map((date) => format(parseISO(date), pattern)),
          );
          expect(results).toMatchObject(
            expectedDates.map((date) =>
              isOrderProven || date.slice(5, 7) === date.slice(8)
                ? { date }
                : { errorMessage: expect.stringContaining("ambiguous") },
            ),
          );
        },
      ),
    );
  },
);

test("a column with both orders settles neither", () => {
  expect(parseColumn(["30/06/2027", "06/30/2027", "01/02/2028"])).toMatchObject(
    [
      { date: "2027-06-30" },
      { date: "2027-06-30" },
      { errorMessage: expect.stringContaining("1 Feb 2028 or 2 Jan 2028") },
    ],
  );
});

test.for([
  "31/02/2027",
  "2027-02-29",
  "2027-30-06",
  "June 2027",
  "30 Jun",
  "1999-12-31",
  "30 Ju 2027",
  "n/a",
  "46568",
])("refuses %s and quotes it", (text) => {
  expect(parseExpiry(text, "dayFirst")).toEqual({
    errorMessage: expect.stringContaining(`“${text}”`),
  });
});

test("a blank cell has no date and “Never” removes the date", () => {
  expect(parseColumn(["", "Never"])).toEqual([{}, { date: null }]);
});
