import type { z } from "zod";
import type { UserRole } from "../model.ts";

/** The least role that may call a route. "member" is any signed-in user. */
export type RequiredRole = "public" | UserRole;

/** One HTTP route, declared once for the server, the app and the OpenAPI document. */
export type Endpoint = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** A path with `:name` parameters. */
  path: string;
  role: RequiredRole;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON body of a 200 response. Without `response` or `responseType` the status is 204. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON, such as "text/csv". */
  responseType?: string;
  /** The request is multipart, with one part named `file` of at most `maxBytes`. */
  upload?: { maxBytes: number };
  /** The route accepts an `Idempotency-Key` header. */
  isIdempotent?: true;
};

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart = "params" | "query" | "body";

/** What a client sends. */
export type EndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler receives after validation. */
export type ParsedEndpointInput<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends {
  response: infer Schema;
}
  ? z.output<Schema>
  : void;

/** Substitutes `params` for the `:name` parameters of `path`. */
export function buildPath(
  path: string,
  params: Record<string, unknown> = {},
): string {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
