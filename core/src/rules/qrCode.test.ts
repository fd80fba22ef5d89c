import fc from "fast-check";
import { createHmac } from "node:crypto";
import { expect, test } from "vitest";
import {
  CODE_WINDOW_MS,
  generateRotatingCode,
  parseCode,
  verifyRotatingCode,
} from "./qrCode.ts";

const SECRET =
  "000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f";
const FIELDS = {
  kind: "member",
  id: "123e4567-e89b-42d3-a456-426614174000",
  windowIndex: 60_000_000,
};
const CODE = `member:${FIELDS.id}:60000000:919a24b91ef6bf85`;

function computeHmac(secretHex, message) {
  return createHmac("sha256", Buffer.from(secretHex, "hex"))
    .update(message)
    .digest("hex");
}

function verifyText(text, offsetMs = 0) {
  const code = parseCode(text);
  return (
    code &&
    verifyRotatingCode(
      code,
      SECRET,
      new Date(FIELDS.windowIndex * CODE_WINDOW_MS + offsetMs),
      computeHmac,
    )
  );
}

test("generates the reference vector", async () => {
  expect(await generateRotatingCode(FIELDS, SECRET, computeHmac)).toBe(CODE);
});

test.each([
  [-1, "outside_window"],
  [0, "valid"],
  [59_999, "valid"],
  [60_000, "outside_window"],
])(
  "%i ms after its window starts, a code is %s",
  async (offsetMs, expected) => {
    expect(await verifyText(CODE, offsetMs)).toBe(expected);
  },
);

test("no single-character edit leaves a code valid", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(CODE.length),
      fc.nat(1),
      fc.constantFrom("", ..."0123456789abcdefA:- \n\0"),
      async (index, deleteCount, insertedText) => {
        const text =
          CODE.slice(0, index) + insertedText + CODE.slice(index + deleteCount);
        fc.pre(text !== CODE);
        expect([null, "invalid_signature"]).toContain(await verifyText(text));
      },
    ),
    { numRuns: 1000 },
  );
});

test("parses guest codes of exactly 22 characters and no foreign text", () => {
  expect(parseCode("guest:AbCdEfGhIjKlMnOpQr-_01")).toEqual({
    kind: "guest",
    passCode: "AbCdEfGhIjKlMnOpQr-_01",
  });
  for (const text of ["guest:short", "WIFI:S:Studio;T:WPA;P:secret;;", ""])
    expect(parseCode(text)).toBeNull();
});
