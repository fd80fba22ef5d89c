import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { expect, vi } from "vitest";
import { createTestMember } from "../../test/support/factories.ts";
import { test } from "../../test/support/serverTest.ts";
import { buildServer } from "./app.ts";
import { serializeError } from "./logger.ts";

const JSON_HEADERS = { headers: { "content-type": "application/json" } };

test("/health reports whether the database answers", async ({ server }) => {
  expect((await server.sendRequest(null, "GET /health")).statusCode).toBe(200);
  vi.spyOn(server.database.$client, "query").mockRejectedValueOnce(
    new Error("connection refused"),
  );
  expect((await server.sendRequest(null, "GET /health")).statusCode).toBe(503);
});

test("/openapi.json is generated from the schemas", async ({ server }) => {
  const { body } = await server.sendRequest(null, "GET /openapi.json");
  expect(
    body.paths["/auth/verify"].post.requestBody.content["application/json"]
      .schema.required,
  ).toEqual(["email", "code"]);
});

test("malformed requests get a refusal with a code and a message", async ({
  server,
}) => {
  expect(
    await server.sendRequest(null, "POST /auth/code", "{", JSON_HEADERS),
  ).toMatchObject({ statusCode: 400, body: { code: "invalid_request" } });
  expect(
    await server.sendRequest(null, "POST /auth/code", {
      email: "x".repeat(100_000),
    }),
  ).toMatchObject({
    statusCode: 413,
    body: { message: "The request is over the 100 kB limit." },
  });
  expect(await server.sendRequest(null, "GET /dev")).toMatchObject({
    statusCode: 404,
    body: { code: "not_found" },
  });
});

test("a JSON content type with no body is accepted", async ({ server }) => {
  const member = await createTestMember(server);
  expect(
    (
      await server.sendRequest(
        member,
        "DELETE /auth/session",
        undefined,
        JSON_HEADERS,
      )
    ).statusCode,
  ).toBe(204);
});

test("a serialized database error holds no query parameter", async ({
  server,
}) => {
  const member = await createTestMember(server);
  const error = await createTestMember(server, {
    email: member.email,
    qrSecret: "secret-value",
  }).catch((reason) => reason);
  expect(error.message).toContain("secret-value");
  expect(serializeError(error).code).toBe("23505");
  expect(JSON.stringify(serializeError(error))).not.toMatch(
    new RegExp(`secret-value|${member.email}`),
  );
});

test("the browser build is served compressed, cacheable and under a content security policy", async ({
  server,
  onTestFinished,
}) => {
  const webDirectory = await mkdtemp(join(tmpdir(), "hotcue-web-"));
  onTestFinished(() => rm(webDirectory, { recursive: true }));
  await mkdir(join(webDirectory, "assets"));
  await writeFile(join(webDirectory, "index.html"), "<title>Hotcue</title>");
  await writeFile(join(webDirectory, "assets/main.js"), "start()");
  await writeFile(join(webDirectory, "assets/main.js.gz"), gzipSync("start()"));
  const app = await buildServer(server.context, { webDirectory });

  const page = await app.inject("/app/admin/tiers");
  expect(page.body).toBe("<title>Hotcue</title>");
  expect(page.headers["content-security-policy"]).toContain(
    "default-src 'none'",
  );
  expect(page.headers["cache-control"]).toContain("max-age=0");

  const asset = await app.inject({
    url: "/app/assets/main.js",
    headers: { "accept-encoding": "gzip" },
  });
  expect(asset.headers).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": expect.stringContaining("immutable"),
  });
  expect((await app.inject("/app/assets/missing.js")).statusCode).toBe(404);
});
