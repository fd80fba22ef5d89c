import { ConfigError } from "@hotcue/server/config";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { join } from "node:path";

/** Runs the Expo dev server for dev/app until `signal` aborts. Rejects when it exits earlier. */
export async function runExpoDevServer({
  apiUrl,
  port,
  signal,
}: {
  apiUrl: string;
  port: number;
  signal: AbortSignal;
}): Promise<void> {
  const cliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const hostFlag =
    new URL(apiUrl).hostname === "localhost" ? "--localhost" : "--lan";
  const child = spawn(
    process.execPath,
    [cliPath, "start", hostFlag, "--port", String(port)],
    {
      cwd: join(import.meta.dirname, ".."),
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        // Without these variables the Expo CLI contacts outside hosts.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  signal.addEventListener("abort", () => child.kill());
  process.on("exit", () => child.kill());
  await once(child, "exit");
  if (!signal.aborted)
    throw new ConfigError(
      `The Expo dev server exited. If port ${port} is in use, choose another:\n  APP_PORT=${port + 1} npm run dev`,
    );
}
