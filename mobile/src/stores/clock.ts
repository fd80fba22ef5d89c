import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `clockOffsetMs` is server time minus device time. */
export const useClockStore = create(
  persist(() => ({ clockOffsetMs: 0 }), {
    name: "hotcue.clock",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Ignores latency, so the estimate never runs ahead of the server, which rejects future code windows. */
export function syncClock(serverTime: string): void {
  useClockStore.setState({
    clockOffsetMs: Date.parse(serverTime) - Date.now(),
  });
}

export function getServerTimeMs(): number {
  return Date.now() + useClockStore.getState().clockOffsetMs;
}
