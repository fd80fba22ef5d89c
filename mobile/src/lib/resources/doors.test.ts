import { getDoorRefetchDelayMs } from "@/src/lib/resources/doors";

const FETCHED_AT_MS = Date.parse("2027-03-10T18:00:00Z");

test.each([
  [
    "the earliest change",
    [null, "2027-03-10T18:00:40Z", "2027-03-10T18:00:20Z"],
    20_000,
  ],
  ["one minute when no change is near", [null, "2028-01-01T00:00:00Z"], 60_000],
  ["one second when a change is overdue", ["2027-03-10T17:59:00Z"], 1000],
])("waits for %s", (_name, changeTimes, expectedDelayMs) => {
  const doors = changeTimes.map((nextChangeAt) => ({ nextChangeAt }));
  expect(getDoorRefetchDelayMs(doors, FETCHED_AT_MS)).toBe(expectedDelayMs);
});
