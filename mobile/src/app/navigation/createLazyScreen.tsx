import { SECOND_MS } from "@hotcue/core/time/units";
import { useIsFocused, useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ComponentType, ReactElement } from "react";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import LoadingState from "@/src/components/LoadingState";
import Screen from "@/src/components/Screen";

const RETRY_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Keeps a screen out of the browser's first download. Unlike `React.lazy`, which caches a rejection
 * and throws it to the root error boundary, a download that fails offline is tried again.
 */
export function createLazyScreen(
  loadModule: () => Promise<{ default: ComponentType }>,
): ComponentType {
  return function LazyScreen(): ReactElement {
    const { name } = useRoute();
    const {
      data: Page,
      errorUpdateCount,
      refetch,
    } = useQuery({
      queryKey: ["screenComponent", name],
      queryFn: async () => (await loadModule()).default,
      staleTime: Infinity,
      subscribed: useIsFocused(),
      refetchInterval: ({ state }) =>
        state.status === "error" && RETRY_INTERVAL_MS,
    });
    if (Page) return <Page />;
    return (
      <Screen>
        {errorUpdateCount > 0 ? (
          <EmptyState
            icon="wifi-off"
            title="This page didn't load"
            message="Check your connection and try again. If that doesn't help, close and reopen Hotcue."
          >
            <Button
              label="Retry"
              variant="secondary"
              onPress={() => refetch()}
            />
          </EmptyState>
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  };
}
