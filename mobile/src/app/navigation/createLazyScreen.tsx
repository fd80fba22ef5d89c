import { useRoute } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import LoadingState from "@/src/components/LoadingState";
import Screen from "@/src/components/Screen";
import { useLazyComponent } from "@/src/lib/ui/useLazyComponent";

export function createLazyScreen(
  loadModule: () => Promise<{ default: ComponentType }>,
): ComponentType {
  return function LazyScreen(): ReactElement {
    const { name } = useRoute();
    const {
      data: Page,
      errorUpdateCount,
      refetch,
    } = useLazyComponent(name, loadModule);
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
