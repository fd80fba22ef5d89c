import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from "@hotcue/core/api/endpoint";
import type { VenueTime } from "@hotcue/core/model";
import type { UserRow } from "@hotcue/server/modules/users/repository";
import type { StandInState } from "./standIn.ts";

export type RouteRequest<E extends Endpoint> = StandInState &
  ParsedEndpointInput<E> & {
    user: UserRow;
    sessionId: string;
    venueTime: VenueTime;
    idempotencyKey: string | undefined;
  };

/** Pairs one of core's endpoints with its handler, which receives an authorized and validated request. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (
    request: RouteRequest<E>,
  ) => Buffer | EndpointResponse<E> | Promise<Buffer | EndpointResponse<E>>,
) {
  const pathPattern = new RegExp(
    `^${endpoint.path.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`,
  );
  return { endpoint, pathPattern, handleRequest };
}
