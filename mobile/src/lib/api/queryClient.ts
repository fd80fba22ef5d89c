import { SECOND_MS } from "@hotcue/core/time/units";
import { QueryClient } from "@tanstack/react-query";

/** The first element of the key of every query that reads from the API. */
export const API_QUERY_SCOPE = "api";

// `networkMode: "always"` makes a request fail instead of waiting for a
// connection, so that no write is queued and sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      gcTime: Infinity,
      // With 0, data stays fresh while its update time is in the future, as after the device clock is set back.
      staleTime: -Infinity,
    },
    mutations: { networkMode: "always", retry: false, gcTime: SECOND_MS },
  },
});

/** Marks all API data stale and refetches what is on screen. Never rejects. */
export function refreshApiQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [API_QUERY_SCOPE] });
}
