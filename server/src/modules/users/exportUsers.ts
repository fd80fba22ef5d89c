import type { UserQuery } from "@hotcue/core/api/users";
import { USER_ROLE_LABELS, USER_STATUS_LABELS } from "@hotcue/core/labels";
import { getCalendarDate } from "@hotcue/core/time/venueTime";
import type { FastifyReply } from "fastify";
import type { Readable } from "node:stream";
import type { AppContext } from "../../context.ts";
import { streamCsv } from "../../http/csvExport.ts";
import { listUsers } from "./queryService.ts";

/** The member import reads the first four columns back and ignores the others. */
export function exportUsers(
  context: AppContext,
  reply: FastifyReply,
  query: UserQuery,
): Promise<Readable> {
  return streamCsv(reply, {
    fileName: "members",
    loadPage: (pageQuery) => listUsers(context, { ...query, ...pageQuery }),
    columns: {
      "E-mail": (user) => user.email,
      Name: (user) => user.displayName,
      Tier: (user) => user.tierName,
      "Valid through": (user) => user.expiresAt,
      Status: (user) => USER_STATUS_LABELS[user.status],
      Role: (user) => USER_ROLE_LABELS[user.role],
      Joined: (user) =>
        getCalendarDate(user.createdAt, context.config.venue.timeZone),
    },
  });
}
