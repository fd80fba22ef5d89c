import { ConfigError, loadEnvironmentFile } from "./config.ts";
import { serializeError } from "./logger.ts";

/** Runs an entry point with .env loaded. A failure prints one message and exits with status 1. */
export async function runCommand(execute: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    await execute();
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError with no message.
    const cause: unknown =
      error instanceof AggregateError ? error.errors[0] : error;
    process.stderr.write(
      `${cause instanceof ConfigError ? cause.message : serializeError(cause).message}\n`,
    );
    process.exit(1);
  }
}
