import type { Endpoint, EndpointResponse } from "@hotcue/core/api/endpoint";
import { MINUTE_MS } from "@hotcue/core/time/units";
import { useIsFocused } from "@react-navigation/native";
import {
  useQuery,
  type QueryFunction,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  callEndpoint,
  type RequestInput,
  type RequestParts,
} from "@/src/lib/api/client";
import { API_QUERY_SCOPE } from "@/src/lib/api/queryClient";

const UNPERSISTED_RETENTION_MS = 5 * MINUTE_MS;

type CacheOptions = {
  queryKey: QueryKey;
  meta: { isPersisted: boolean };
  gcTime: number;
};

/** Member data is kept for offline use. Staff data, admin data and search results stay in memory. */
export function getCacheOptions<E extends Endpoint>(
  endpoint: E,
  input: RequestInput<E>,
): CacheOptions {
  const isPersisted =
    endpoint.role === "member" && !(input as RequestParts).query?.search;
  return {
    queryKey: [API_QUERY_SCOPE, endpoint.path, input],
    meta: { isPersisted },
    gcTime: isPersisted ? Infinity : UNPERSISTED_RETENTION_MS,
  };
}

/** Maps a response before it is cached, for example to move secrets to the secret store. */
type ResponseTransform<E extends Endpoint, Data> = (
  response: EndpointResponse<E>,
) => Promise<Data>;

export function getQueryOptions<E extends Endpoint, Data = EndpointResponse<E>>(
  endpoint: E,
  input: RequestInput<E>,
  transform?: ResponseTransform<E, Data>,
): CacheOptions & { queryFn: QueryFunction<Data> } {
  return {
    ...getCacheOptions(endpoint, input),
    queryFn: async ({ signal }) => {
      const response = await callEndpoint(endpoint, input, { signal });
      return transform ? transform(response) : (response as Data);
    },
  };
}

type EndpointQueryOptions<E extends Endpoint, Data> = Pick<
  UseQueryOptions<Data>,
  "enabled" | "refetchInterval" | "placeholderData" | "staleTime"
> & { transform?: ResponseTransform<E, Data> };

/** Reads `endpoint` while the screen is focused, and again each time it regains focus. */
export function useEndpointQuery<
  E extends Endpoint,
  Data = EndpointResponse<E>,
>(
  endpoint: E,
  input: RequestInput<E>,
  { transform, ...queryOptions }: EndpointQueryOptions<E, Data> = {},
): UseQueryResult<Data> {
  return useQuery<Data>({
    ...getQueryOptions(endpoint, input, transform),
    ...queryOptions,
    subscribed: useIsFocused(),
  });
}
