import { z } from "zod";
import {
  SCAN_KINDS,
  SCAN_METHODS,
  SCAN_RESULTS,
  UNLOCK_RESULTS,
} from "../model.ts";
import type { EndpointGroup } from "./endpoint.ts";
import { calendarDateSchema, idSchema } from "./fields.ts";
import { createPageSchema, pageQuerySchema } from "./paging.ts";
import { scanLogSchema } from "./scan.ts";

const logFilterSchema = z.object({
  userId: idSchema.optional(),
  /** The first date in the venue's time zone. */
  from: calendarDateSchema.optional(),
  /** The last date, inclusive. */
  to: calendarDateSchema.optional(),
});
export type LogFilter = z.output<typeof logFilterSchema>;

const scanLogFilterSchema = logFilterSchema.extend({
  /** "refused" matches every result but "ok". */
  result: z.enum([...SCAN_RESULTS, "refused"]).optional(),
  kind: z.enum(SCAN_KINDS).optional(),
  method: z.enum(SCAN_METHODS).optional(),
});
export type ScanLogFilter = z.output<typeof scanLogFilterSchema>;

const unlockLogFilterSchema = logFilterSchema.extend({
  result: z.enum(UNLOCK_RESULTS).optional(),
  doorId: idSchema.optional(),
});
export type UnlockLogFilter = z.output<typeof unlockLogFilterSchema>;

const unlockLogSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  doorId: z.string(),
  doorName: z.string(),
  result: z.enum(UNLOCK_RESULTS),
  reason: z.string(),
  at: z.string(),
});
export type UnlockLog = z.output<typeof unlockLogSchema>;

const auditLogSchema = z.object({
  id: z.string(),
  /** Null for a change made from the command line. */
  adminId: z.string().nullable(),
  adminName: z.string(),
  /** The member whom the change concerns. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  description: z.string(),
  at: z.string(),
});
export type AuditLog = z.output<typeof auditLogSchema>;

export const logEndpoints = {
  listScans: {
    method: "GET",
    path: "/admin/scan-logs",
    role: "admin",
    summary: "List scans, newest first",
    query: pageQuerySchema.extend(scanLogFilterSchema.shape),
    response: createPageSchema(scanLogSchema),
  },
  exportScans: {
    method: "GET",
    path: "/admin/scan-logs/export",
    role: "admin",
    summary: "Export scans as CSV",
    query: scanLogFilterSchema,
    responseType: "text/csv",
  },
  listUnlocks: {
    method: "GET",
    path: "/admin/unlock-logs",
    role: "admin",
    summary: "List unlock requests, newest first",
    query: pageQuerySchema.extend(unlockLogFilterSchema.shape),
    response: createPageSchema(unlockLogSchema),
  },
  exportUnlocks: {
    method: "GET",
    path: "/admin/unlock-logs/export",
    role: "admin",
    summary: "Export unlock requests as CSV",
    query: unlockLogFilterSchema,
    responseType: "text/csv",
  },
  listChanges: {
    method: "GET",
    path: "/admin/audit-logs",
    role: "admin",
    summary: "List admin changes, newest first",
    query: pageQuerySchema.extend(logFilterSchema.shape),
    response: createPageSchema(auditLogSchema),
  },
  exportChanges: {
    method: "GET",
    path: "/admin/audit-logs/export",
    role: "admin",
    summary: "Export admin changes as CSV",
    query: logFilterSchema,
    responseType: "text/csv",
  },
} as const satisfies EndpointGroup;
