import { generateRotatingCode } from "@hotcue/core/rules/qrCode";
import { createHmac } from "node:crypto";
import { computeHmac } from "@/src/lib/codes/hmac";

function createKey(byteCount: number) {
  return Buffer.from(Array.from({ length: byteCount }, (_, index) => index));
}

test.each([1, 32, 64, 65, 256])(
  "matches node:crypto for a key of %i bytes",
  async (byteCount) => {
    const key = createKey(byteCount);
    for (const message of ["", "id|1", "Zoë 🎧", "x".repeat(200)]) {
      const expectedHmac = createHmac("sha256", key)
        .update(message)
        .digest("hex");
      expect(await computeHmac(key.toString("hex"), message)).toBe(
        expectedHmac,
      );
    }
  },
);

test("signs the reference rotating code", async () => {
  const id = "123e4567-e89b-42d3-a456-426614174000";
  const code = await generateRotatingCode(
    { kind: "member", id, windowIndex: 60_000_000 },
    createKey(32).toString("hex"),
    computeHmac,
  );
  expect(code).toBe(`member:${id}:60000000:919a24b91ef6bf85`);
});
