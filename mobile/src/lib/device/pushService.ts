import {
  AndroidImportance,
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";

export type PushPermission = "granted" | "undetermined" | "denied";

export type PushService = {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Returns the APNs or FCM token. Rejects in a build that has no push credentials. */
  getToken(): Promise<string>;
};

/** For the native entries. The browser build has no push; its user gets e-mail. */
export function startPushService(): PushService {
  // Without a handler, a notification that arrives while the app is open is dropped.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // The id is `defaultChannel` in app.json. Android 13 shows its permission prompt only once a channel exists; iOS ignores the call.
  void setNotificationChannelAsync("default", {
    name: "Reminders and arrivals",
    importance: AndroidImportance.HIGH,
  });
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission() {
      await requestPermissionsAsync();
    },
    getToken: async () => String((await getDevicePushTokenAsync()).data),
  };
}
