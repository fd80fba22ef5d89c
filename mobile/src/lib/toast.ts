import { SECOND_MS } from "@hotcue/core/time/units";
import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

const TOAST_DURATIONS_MS = { success: 3 * SECOND_MS, danger: 6 * SECOND_MS };

export function showToast(
  message: string,
  tone: keyof typeof TOAST_DURATIONS_MS = "success",
): void {
  showMessage({ message, type: tone, duration: TOAST_DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}
