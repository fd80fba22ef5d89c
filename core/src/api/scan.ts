import { z } from "zod";
import { SCAN_KINDS, SCAN_METHODS, SCAN_RESULTS } from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { idParamsSchema } from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";

export const scanDecisionSchema = z.object({
  result: z.enum(SCAN_RESULTS),
  /** Amber is a refusal that the holder or staff can resolve: an old code or an early arrival. */
  color: z.enum(["green", "amber", "red"]),
  /** The text for staff. It holds no person's name. */
  reason: z.string(),
  /** Set for "already_used". */
  firstUsedAt: z.string().nullable(),
});
export type ScanDecision = z.output<typeof scanDecisionSchema>;
export type ScanColor = ScanDecision["color"];

export const scanEventSchema = z.object({
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
});

/** What staff see about the person. An "invalid" result has a null `displayName` and no other field. */
export const scanDetailsSchema = z.object({
  displayName: z.string().nullable(),
  tierName: z.string().optional(),
  /** A member's current or next booking. */
  booking: z
    .object({
      studioName: z.string(),
      startsAt: z.string(),
      endsAt: z.string(),
    })
    .optional(),
  hostName: z.string().optional(),
  event: scanEventSchema.optional(),
});
export type ScanDetails = z.output<typeof scanDetailsSchema>;

const scanRecordSchema = scanDecisionSchema.extend({
  /** The id of the log entry. */
  id: z.string(),
  /** Null when the code has no Hotcue format. */
  kind: z.enum(SCAN_KINDS).nullable(),
  method: z.enum(SCAN_METHODS),
  at: z.string(),
});
export type ScanRecord = z.output<typeof scanRecordSchema>;

export const scanResponseSchema = scanRecordSchema.extend(
  scanDetailsSchema.shape,
);
export type ScanResponse = z.output<typeof scanResponseSchema>;

export const scanLogSchema = scanRecordSchema.extend({
  staffId: z.string(),
  staffName: z.string(),
  subjectId: z.string().nullable(),
  /** The card holder, the pass's host or the ticket's owner at the time of the scan. */
  userId: z.string().nullable(),
  /** The person at the door: the card holder, the guest or the ticket's owner. */
  displayName: z.string().nullable(),
  hostName: z.string().nullable(),
  eventTitle: z.string().nullable(),
});
export type ScanLog = z.output<typeof scanLogSchema>;

export const scanEndpoints = {
  scan: {
    method: "POST",
    path: "/scan",
    role: "staff",
    summary: "Check in the card, guest pass or ticket of a QR code",
    body: z.object({ code: z.string("code must be the text of a QR code") }),
    response: scanResponseSchema,
    isIdempotent: true,
  },
  override: {
    method: "POST",
    path: "/scan/:id/override",
    role: "staff",
    summary: "Use the ticket that the caller's scan `id` refused as early",
    params: idParamsSchema,
    response: scanResponseSchema,
    isIdempotent: true,
  },
  listRecent: {
    method: "GET",
    path: "/scan/recent",
    role: "staff",
    summary: "List the caller's scans of the last 24 hours, newest first",
    query: pageQuerySchema,
    response: createPageSchema(scanLogSchema),
  },
} as const satisfies EndpointGroup;
