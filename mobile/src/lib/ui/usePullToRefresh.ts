import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { useAsyncAction } from "@/src/lib/ui/useAsyncAction";

/** Returns the props of a `RefreshControl` or list that refetches everything on screen. */
export function usePullToRefresh(): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const { isRunning, runAction } = useAsyncAction(refreshApiQueries);
  return { refreshing: isRunning, onRefresh: runAction };
}
