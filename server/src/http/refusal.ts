import type { Refusal } from "@hotcue/core/model";

/** Ends a request with `statusCode` and `refusal` as its body. Thrown in a transaction, it rolls that back. */
export class RefusalError extends Error {
  readonly statusCode: number;
  readonly refusal: Refusal;
  readonly headers: Record<string, string>;

  constructor(
    statusCode: number,
    { code, message, field }: Refusal,
    headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = statusCode;
    this.refusal = { code, message, field };
    this.headers = headers;
  }
}

/** Throws the result of one of core's `validate…` rules, unless it is null. */
export function assertNoRefusal(
  statusCode: number,
  refusal: Refusal | null,
): void {
  if (refusal) throw new RefusalError(statusCode, refusal);
}

/** Returns `record`, or throws a 404 that names `recordLabel` ("door", "guest pass"). */
export function requireRecord<Row>(
  record: Row | null | undefined,
  recordLabel: string,
): Row {
  if (record === null || record === undefined)
    throw new RefusalError(404, {
      code: "not_found",
      message: `We couldn't find that ${recordLabel}.`,
    });
  return record;
}
