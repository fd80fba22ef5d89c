import type { Venue } from "@hotcue/core/api/me";
import { existsSync } from "node:fs";
import { z } from "zod";
import { ENVIRONMENT_FILE } from "./paths.ts";

export type Config = {
  databaseUrl: string;
  host: string;
  port: number;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  /** The proxy addresses whose X-Forwarded-For header is trusted. */
  trustProxy: string | false;
  logLevel: string;
  authSecret: string;
  mail: { smtpUrl: string; from: string };
  venue: Venue;
  payment: { apiUrl: string; apiKey: string; webhookSecret: string } | null;
  lock: { apiUrl: string; apiToken: string } | null;
  push: { apiUrl: string; apiToken: string } | null;
};

export class ConfigError extends Error {}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // Intl also accepts abbreviations such as "EST", which have no daylight saving time.
    return timeZone === "UTC" || timeZone.includes("/");
  } catch {
    return false;
  }
}

/** Creates an error map that reports the received value. Not for settings that hold a secret. */
function createErrorMap(expectation: string): {
  error: (issue: { input: unknown }) => string;
} {
  return {
    error: ({ input }) =>
      `must be ${expectation}, received ${JSON.stringify(input)}`,
  };
}

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  abort: true,
  error: "must be an http:// or https:// URL",
});

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z
    .string()
    .refine(
      (port) => /^\d+$/.test(port) && Number(port) <= 65535,
      createErrorMap("a port number"),
    )
    .default("3000"),
  PUBLIC_URL: httpUrlSchema.refine(
    (url) => new URL(url).pathname === "/",
    createErrorMap("an origin with no path"),
  ),
  TRUST_PROXY: z
    .string()
    .regex(
      /^(true|false|((loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:/]+)(, *|$))+)$/i,
      createErrorMap(
        "true, false or a comma-separated list of proxy addresses",
      ),
    )
    .default("false"),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      createErrorMap("debug, info, warn, error or silent"),
    )
    .default("info"),
  AUTH_SECRET: z
    .string()
    .min(
      32,
      "must have at least 32 characters; create one with `openssl rand -hex 32`",
    ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z.string().includes("@", createErrorMap("an e-mail address")),
  VENUE_NAME: z.string(),
  VENUE_ADDRESS: z.string(),
  VENUE_TIME_ZONE: z
    .string()
    .refine(isTimeZone, createErrorMap("an IANA time zone")),
  VENUE_CURRENCY: z
    .string()
    .toUpperCase()
    .refine(
      (currency) => Intl.supportedValuesOf("currency").includes(currency),
      createErrorMap("an ISO 4217 currency code"),
    ),
  PAYMENT_API_URL: httpUrlSchema.optional(),
  PAYMENT_API_KEY: z.string().optional(),
  PAYMENT_WEBHOOK_SECRET: z.string().optional(),
  LOCK_API_URL: httpUrlSchema.optional(),
  LOCK_API_TOKEN: z.string().optional(),
  PUSH_API_URL: httpUrlSchema.optional(),
  PUSH_API_TOKEN: z.string().optional(),
});
type Settings = z.output<typeof environmentSchema>;

/** Returns null when none of `settingNames` is set, and throws when only some are. */
function readSettingGroup<Key extends string>(
  settings: Settings,
  settingNames: Record<Key, keyof Settings>,
): Record<Key, string> | null {
  const entries = Object.entries<keyof Settings>(settingNames);
  const names = entries.map(([, name]) => name);
  const presentName = names.find((name) => settings[name]);
  if (!presentName) return null;
  const missingNames = names.filter((name) => !settings[name]);
  if (missingNames.length > 0)
    throw new ConfigError(
      `${missingNames.join(" and ")} must be set when ${presentName} is set`,
    );
  return Object.fromEntries(
    entries.map(([key, name]) => [key, settings[name]]),
  ) as Record<Key, string>;
}

/** Validates `environment`, in which an empty value counts as unset. Throws a ConfigError with one line for each setting at fault. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data: settings, error } = environmentSchema.safeParse(values);
  if (error) {
    const lines = error.issues.map(
      ({ path, message }) =>
        `${path.join()} ${path.join() in values ? message : "must be set"}`,
    );
    throw new ConfigError(lines.join("\n"));
  }
  const trustProxy = settings.TRUST_PROXY.toLowerCase();
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: Number(settings.PORT),
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    // Trusting every hop would let a client choose its own address and evade the sign-in limits.
    trustProxy:
      trustProxy !== "false" &&
      (trustProxy === "true" ? "loopback,uniquelocal" : trustProxy),
    logLevel: settings.LOG_LEVEL,
    authSecret: settings.AUTH_SECRET,
    mail: { smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM },
    venue: {
      name: settings.VENUE_NAME,
      address: settings.VENUE_ADDRESS,
      timeZone: settings.VENUE_TIME_ZONE,
      currency: settings.VENUE_CURRENCY,
    },
    payment: readSettingGroup(settings, {
      apiUrl: "PAYMENT_API_URL",
      apiKey: "PAYMENT_API_KEY",
      webhookSecret: "PAYMENT_WEBHOOK_SECRET",
    }),
    lock: readSettingGroup(settings, {
      apiUrl: "LOCK_API_URL",
      apiToken: "LOCK_API_TOKEN",
    }),
    push: readSettingGroup(settings, {
      apiUrl: "PUSH_API_URL",
      apiToken: "PUSH_API_TOKEN",
    }),
  };
}

/** Adds the repository's .env file to `process.env`. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
}
