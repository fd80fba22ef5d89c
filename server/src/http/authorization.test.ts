import Fastify from "fastify";
import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createTestUser } from "../../../test/support/factories.ts";
import { listRoutes } from "../../../test/support/routeRegistry.ts";
import { test } from "../../../test/support/serverTest.ts";
import { registerAuthorization } from "./authorization.ts";

// Written out apart from the declarations, so that a wrongly declared role fails.
const PUBLIC_ROUTES = [
  "GET /health",
  "GET /openapi.json",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /webhooks/payments",
  "GET /pass/:code",
  "GET /privacy",
  "GET /payment-return/:client/:id",
  "GET /images/:id",
];

function getExpectedRole(method, url) {
  if (PUBLIC_ROUTES.includes(`${method === "HEAD" ? "GET" : method} ${url}`))
    return "public";
  if (url.startsWith("/admin/")) return "admin";
  return /^\/(scan|staff)(\/|$)/.test(url) ? "staff" : "member";
}

const CALLERS = [
  { name: "anonymous", values: null, allowedRoles: ["public"] },
  {
    name: "member",
    values: { role: "member" },
    allowedRoles: ["public", "member"],
  },
  {
    name: "staff",
    values: { role: "staff" },
    allowedRoles: ["public", "member", "staff"],
  },
  {
    name: "admin",
    values: { role: "admin" },
    allowedRoles: ["public", "member", "staff", "admin"],
  },
  {
    name: "suspended admin",
    values: { role: "admin", status: "suspended" },
    allowedRoles: ["public", "member"],
  },
];

test.for(CALLERS)(
  "every route admits or refuses $name according to its role",
  async ({ values, allowedRoles }, { server }) => {
    const routes = listRoutes(server.app);
    expect(routes.length).toBeGreaterThan(20);
    for (const { method, url } of routes) {
      // A new user for each route, since some routes end the session.
      const caller =
        values &&
        (await createTestUser(server, { status: "active", ...values }));
      const { statusCode } = await server.sendRequest(
        caller,
        `${method} ${url.replace(/:\w+/g, randomUUID())}`,
      );
      if (allowedRoles.includes(getExpectedRole(method, url))) {
        expect([401, 403, 500], `${method} ${url}`).not.toContain(statusCode);
      } else {
        expect(statusCode, `${method} ${url}`).toBe(caller ? 403 : 401);
      }
    }
  },
);

test("a route that declares no role cannot be registered", ({ server }) => {
  const app = Fastify();
  registerAuthorization(app, server.context);
  expect(() => app.get("/unguarded", () => "")).toThrow(
    "Route GET /unguarded must declare config.role",
  );
});
