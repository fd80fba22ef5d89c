import { runCommand } from "@hotcue/server/command";
import { ConfigError } from "@hotcue/server/config";
import { once } from "node:events";
import { parseArgs } from "node:util";
import { z } from "zod";
import { TEST_LOGINS } from "../seed/testLogins.ts";
import { runExpoDevServer } from "./expoDevServer.ts";
import { startDevServer } from "./startDevServer.ts";

const portConflictSchema = z.object({
  code: z.literal("EADDRINUSE"),
  port: z.number(),
});

function parseAppPort(text: string): number {
  const port = z.coerce.number().int().min(1).max(65535).safeParse(text).data;
  if (!port)
    throw new ConfigError(`APP_PORT must be a port number, received "${text}"`);
  return port;
}

function explainPortConflict(error: unknown): never {
  const port = portConflictSchema.safeParse(error).data?.port;
  throw port
    ? new ConfigError(
        `Port ${port} is in use. Choose another:\n  PORT=${port + 1} npm run dev`,
      )
    : error;
}

function formatSummary(apiUrl: string, appPort: number | undefined): string {
  return [
    "\nHotcue is running. Press Ctrl-C to stop it.\n",
    ...(appPort
      ? [`  App           http://${new URL(apiUrl).hostname}:${appPort}`]
      : []),
    `  API           ${apiUrl}`,
    `  Dev controls  ${apiUrl}/dev`,
    `  Test logins   ${Object.values(TEST_LOGINS).join(", ")}`,
    process.env.SMTP_URL
      ? "\nSign-in codes go to the server in SMTP_URL. Unset it to see them here.\n"
      : "\nSign-in codes appear here and on the dev controls page.\n",
  ].join("\n");
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: { "with-app": { type: "boolean" } },
  });
  const appPort = values["with-app"]
    ? parseAppPort(process.env.APP_PORT || "8081")
    : undefined;
  const server = await startDevServer({
    environment: process.env,
    isSeeded: true,
    appPort,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  }).catch(explainPortConflict);

  const controller = new AbortController();
  const { signal } = controller;
  process.on("SIGINT", () => controller.abort());
  process.on("SIGTERM", () => controller.abort());
  console.log(formatSummary(server.url, appPort));
  try {
    await (appPort
      ? runExpoDevServer({ apiUrl: server.url, port: appPort, signal })
      : once(signal, "abort"));
  } finally {
    await server.stop();
  }
});
