import { device } from "../support/device.ts";

type WebBrowserResult =
  { type: "cancel" | "dismiss" } | { type: "success"; url: string };

let resolveSession: ((result: WebBrowserResult) => void) | undefined;

export function openAuthSessionAsync(url: string) {
  device.webBrowserUrl = url;
  return new Promise<WebBrowserResult>((resolve) => {
    resolveSession = resolve;
  });
}

/** Resolves on close on iOS and at once on Android, like the native module. */
export async function openBrowserAsync(url: string) {
  const session = openAuthSessionAsync(url);
  return process.env.EXPO_OS === "android" ? { type: "opened" } : session;
}

/** Closes the in-app browser as the user does, or with `{ type: "success", url }` as a redirect to the app does. */
export function closeWebBrowser(result: WebBrowserResult = { type: "cancel" }) {
  device.webBrowserUrl = null;
  resolveSession?.(result);
}

export const dismissAuthSession = () => closeWebBrowser({ type: "dismiss" });
export const dismissBrowser = async () => dismissAuthSession();
