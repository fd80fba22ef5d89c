import type { Refusal } from "@hotcue/core/model";

export const UNEXPECTED_ERROR_MESSAGE =
  "Something went wrong. Please try again.";

/** The API answered with an error status. `message` is text for the user. */
export class RefusalError extends Error {
  override readonly name = "RefusalError";
  readonly statusCode: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(statusCode: number, { code, message, field }: Refusal) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.field = field;
  }
}

/** The request timed out or the API was unreachable. A write may still have been committed. */
export class ConnectionError extends Error {
  override readonly name = "ConnectionError";

  constructor() {
    super("No connection. Check your network and try again.");
  }
}

/** Returns the text to show to the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RefusalError || error instanceof ConnectionError
    ? error.message
    : UNEXPECTED_ERROR_MESSAGE;
}
