import { defineConfig } from "vitest/config";

const BUILD_TIMEOUT_MS = 15 * 60_000;

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ["*.check.ts"],
    maxWorkers: 2,
    testTimeout: BUILD_TIMEOUT_MS,
    hookTimeout: BUILD_TIMEOUT_MS,
  },
});
