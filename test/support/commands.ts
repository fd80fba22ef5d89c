import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "../..");

// Without these variables the Expo CLI contacts outside hosts.
const EXPO_OFFLINE_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs a build command and returns its standard output. Rejects on a non-zero exit code. */
export async function runCommand(
  [command, ...commandArguments]: string[],
  {
    cwd = REPOSITORY_DIRECTORY,
    env = {},
  }: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
) {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd,
    // The test runners set NODE_ENV to "test", which changes Babel's output.
    env: { ...process.env, NODE_ENV: undefined, ...EXPO_OFFLINE_ENV, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Only the phone apps take `apiUrl`; the browser build calls the origin that serves it. */
export function exportApp(
  platform: string,
  outputDirectory: string,
  apiUrl?: string,
) {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeFlags = process.arch === "arm64" ? ["--no-bytecode"] : [];
  return runCommand(
    [
      "npx",
      "expo",
      "export",
      "--platform",
      platform,
      "--output-dir",
      outputDirectory,
      ...bytecodeFlags,
    ],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, "mobile"),
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
}
