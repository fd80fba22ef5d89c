import { z } from "zod";
import type { EndpointGroup } from "./endpoint.ts";

const deletionPreviewSchema = z.object({
  /** The usable tickets that would be lost, by event. */
  lostTickets: z.array(
    z.object({
      eventId: z.string(),
      title: z.string(),
      startsAt: z.string(),
      ticketCount: z.number(),
    }),
  ),
  isLastAdmin: z.boolean(),
});
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

export const accountDeletionEndpoints = {
  preview: {
    method: "GET",
    path: "/me/deletion",
    role: "member",
    summary: "List what deleting the caller's account would lose",
    response: deletionPreviewSchema,
  },
  remove: {
    method: "DELETE",
    path: "/me",
    role: "member",
    summary: "Delete the caller's account",
  },
} as const satisfies EndpointGroup;
