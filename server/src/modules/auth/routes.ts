import { authEndpoints } from "@hotcue/core/api/auth";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { signOut } from "./sessionService.ts";
import { sendSignInCode, verifySignInCode } from "./signInService.ts";

export function registerAuthRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, authEndpoints.requestCode, ({ body, request }) =>
    sendSignInCode(context, body.email, request.ip),
  );
  registerEndpoint(app, authEndpoints.verifyCode, ({ body, request }) =>
    verifySignInCode(context, body, request.ip),
  );
  registerEndpoint(app, authEndpoints.signOut, ({ user }) =>
    signOut(context, user, "this_device"),
  );
  registerEndpoint(app, authEndpoints.signOutOtherDevices, ({ user }) =>
    signOut(context, user, "other_devices"),
  );
}
