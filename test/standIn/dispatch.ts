import type { Endpoint } from "@hotcue/core/api/endpoint";
import { hasRole } from "@hotcue/core/rules/membership";
import { sessions } from "@hotcue/server/db/schema/auth";
import { users } from "@hotcue/server/db/schema/users";
import { RefusalError, requireRecord } from "@hotcue/server/http/refusal";
import { hashToken } from "@hotcue/server/modules/auth/sessionService";
import type { IncomingHttpHeaders } from "node:http";
import { TIME_ZONE } from "../support/venueTime.ts";
import { ROUTES } from "./routes.ts";
import type { StandInState } from "./standIn.ts";

export type StandInRequest = {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: unknown;
};

export type StandInResponse = {
  statusCode: number;
  body?: unknown;
  contentType?: string;
};

export function findRoute({ method, path }: StandInRequest) {
  return ROUTES.find(
    ({ endpoint, pathPattern }) =>
      endpoint.method === method && pathPattern.test(path),
  );
}

function authorizeRequest(
  { database }: StandInState,
  { role }: Endpoint,
  { headers }: StandInRequest,
) {
  if (role === "public") return {};
  const token = headers.authorization?.replace("Bearer ", "") ?? "";
  const session = database.findRow(sessions, { tokenHash: hashToken(token) });
  if (!session)
    throw new RefusalError(401, {
      code: "unauthenticated",
      message: "Please sign in again.",
    });
  const user = database.findRow(users, { id: session.userId });
  if (!hasRole(user, role))
    throw new RefusalError(403, {
      code: "forbidden",
      message: "You can't do this.",
    });
  return { user, sessionId: session.id };
}

function parseInput(schema: Endpoint["body"], input: unknown) {
  const result = schema?.safeParse(input);
  if (!result?.error) return result?.data;
  const [{ message, path }] = result.error.issues;
  throw new RefusalError(400, {
    code: "invalid_request",
    message,
    field: path.join(".") || undefined,
  });
}

async function runRoute(
  state: StandInState,
  request: StandInRequest,
): Promise<StandInResponse> {
  const { endpoint, pathPattern, handleRequest } = requireRecord(
    findRoute(request),
    "route",
  );
  const result = await handleRequest({
    ...state,
    ...authorizeRequest(state, endpoint, request),
    params: parseInput(endpoint.params, {
      ...pathPattern.exec(request.path).groups,
    }),
    query: parseInput(endpoint.query, request.query),
    body: parseInput(endpoint.body, request.body),
    venueTime: { now: state.clock.getCurrentTime(), timeZone: TIME_ZONE },
    idempotencyKey: request.headers["idempotency-key"],
  });
  if (endpoint.responseType)
    return {
      statusCode: 200,
      body: result,
      contentType: endpoint.responseType,
    };
  return endpoint.response
    ? { statusCode: 200, body: endpoint.response.parse(result) }
    : { statusCode: 204 };
}

export async function dispatchRequest(
  state: StandInState,
  request: StandInRequest,
): Promise<StandInResponse> {
  try {
    return await runRoute(state, request);
  } catch (error) {
    if (error instanceof RefusalError)
      return { statusCode: error.statusCode, body: error.refusal };
    console.error(error);
    return {
      statusCode: 500,
      body: { code: "internal_error", message: String(error) },
    };
  }
}
