import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";

export function showToast(
  message: string,
  tone: "success" | "danger" = "success",
): void {
  showMessage({ message, type: tone });
  AccessibilityInfo.announceForAccessibility(message);
}
