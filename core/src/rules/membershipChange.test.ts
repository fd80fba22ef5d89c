import fc from "fast-check";
import { expect, test } from "vitest";
import {
  applyMembershipChange,
  getRenewalBaseDate,
  listExpiryOptions,
} from "./membershipChange.ts";

const venueTime = {
  now: new Date("2027-03-10T23:30:00-05:00"),
  timeZone: "America/New_York",
};

test.for([
  ["assigning a tier", "pending", null, { tierId: "b" }, "active"],
  ["assigning a tier", "expired", "a", { tierId: "b" }, "active"],
  [
    "assigning a tier with the stored status",
    "pending",
    null,
    { tierId: "b", status: "pending" },
    "active",
  ],
  ["renewing", "expired", "a", { expiresAt: "2028-01-01" }, "active"],
  [
    "setting a date with no tier",
    "pending",
    null,
    { expiresAt: "2028-01-01" },
    "pending",
  ],
  ["removing the tier", "active", "a", { tierId: null }, "pending"],
  ["an empty change", "expired", "a", {}, "expired"],
  ["ending the membership", "active", "a", { status: "expired" }, "expired"],
  ["suspending", "pending", null, { status: "suspended" }, "suspended"],
  ["reinstating with a tier", "suspended", "a", { status: "active" }, "active"],
  [
    "reinstating with no tier",
    "suspended",
    null,
    { status: "active" },
    "pending",
  ],
] as const)("%s, from %s", ([, status, tierId, change, expectedStatus]) => {
  expect(
    applyMembershipChange(
      { status, tierId, expiresAt: null },
      change,
      venueTime,
    ).status,
  ).toBe(expectedStatus);
});

test("no tier or expiry date lifts a suspension", () => {
  const changes = fc.record(
    {
      tierId: fc.constantFrom("a", "b", null),
      expiresAt: fc.constantFrom("2020-01-01", "2030-01-01", null),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(changes, (change) => {
      const stored = {
        status: "suspended",
        tierId: "a",
        expiresAt: null,
      } as const;
      expect(applyMembershipChange(stored, change, venueTime).status).toBe(
        "suspended",
      );
    }),
  );
});

test.for([
  ["2027-03-09", { tierId: "b" }, null],
  ["2027-03-10", { tierId: "b" }, "2027-03-10"],
  ["2027-03-09", { tierId: "b", expiresAt: "2027-03-09" }, "2027-03-09"],
  ["2027-03-09", { status: "active" }, "2027-03-09"],
] as const)(
  "expiry date %s after %o is %s",
  ([expiresAt, change, expectedDate]) => {
    expect(
      applyMembershipChange(
        { status: "active", tierId: "a", expiresAt },
        change,
        venueTime,
      ).expiresAt,
    ).toBe(expectedDate);
  },
);

test("a renewal counts from the expiry date, or from today once that has passed", () => {
  expect(getRenewalBaseDate("2027-03-20", venueTime)).toBe("2027-03-20");
  expect(getRenewalBaseDate("2027-01-01", venueTime)).toBe("2027-03-10");
});

test("one year keeps the day of the month across a leap day", () => {
  expect(listExpiryOptions("2027-03-10").map(({ value }) => value)).toEqual([
    "2027-04-09",
    "2028-03-10",
    null,
  ]);
});
