import { test as baseTest, describe } from "vitest";
import { startStandIn } from "../standIn/standIn.ts";
import { test as serverTest } from "../support/serverTest.ts";
import { DEFAULT_TEST_TIME } from "../support/venueTime.ts";

const standInTest = baseTest.extend({
  server: async ({}, provideFixture) => {
    const standIn = await startStandIn();
    standIn.setTime(DEFAULT_TEST_TIME);
    await provideFixture(standIn);
    await standIn.stopServer();
  },
});

/** Runs the tests twice: with the real server as the `server` fixture, and with the stand-in. */
export function describeContract(
  defineTests: (test: typeof serverTest) => void,
) {
  describe("real server", () => defineTests(serverTest));
  describe("stand-in", () => defineTests(standInTest));
}
