import Feather from "@expo/vector-icons/Feather";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import ErrorBoundary from "@/src/app/ErrorBoundary";
import Routes from "@/src/app/routes";
import ToastHost from "@/src/components/ToastHost";
import { queryClient } from "@/src/lib/api/queryClient";
import { startServices } from "@/src/lib/startup/services";
import { useSessionStore } from "@/src/stores/session";

export default function RootLayout(): ReactElement {
  const [isFontLoaded, fontError] = useFonts(Feather.font);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (isFontLoaded || fontError !== null);

  useEffect(() => startServices(), []);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <ErrorBoundary>{isReady && <Routes />}</ErrorBoundary>
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
