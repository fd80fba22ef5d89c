import { summarizeAccessHours } from "@/src/lib/resources/accessHours";

function createPeriods(weekdays: number[], start: string, end: string) {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

test.each([
  ["Never", []],
  [
    "Every day, all day",
    createPeriods([0, 1, 2, 3, 4, 5, 6], "00:00", "00:00"),
  ],
  [
    "Mon–Tue 20:00 – 02:00\nSat–Sun 20:00 – 02:00",
    createPeriods([0, 1, 2, 6], "20:00", "02:00"),
  ],
  [
    "Fri 09:00 – 12:00, 18:00 – 22:00",
    [
      ...createPeriods([5], "18:00", "22:00"),
      ...createPeriods([5], "09:00", "12:00"),
    ],
  ],
])("summarizes access hours as %j", (expectedSummary, accessHours) => {
  expect(summarizeAccessHours(accessHours)).toBe(expectedSummary);
});
