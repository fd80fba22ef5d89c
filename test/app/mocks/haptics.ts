import { device } from "../support/device.ts";

export const { NotificationFeedbackType } = jest.requireActual("expo-haptics");

export async function notificationAsync(type: string) {
  device.haptics.push(type);
}
