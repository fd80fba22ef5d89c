import { create } from "zustand";

/** `isOffline` is true when the latest request got no reply from the API. */
export const useConnectivityStore = create(() => ({ isOffline: false }));

export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
