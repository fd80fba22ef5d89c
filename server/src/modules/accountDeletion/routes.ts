import { accountDeletionEndpoints } from "@hotcue/core/api/accountDeletion";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { deleteAccount, previewAccountDeletion } from "./service.ts";

export function registerAccountDeletionRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, accountDeletionEndpoints.preview, ({ user }) =>
    previewAccountDeletion(context, user),
  );
  registerEndpoint(app, accountDeletionEndpoints.remove, ({ user }) =>
    deleteAccount(context, user),
  );
}
