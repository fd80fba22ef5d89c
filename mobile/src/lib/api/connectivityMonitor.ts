import { healthEndpoint } from "@hotcue/core/api/health";
import { SECOND_MS } from "@hotcue/core/time/units";
import { addEventListener, configure } from "@react-native-community/netinfo";
import axios, { isCancel } from "axios";
import { buildEndpointUrl, REQUEST_TIMEOUT_MS } from "@/src/lib/api/client";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import { useConnectivityStore } from "@/src/stores/connectivity";

const PROBE_INTERVAL_MS = 3 * SECOND_MS;

/**
 * Probes `/health` after a connection failure until it answers, then refreshes the data on screen.
 * NetInfo only triggers a probe, because its state can be null or stale. Returns the stop function.
 */
export function startConnectivityMonitor(): () => void {
  const healthUrl = buildEndpointUrl(healthEndpoint, {});
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let probeController = new AbortController();

  function stopProbes(): void {
    clearInterval(probeTimer);
    probeTimer = undefined;
    // An older probe that timed out after the recovery would report a false outage.
    probeController.abort();
    probeController = new AbortController();
  }

  function probeHealth(): void {
    axios
      .get(healthUrl, {
        timeout: REQUEST_TIMEOUT_MS,
        signal: probeController.signal,
      })
      .then(
        () => {
          useConnectivityStore.setState({ isOffline: false });
          if (probeTimer !== undefined) void refreshApiQueries();
          stopProbes();
        },
        (error: unknown) => {
          if (!isCancel(error))
            useConnectivityStore.setState({ isOffline: true });
        },
      );
  }

  const unsubscribeFromStore = useConnectivityStore.subscribe(
    ({ isOffline }) => {
      if (isOffline) probeTimer ??= setInterval(probeHealth, PROBE_INTERVAL_MS);
    },
  );

  configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: "GET",
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const unsubscribeFromNetInfo = addEventListener(
    ({ isConnected, isInternetReachable }) => {
      const isReportedOffline =
        isConnected === false || isInternetReachable === false;
      if (isReportedOffline || probeTimer !== undefined) probeHealth();
    },
  );

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
    stopProbes();
    useConnectivityStore.setState({ isOffline: false });
  };
}
