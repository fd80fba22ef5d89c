import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { startConnectivityMonitor } from "@/src/lib/api/connectivityMonitor";
import { startOfflineCacheWrites } from "@/src/lib/api/offlineCache";
import { queryClient } from "@/src/lib/api/queryClient";
import { restoreSession } from "@/src/lib/auth/session";
import { useSessionStore } from "@/src/stores/session";

/** Starts everything that runs outside the component tree. The returned function stops it and keeps stored data. */
export function startServices(): () => void {
  const stopOfflineCacheWrites = startOfflineCacheWrites();
  const stopConnectivityMonitor = startConnectivityMonitor();
  const appStateSubscription = AppState.addEventListener("change", (appState) =>
    focusManager.setFocused(appState === "active"),
  );
  void restoreSession();

  return () => {
    stopOfflineCacheWrites();
    stopConnectivityMonitor();
    appStateSubscription.remove();
    useSessionStore.setState(useSessionStore.getInitialState());
    queryClient.clear();
  };
}
