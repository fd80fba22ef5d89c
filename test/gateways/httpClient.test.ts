import { inspect } from "node:util";
import { createHttpClient } from "@hotcue/server/gateways/httpClient";
import { describe, expect, it } from "vitest";
import { startProtocolServer } from "../protocolServers/protocolServer.ts";
import { SHORT_TIMEOUT_MS, stopAfterTest } from "./fixtures.ts";

async function startServer() {
  return stopAfterTest(
    await startProtocolServer((app) => app.get("/*", () => ({}))),
  );
}

function sendRequest(
  baseUrl: string,
  { apiKey = "key", signal = new AbortController().signal } = {},
) {
  const client = createHttpClient({
    serviceName: "Service",
    baseUrl,
    headers: { "api-key": apiKey },
  });
  return client({ method: "GET", path: "/status", signal });
}

describe("createHttpClient", () => {
  it("keeps the path prefix of a base URL with a trailing slash", async () => {
    const server = await startServer();
    await sendRequest(`${server.url}/prefix/`);
    expect(server.requests[0]?.route).toBe("GET /prefix/status");
  });

  it("follows no redirect", async () => {
    const server = await startServer();
    server.interceptRequest("GET", (reply) => reply.redirect("/other", 307));
    expect((await sendRequest(server.url)).statusCode).toBe(307);
    expect(server.requests).toHaveLength(1);
  });

  it("times out when the response body never ends", async () => {
    const server = await startServer();
    server.interceptRequest("GET", (reply) => reply.hijack().raw.write("{"));
    const signal = AbortSignal.timeout(SHORT_TIMEOUT_MS);
    await expect(sendRequest(server.url, { signal })).rejects.toThrow(
      "Service GET /status failed: timeout",
    );
  });

  it("keeps malformed credentials out of the error", async () => {
    const { url } = await startServer();
    const results = await Promise.allSettled([
      sendRequest(url, { apiKey: "hunter2\nhunter2" }),
      sendRequest(url.replace("//", "//user:hunter2@:")),
    ]);
    expect(results.map(({ status }) => status)).toEqual([
      "rejected",
      "rejected",
    ]);
    expect(inspect(results, { depth: null })).not.toContain("hunter2");
  });
});
