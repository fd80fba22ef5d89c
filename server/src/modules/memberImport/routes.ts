import { memberImportEndpoint } from "@hotcue/core/api/memberImport";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { importMembers, previewImport } from "./service.ts";

export function registerMemberImportRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, memberImportEndpoint, ({ user, query, file }) =>
    query.dryRun
      ? previewImport(context, file.data)
      : importMembers(context, user, file.data),
  );
}
