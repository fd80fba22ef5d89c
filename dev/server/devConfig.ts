import { parseConfig, type Config } from "@hotcue/server/config";

export type Environment = Record<string, string | undefined>;

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: "postgres://postgres:postgres@localhost:5432/hotcue_dev",
  // `startDevServer` replaces these two with the addresses that it listens on.
  PUBLIC_URL: "http://localhost",
  SMTP_URL: "smtp://localhost",
  LOG_LEVEL: "warn",
  AUTH_SECRET: "development-only-auth-secret-of-hotcue",
  MAIL_FROM: "Hotcue <hello@example.com>",
  VENUE_NAME: "Northside Sound Lab",
  VENUE_ADDRESS: "48 Foundry Street, Brooklyn, NY",
  VENUE_TIME_ZONE: "America/New_York",
  VENUE_CURRENCY: "USD",
};

/** Validates `environment` with a default for each unset or empty setting. */
export function parseDevConfig(environment: Environment): Config {
  const overrides = Object.entries(environment).filter(([, value]) => value);
  return parseConfig({
    ...DEFAULT_ENVIRONMENT,
    ...Object.fromEntries(overrides),
  });
}
