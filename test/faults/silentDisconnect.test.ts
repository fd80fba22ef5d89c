import { MINUTE_MS } from "@hotcue/core/time/units";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { expect, onTestFinished, vi } from "vitest";
import { runConcurrently } from "../support/concurrency.ts";
import { test } from "../support/serverTest.ts";
import { createTestServer } from "../support/testServer.ts";

/** Starts a TCP proxy to `databaseUrl` whose connections can go silent without closing. */
async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  const listener = createServer((socket) => {
    const upstream = connect(target).on("error", () => socket.destroy());
    sockets.push(
      socket.on("error", () => undefined).on("close", () => upstream.destroy()),
    );
    socket.pipe(upstream).pipe(socket);
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => void listener.close());
  url.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: url.href,
    /** Resolves once each open connection has lost a query. */
    discardQueries: () =>
      Promise.all(
        sockets.map((socket) => once(socket.unpipe().resume(), "data")),
      ),
  };
}

test("a pool whose connections all go silent replaces them", async ({
  databaseUrl,
}) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const server = await createTestServer(proxy.url);
  onTestFinished(server.stopServer);
  const pool = server.database.$client;
  const connectionCount = pool.options.max;
  const getHealthStatus = async () =>
    (await server.sendRequest(null, "GET /health")).statusCode;
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  for (const client of await runConcurrently(connectionCount, () =>
    pool.connect(),
  ))
    client.release();

  const queriesLost = proxy.discardQueries();
  const statusCodes = runConcurrently(connectionCount, getHealthStatus);
  await queriesLost;
  vi.advanceTimersByTime(MINUTE_MS);

  expect(await statusCodes).toEqual(Array(connectionCount).fill(503));
  expect(await getHealthStatus()).toBe(200);
});
