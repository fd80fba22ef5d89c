import { ConfigError } from "@hotcue/server/config";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import { Client } from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { createEmptyDatabase } from "../../test/support/testDatabase.ts";
import { ensureDatabase } from "./ensureDatabase.ts";

function encodeMessage(type: string, body: string) {
  const message = Buffer.from(`${type}\0\0\0\0${body}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

const encodeError = (sqlState: string) =>
  encodeMessage("E", `SFATAL\0C${sqlState}\0Mserver text\0\0`);
const PASSWORD_REQUEST = encodeMessage("R", "\0\0\0\x0aSCRAM-SHA-256\0\0");
const PASSWORD_CHALLENGE = encodeMessage(
  "R",
  "\0\0\0\x0br=nonce,s=c2FsdA==,i=4096",
);
const LOGIN_SUCCESS = Buffer.concat([
  encodeMessage("R", "\0\0\0\0"),
  encodeMessage("Z", "I"),
]);

/**
 * Starts a server that answers each PostgreSQL client message with the next of `responses`.
 * The test database server cannot produce these faults: its authentication method and roles are unknown.
 */
async function startScriptedServer(responses: Buffer[]) {
  const server = createServer((socket) => {
    socket.on("error", () => undefined);
    socket.on("data", (data) => {
      const isTermination = data.toString().startsWith("X");
      if (!isTermination) socket.write(responses.shift() ?? "");
    });
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close());
  return {
    server,
    address: `127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
}

async function getFailureMessage(databaseUrl: string) {
  const error = await ensureDatabase(databaseUrl).catch((reason) => reason);
  expect(error).toBeInstanceOf(ConfigError);
  expect(error.message).not.toContain("hunter2");
  return error.message;
}

test("creates a missing database and keeps an existing one", async () => {
  const database = await createEmptyDatabase();
  await database.drop();
  await ensureDatabase(database.url);
  const client = new Client({ connectionString: database.url });
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  await client.query("create table marker as select 1");

  await ensureDatabase(database.url);

  expect((await client.query("select * from marker")).rowCount).toBe(1);
});

test.each([
  [
    "an unknown role",
    "dj:hunter2",
    [encodeError("28000")],
    /has no role "dj".*CREATE ROLE hotcue/s,
  ],
  [
    "a wrong password",
    "dj:hunter2",
    [encodeError("28P01")],
    /password is wrong.*DATABASE_URL=postgres:\/\/dj:PASSWORD@/s,
  ],
  [
    "a missing password",
    "dj",
    [PASSWORD_REQUEST, PASSWORD_CHALLENGE],
    /requires a password.*DATABASE_URL=postgres:\/\/dj:PASSWORD@/s,
  ],
  [
    "a role without CREATEDB",
    "dj:hunter2",
    [encodeError("3D000"), LOGIN_SUCCESS, encodeError("42501")],
    /needs CREATEDB.*ALTER ROLE \\"dj\\" CREATEDB/s,
  ],
])(
  "names the fix for %s",
  async (_name, credentials, responses, expectedPattern) => {
    vi.stubEnv("PGPASSWORD", "");
    onTestFinished(() => void vi.unstubAllEnvs());
    const { address } = await startScriptedServer(responses);
    expect(
      await getFailureMessage(
        `postgres://${credentials}@${address}/hotcue_dev`,
      ),
    ).toMatch(expectedPattern);
  },
);

test("names the fix when no server answers", async () => {
  const { server, address } = await startScriptedServer([]);
  server.on("connection", (socket) => socket.resetAndDestroy());
  expect(
    await getFailureMessage(`postgres://dj:hunter2@${address}/hotcue_dev`),
  ).toMatch(/No PostgreSQL server answers.*service postgresql start/s);
});

test("reports a password that is not percent-encoded", async () => {
  expect(
    await getFailureMessage("postgres://dj:hunter2#@localhost/hotcue_dev"),
  ).toContain("percent-encode");
});
