import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { startBrowserServer, type BrowserServer } from "./browserServer.ts";
import { installFakeCamera } from "./camera.ts";
import { recordPageFaults } from "./pageFaults.ts";
import { installShareRecorder } from "./share.ts";

type DeviceOptions = BrowserContextOptions & {
  /** Device time minus server time. */
  clockSkewMs?: number;
};

type Fixtures = {
  isSeeded: boolean;
  server: BrowserServer;
  /** Must be empty when the test ends. A test that provokes a fault removes it. */
  pageFaults: string[];
  contexts: BrowserContext[];
  /** Opens a server path or URL on a new device, which has its own storage, clock and camera. */
  openPage: (url: string, options?: DeviceOptions) => Promise<Page>;
  /** Opens the app at `path` on a new device, signed in as `user` unless that is null. */
  openApp: (
    user: { token: string } | null,
    options?: DeviceOptions & { path?: string },
  ) => Promise<Page>;
  /** Advances the clocks of the server and of every device, and fires the timers that become due. */
  advanceTime: (durationMs: number) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  isSeeded: [false, { option: true }],

  server: async ({ isSeeded }, provideFixture) => {
    const server = await startBrowserServer({ isSeeded });
    await provideFixture(server);
    await server.stopServer();
  },

  pageFaults: async ({}, provideFixture) => {
    const pageFaults: string[] = [];
    await provideFixture(pageFaults);
    expect(pageFaults).toEqual([]);
  },

  contexts: ({}, provideFixture) => provideFixture([]),

  openPage: async (
    { browser, server, contexts, pageFaults },
    provideFixture,
  ) => {
    await provideFixture(
      async (url, { clockSkewMs = 0, ...contextOptions } = {}) => {
        const context = await browser.newContext({
          baseURL: server.url,
          // Chromium denies every permission that is not listed.
          permissions: ["camera", "clipboard-read", "clipboard-write"],
          ...contextOptions,
        });
        contexts.push(context);
        await recordPageFaults(context, server.url, pageFaults);
        await context.clock.install({
          time: server.clock.getCurrentTime().getTime() + clockSkewMs,
        });
        await context.addInitScript(installFakeCamera);
        await context.addInitScript(installShareRecorder);
        const page = await context.newPage();
        await page.goto(url);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ server, openPage }, provideFixture) =>
    provideFixture((user, { path = "/", ...deviceOptions } = {}) => {
      const localStorage = user
        ? [{ name: "hotcue.sessionToken", value: user.token }]
        : [];
      return openPage(`/app${path}`, {
        storageState: {
          cookies: [],
          origins: [{ origin: server.url, localStorage }],
        },
        ...deviceOptions,
      });
    }),

  advanceTime: ({ server, contexts }, provideFixture) =>
    provideFixture(async (durationMs) => {
      server.clock.advanceTime(durationMs);
      await Promise.all(
        contexts.map((context) => context.clock.fastForward(durationMs)),
      );
    }),
});
