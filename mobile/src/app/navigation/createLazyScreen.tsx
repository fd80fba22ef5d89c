import { useQuery } from "@tanstack/react-query";
import { useRoute } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import QueryState from "@/src/components/QueryState";
import Screen from "@/src/components/Screen";
import { ConnectionError } from "@/src/lib/api/errors";

type ScreenModule = { default: ComponentType };

/**
 * Keeps a screen out of the browser's first download. Unlike `React.lazy`, which caches a rejection
 * and throws it to the root error boundary, a download that fails offline shows Retry.
 */
export function createLazyScreen(
  loadModule: () => Promise<ScreenModule>,
): ComponentType {
  async function loadComponent(): Promise<{ Page: ComponentType }> {
    try {
      return { Page: (await loadModule()).default };
    } catch {
      throw new ConnectionError();
    }
  }

  return function LazyScreen(): ReactElement {
    const { name } = useRoute();
    const query = useQuery({
      queryKey: ["screenModule", name],
      queryFn: loadComponent,
      staleTime: Infinity,
    });
    if (query.data) return <query.data.Page />;
    return (
      <Screen>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  };
}
