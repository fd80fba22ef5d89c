import type { Page } from "@playwright/test";

type RecordedShare = {
  title?: string;
  text?: string;
  url?: string;
  files: { name: string; type: string; size: number }[];
};

/** Runs in the page. Replaces the share sheet, which Chromium lacks on Linux. */
export function installShareRecorder() {
  window.recordedShares = [];
  navigator.canShare = () => true;
  navigator.share = async ({ files = [], ...data }) => {
    window.recordedShares.push({
      ...data,
      files: files.map(({ name, type, size }) => ({ name, type, size })),
    });
  };
}

/** Returns the arguments of each `navigator.share` call since `page` last loaded. */
export function listShares(page: Page): Promise<RecordedShare[]> {
  return page.evaluate(() => window.recordedShares);
}
