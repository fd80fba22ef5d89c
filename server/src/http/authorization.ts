import type { RequiredRole } from "@hotcue/core/api/endpoint";
import type { UserRole } from "@hotcue/core/model";
import { hasRole } from "@hotcue/core/rules/membership";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { AppContext } from "../context.ts";
import type { SessionUser } from "../modules/auth/sessionRepository.ts";
import { authenticateToken } from "../modules/auth/sessionService.ts";
import { RefusalError } from "./refusal.ts";

/* eslint-disable @typescript-eslint/consistent-type-definitions -- Module augmentation needs interfaces. */
declare module "fastify" {
  interface FastifyContextConfig {
    role?: RequiredRole;
  }
  interface FastifyRequest {
    user: SessionUser | null;
  }
}
/* eslint-enable @typescript-eslint/consistent-type-definitions */

async function authorizeRequest(
  context: AppContext,
  request: FastifyRequest,
  role: UserRole,
): Promise<void> {
  const [, token] =
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
  const user = token ? await authenticateToken(context, token) : null;
  if (!user)
    throw new RefusalError(401, {
      code: "unauthenticated",
      message: "Please sign in again.",
    });
  if (!hasRole(user, role))
    throw new RefusalError(403, {
      code: "forbidden",
      message: `Only ${role === "admin" ? "admins" : "staff"} can do this.`,
    });
  request.user = user;
}

/** Enforces `config.role` on every route of `app`, before its body is read. A route with no role stops start-up. */
export function registerAuthorization(
  app: FastifyInstance,
  context: AppContext,
): void {
  app.decorateRequest("user", null);
  app.addHook("onRoute", (route) => {
    const role = route.config?.role;
    if (!role)
      throw new Error(
        `Route ${String(route.method)} ${route.url} must declare config.role`,
      );
    if (role === "public") return;
    route.onRequest = [
      (request: FastifyRequest) => authorizeRequest(context, request, role),
      ...[route.onRequest ?? []].flat(),
    ];
  });
}
