import { device, getPermission, requestPermission } from "../support/device.ts";

const createSubscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const getPermissionsAsync = () => getPermission("notifications");
export const requestPermissionsAsync = () => requestPermission("notifications");
export const getDevicePushTokenAsync = jest.fn(async () => ({
  type: process.env.EXPO_OS,
  data: device.pushToken,
}));
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
export const addPushTokenListener = jest.fn(createSubscription);
