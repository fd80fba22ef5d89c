import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    setupFiles: ["test/support/configureFastCheck.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens up to 20 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Differs from the venue's zone and has its own clock changes, which exposes any use of the host's zone.
    env: { TZ: "Europe/Berlin" },
    projects: [
      {
        extends: true,
        test: { name: "core", include: ["core/src/**/*.test.ts"] },
      },
      {
        extends: true,
        test: {
          name: "server",
          include: ["{server,dev,test}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "test/app/**"],
          globalSetup: ["test/support/globalSetup.ts"],
        },
      },
    ],
  },
});
