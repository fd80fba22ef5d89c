import type { ScanColor } from "@hotcue/core/api/scan";
import { setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { Platform } from "react-native";
import errorSound from "@/src/assets/sounds/error.wav";
import successSound from "@/src/assets/sounds/success.wav";
import warningSound from "@/src/assets/sounds/warning.wav";

/** iOS plays no haptic while a camera session runs. */
export const IS_CAMERA_PAUSED_FOR_FEEDBACK = Platform.OS === "ios";
const CAMERA_STOP_DELAY_MS = IS_CAMERA_PAUSED_FOR_FEEDBACK ? 150 : 0;

const HAPTIC_TYPES: Record<ScanColor, NotificationFeedbackType> = {
  green: NotificationFeedbackType.Success,
  amber: NotificationFeedbackType.Warning,
  red: NotificationFeedbackType.Error,
};

/** Returns the function that plays the sound and the haptic of a result. */
export function useScanFeedback(): (color: ScanColor) => void {
  const players = {
    green: useAudioPlayer(successSound),
    amber: useAudioPlayer(warningSound),
    red: useAudioPlayer(errorSound),
  };

  useEffect(() => {
    void setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: "mixWithOthers",
    });
  }, []);

  return (color) => {
    // A player stays at the end of its sound.
    void players[color].seekTo(0).then(() => players[color].play());
    setTimeout(
      () => void notificationAsync(HAPTIC_TYPES[color]),
      CAMERA_STOP_DELAY_MS,
    );
  };
}
