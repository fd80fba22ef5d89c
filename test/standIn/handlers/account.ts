import { accountDeletionEndpoints } from "@hotcue/core/api/accountDeletion";
import { countUsableTicketsByEvent } from "@hotcue/core/rules/tickets";
import { sessions } from "@hotcue/server/db/schema/auth";
import { defineRoute } from "../route.ts";
import { listOwnTickets } from "../ticketingState.ts";

export const accountRoutes = [
  defineRoute(accountDeletionEndpoints.preview, (request) => ({
    lostTickets: countUsableTicketsByEvent(
      listOwnTickets(request),
      request.venueTime.now,
    ),
    // The stand-in serves members and staff only.
    isLastAdmin: false,
  })),

  defineRoute(accountDeletionEndpoints.remove, ({ database, user }) => {
    database.deleteRows(sessions, ({ userId }) => userId === user.id);
    Object.assign(user, { email: null, displayName: "" });
  }),
];
