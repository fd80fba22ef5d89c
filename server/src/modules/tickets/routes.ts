import { ticketEndpoints } from "@hotcue/core/api/tickets";
import type { FastifyInstance } from "fastify";
import type { AppContext } from "../../context.ts";
import { registerEndpoint } from "../../http/endpoint.ts";
import { listOwnTickets, transferTicket } from "./service.ts";

export function registerTicketRoutes(
  app: FastifyInstance,
  context: AppContext,
): void {
  registerEndpoint(app, ticketEndpoints.list, ({ user }) =>
    listOwnTickets(context, user),
  );
  registerEndpoint(app, ticketEndpoints.transfer, ({ user, params, body }) =>
    transferTicket(context, user, params.id, body.email),
  );
}
