import { z } from "zod";
import type { Endpoint } from "./endpoint.ts";

export const MAX_IMPORT_ROW_COUNT = 20_000;

const rowErrorSchema = z.object({ rowNumber: z.number(), message: z.string() });
export type ImportRowError = z.output<typeof rowErrorSchema>;

/** Counts cover the whole file. `errors`, `changes` and `rowNumbers` hold only their first entries. */
const importReportSchema = z.object({
  createdCount: z.number(),
  updatedCount: z.number(),
  unchangedCount: z.number(),
  errorCount: z.number(),
  errors: z.array(rowErrorSchema),
  /** Rows that can be imported but may not be what the admin intends. */
  warnings: z.array(
    z.object({
      message: z.string(),
      rowCount: z.number(),
      rowNumbers: z.array(z.number()),
    }),
  ),
  changes: z.array(
    z.object({
      rowNumber: z.number(),
      isNew: z.boolean(),
      /** What differs from the stored member; null for a new one. */
      description: z.string().nullable(),
      email: z.string(),
      displayName: z.string(),
      tierName: z.string().nullable(),
      expiresAt: z.string().nullable(),
    }),
  ),
  ignoredColumns: z.array(z.string()),
});
export type ImportReport = z.output<typeof importReportSchema>;

export const memberImportEndpoint = {
  method: "POST",
  path: "/admin/users/import",
  role: "admin",
  summary:
    "Import members from CSV or .xlsx, all or nothing; dryRun previews the result",
  query: z.object({
    dryRun: z.stringbool("dryRun must be true or false").default(false),
  }),
  upload: { maxBytes: 5 * 1024 * 1024 },
  response: importReportSchema,
} as const satisfies Endpoint;
