import { z } from "zod";
import { TICKET_STATES } from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { eventSummarySchema } from "./events.ts";
import { emailSchema, idParamsSchema } from "./fields.ts";
import { createPageSchema } from "./paging.ts";

const ticketSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  eventId: z.string(),
  event: eventSummarySchema,
  ownerId: z.string(),
  state: z.enum(TICKET_STATES),
  usedAt: z.string().nullable(),
});
export type Ticket = z.output<typeof ticketSchema>;

const ownTicketSchema = ticketSchema.extend({ secret: z.string() });
export type OwnTicket = z.output<typeof ownTicketSchema>;

export const ticketEndpoints = {
  list: {
    method: "GET",
    path: "/tickets",
    role: "member",
    summary:
      "List the caller's tickets until 30 days after their event, next event first",
    response: createPageSchema(ownTicketSchema),
  },
  transfer: {
    method: "POST",
    path: "/tickets/:id/transfer",
    role: "member",
    summary:
      "Give a ticket to an e-mail address; only the recipient gets its new secret",
    params: idParamsSchema,
    body: z.object({ email: emailSchema }),
    response: ticketSchema,
  },
} as const satisfies EndpointGroup;
