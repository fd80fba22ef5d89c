import type { BrowserContext } from "@playwright/test";

// Chromium logs every refusal and every request made offline; the response listener judges those.
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;
const ASSET_RESOURCE_TYPES = ["font", "image", "media", "script", "stylesheet"];

/**
 * Appends to `faults` each uncaught error, console error, missing asset and 500 response in `context`,
 * and each request to a host other than that of `serverUrl`, which is also blocked.
 */
export async function recordPageFaults(
  context: BrowserContext,
  serverUrl: string,
  faults: string[],
) {
  context.on("weberror", (webError) =>
    faults.push(
      `Uncaught error: ${webError.error().stack ?? webError.error()}`,
    ),
  );
  context.on("console", (message) => {
    if (
      message.type() === "error" &&
      !NETWORK_ERROR_PATTERN.test(message.text())
    ) {
      faults.push(`Console error: ${message.text()}`);
    }
  });
  context.on("response", (response) => {
    const isAsset = ASSET_RESOURCE_TYPES.includes(
      response.request().resourceType(),
    );
    if (response.status() === 500 || (isAsset && response.status() >= 400)) {
      faults.push(`Status ${response.status()}: ${response.url()}`);
    }
  });
  await context.route(
    (url) => url.hostname !== new URL(serverUrl).hostname,
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
}
