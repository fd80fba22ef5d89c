import {
  getBrightnessAsync,
  isAvailableAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";
import { useEffect } from "react";
import { AppState, Platform } from "react-native";

let originalBrightness: number | undefined;
let pendingChange = Promise.resolve();

async function applyBrightness(isFull: boolean): Promise<void> {
  if (!(await isAvailableAsync())) return;
  if (isFull) {
    originalBrightness ??= await getBrightnessAsync();
    await setBrightnessAsync(1);
  } else if (originalBrightness !== undefined) {
    await (Platform.OS === "android"
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(originalBrightness));
    originalBrightness = undefined;
  }
}

// Changes run in sequence; otherwise one code replacing another would record full brightness as the original.
function queueBrightnessChange(isFull: boolean): void {
  pendingChange = pendingChange
    .then(() => applyBrightness(isFull))
    .catch(() => undefined);
}

/** Sets full brightness while the caller is mounted and the app is in the foreground. Browsers have no such control. */
export function useFullBrightness(): void {
  useEffect(() => {
    queueBrightnessChange(true);
    const subscription = AppState.addEventListener("change", (appState) =>
      queueBrightnessChange(appState === "active"),
    );
    return (): void => {
      subscription.remove();
      queueBrightnessChange(false);
    };
  }, []);
}
