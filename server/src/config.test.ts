import { expect, test } from "vitest";
import { TEST_ENVIRONMENT } from "../../test/support/testEnvironment.ts";
import { parseConfig } from "./config.ts";

const ENVIRONMENT = {
  ...TEST_ENVIRONMENT,
  DATABASE_URL: "postgres://localhost/hotcue",
};

test("optional services are null when unset or empty", () => {
  expect(
    parseConfig({
      ...ENVIRONMENT,
      LOCK_API_URL: "",
      PUBLIC_URL: "https://club.example/",
    }),
  ).toMatchObject({
    publicUrl: "https://club.example",
    port: 3000,
    trustProxy: false,
    payment: null,
    lock: null,
    push: null,
  });
});

test.each([
  [
    { VENUE_TIME_ZONE: "Eastern" },
    'VENUE_TIME_ZONE must be an IANA time zone, received "Eastern"',
  ],
  [{ VENUE_TIME_ZONE: "EST" }, "VENUE_TIME_ZONE must be an IANA time zone"],
  [
    { VENUE_CURRENCY: "dollar" },
    "VENUE_CURRENCY must be an ISO 4217 currency code",
  ],
  [{ PORT: "http" }, 'PORT must be a port number, received "http"'],
  [{ TRUST_PROXY: "yes" }, "TRUST_PROXY must be true, false or"],
  [
    { PUBLIC_URL: "club.example" },
    "PUBLIC_URL must be an http:// or https:// URL",
  ],
  [
    { PUBLIC_URL: "https://club.example/hotcue" },
    "PUBLIC_URL must be an origin with no path",
  ],
  [
    { SMTP_URL: "", VENUE_NAME: "" },
    "SMTP_URL must be set\nVENUE_NAME must be set",
  ],
  [
    { LOCK_API_URL: "http://127.0.0.1:8123" },
    "LOCK_API_TOKEN must be set when LOCK_API_URL is set",
  ],
])("rejects %o", (overrides, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...overrides })).toThrow(
    expectedMessage,
  );
});

test("an error never repeats a secret", () => {
  const overrides = {
    AUTH_SECRET: "hunter2",
    DATABASE_URL: "mysql://user:hunter2@localhost",
    SMTP_URL: "user:hunter2@localhost",
  };
  expect(() => parseConfig({ ...ENVIRONMENT, ...overrides })).toThrow(
    /^(?!.*hunter2).*AUTH_SECRET/s,
  );
});
