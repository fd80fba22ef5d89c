import { SECOND_MS } from "@hotcue/core/time/units";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ComponentType } from "react";

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Keeps a component out of the browser's first download. Unlike `React.lazy`, which caches a rejection
 * and throws it to the root error boundary, a download that fails offline is tried again.
 */
export function useLazyComponent<Props>(
  name: string,
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): UseQueryResult<ComponentType<Props>> {
  return useQuery({
    queryKey: ["lazyComponent", name],
    queryFn: async () => (await loadModule()).default,
    staleTime: Infinity,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.status === "error" && RETRY_INTERVAL_MS,
  });
}
