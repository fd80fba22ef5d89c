import { device } from "../support/device.ts";

export const WebBrowserResultType = {
  CANCEL: "cancel",
  DISMISS: "dismiss",
} as const;

type WebBrowserResult =
  { type: "cancel" | "dismiss" } | { type: "success"; url: string };

let resolveSession: ((result: WebBrowserResult) => void) | undefined;

export function openAuthSessionAsync(url: string) {
  device.webBrowserUrl = url;
  return new Promise<WebBrowserResult>((resolve) => {
    resolveSession = resolve;
  });
}

/** Settles the session: "cancel" when closed on iOS, "dismiss" when the app becomes active on Android, "success" on a redirect. */
export function closeWebBrowser(result: WebBrowserResult = { type: "cancel" }) {
  device.webBrowserUrl = null;
  resolveSession?.(result);
}
