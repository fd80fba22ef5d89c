import fc from "fast-check";
import { expect, test } from "vitest";
import {
  formatDecimalAmount,
  formatMoney,
  parseDecimalAmount,
} from "./money.ts";

test("formats minor units in the currency's precision", () => {
  expect([formatMoney(1500, "USD"), formatMoney(1500, "JPY")]).toEqual([
    "$15.00",
    "¥1,500",
  ]);
});

test("parsing inverts formatting", () => {
  fc.assert(
    fc.property(
      fc.nat(99_999_999),
      fc.constantFrom("USD", "JPY", "KWD"),
      (amountCents, currency) => {
        expect(
          parseDecimalAmount(
            formatDecimalAmount(amountCents, currency),
            currency,
          ),
        ).toBe(amountCents);
      },
    ),
  );
});

test.each([
  ["15", 1500],
  [" 15,5 ", 1550],
  ["1,500", null],
  ["-1", null],
  ["1e3", null],
  ["", null],
])("parses %j as %s", (text, expectedCents) => {
  expect(parseDecimalAmount(text, "USD")).toBe(expectedCents);
});

test("HUF has the processor's 2 digits, not Intl's 0", () => {
  expect(parseDecimalAmount("5000", "HUF")).toBe(500_000);
});
