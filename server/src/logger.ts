import { DrizzleQueryError } from "drizzle-orm";
import { pino, type DestinationStream, type Logger } from "pino";

export type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** Serializes `error` without query parameters or e-mail addresses, for logs and stored job failures. */
export function serializeError(error: unknown): SerializedError {
  // Drizzle's message lists the query parameters; the driver's error is its cause.
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error))
    return serializeError(new Error(String(error)));
  const frames =
    error.stack?.split("\n").filter((line) => line.startsWith("    at ")) ?? [];
  return {
    type: error.constructor.name,
    message: error.message.replace(/[^\s<>"(),;]{1,64}@[\w.-]+/g, "[address]"),
    stack: frames.join("\n"),
    code: "code" in error ? error.code : undefined,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      // A URL can hold a guest pass code or search text.
      redact: { paths: ["req", "res"], remove: true },
    },
    destination,
  );
}
