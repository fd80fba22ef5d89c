import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import {
  exportApp,
  REPOSITORY_DIRECTORY,
  runCommand,
} from "../support/commands.ts";

const DEV_ONLY_PATTERNS = [
  /(admin|staff|member)@example\.com/,
  /4242 ?4242 ?4242 ?4242/,
  /4000 ?0000 ?0000 ?0002/,
  /\/dev\/(clock|lock|mail|payments|push)/,
  /fake(Lock|Payment|Push|Mail)/i,
  /postgres:postgres@/,
];

async function expectProductionBundle(outputDirectory: string) {
  const relativePaths = await readdir(outputDirectory, { recursive: true });
  const contents = await Promise.all(
    relativePaths
      .filter((relativePath) =>
        /\.(eta|hbc|html|js|json|map)$/.test(relativePath),
      )
      .map((relativePath) =>
        readFile(path.join(outputDirectory, relativePath), "latin1"),
      ),
  );
  const bundleText = contents.join("\n");
  // Proves that the search reads the bundle's strings, in Hermes bytecode too.
  expect(bundleText.includes("/auth/other-sessions")).toBe(true);
  expect(
    DEV_ONLY_PATTERNS.flatMap((pattern) => pattern.exec(bundleText)?.[0] ?? []),
  ).toEqual([]);
}

test("the server and browser builds hold no fake, test login or test card", async () => {
  await runCommand(["npm", "run", "build"]);

  await expectProductionBundle(path.join(REPOSITORY_DIRECTORY, "server/dist"));
  await expectProductionBundle(path.join(REPOSITORY_DIRECTORY, "mobile/dist"));
});

test.each(["ios", "android"])(
  "the %s bundle holds no fake, test login or test card",
  async (platform) => {
    const outputDirectory = await mkdtemp(
      path.join(tmpdir(), "hotcue-bundle-"),
    );
    onTestFinished(() => rm(outputDirectory, { recursive: true }));

    await exportApp(platform, outputDirectory, "https://members.example.org");

    await expectProductionBundle(outputDirectory);
  },
);
