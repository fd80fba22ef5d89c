import { act } from "@testing-library/react-native";

type NetInfoState = {
  isConnected: boolean | null;
  isInternetReachable: boolean | null;
};

const listeners = new Set<(state: NetInfoState) => void>();

export const configure = jest.fn();

export function addEventListener(listener: (state: NetInfoState) => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitNetInfoState(isConnected: boolean | null) {
  act(() => {
    for (const listener of listeners)
      listener({ isConnected, isInternetReachable: isConnected });
  });
}
