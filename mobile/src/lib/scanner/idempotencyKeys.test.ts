import { IdempotencyKeyStore } from "@/src/lib/scanner/idempotencyKeys";

test("a key is returned once, and only for its own subject", () => {
  const store = new IdempotencyKeyStore();
  store.retainKey("ticket:a", "key", 0);

  expect(store.takeKey("ticket:b", 1)).toBeUndefined();
  expect(store.takeKey("ticket:a", 59_999)).toBe("key");
  expect(store.takeKey("ticket:a", 59_999)).toBeUndefined();
});

test("a key expires after 60 s", () => {
  const store = new IdempotencyKeyStore();
  store.retainKey("ticket:a", "key", 0);

  expect(store.takeKey("ticket:a", 60_000)).toBeUndefined();
});
