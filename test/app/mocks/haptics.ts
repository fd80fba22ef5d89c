import { device } from "../support/device.ts";

async function recordHaptic(type: string) {
  device.haptics.push(type);
}

export const { ImpactFeedbackStyle, NotificationFeedbackType } =
  jest.requireActual("expo-haptics");
export { recordHaptic as impactAsync, recordHaptic as notificationAsync };
export const selectionAsync = () => recordHaptic("selection");
