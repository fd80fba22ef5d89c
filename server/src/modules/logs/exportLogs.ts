import type {
  LogFilter,
  ScanLogFilter,
  UnlockLogFilter,
} from "@hotcue/core/api/logs";
import {
  SCAN_KIND_LABELS,
  SCAN_METHOD_LABELS,
  SCAN_RESULT_LABELS,
  UNLOCK_RESULT_LABELS,
} from "@hotcue/core/labels";
import { formatSpreadsheetDateTime } from "@hotcue/core/time/format";
import type { FastifyReply } from "fastify";
import type { Readable } from "node:stream";
import type { AppContext } from "../../context.ts";
import { streamCsv } from "../../http/csvExport.ts";
import { listScanLogs } from "../scans/logRepository.ts";
import { listAuditLogs, listUnlockLogs } from "./repository.ts";

export function exportScanLogs(
  { database, config }: AppContext,
  reply: FastifyReply,
  filter: ScanLogFilter,
): Promise<Readable> {
  return streamCsv(reply, {
    fileName: "scans",
    loadPage: (query) => listScanLogs(database, { ...filter, ...query }),
    columns: {
      Time: (log) => formatSpreadsheetDateTime(log.at, config.venue.timeZone),
      Name: (log) => log.displayName,
      Type: (log) => log.kind && SCAN_KIND_LABELS[log.kind],
      Event: (log) => log.eventTitle,
      "Invited by": (log) => log.hostName,
      Result: (log) => SCAN_RESULT_LABELS[log.result],
      Reason: (log) => log.reason,
      Method: (log) => SCAN_METHOD_LABELS[log.method],
      Staff: (log) => log.staffName,
    },
  });
}

export function exportUnlockLogs(
  { database, config }: AppContext,
  reply: FastifyReply,
  filter: UnlockLogFilter,
): Promise<Readable> {
  return streamCsv(reply, {
    fileName: "unlocks",
    loadPage: (query) => listUnlockLogs(database, { ...filter, ...query }),
    columns: {
      Time: (log) => formatSpreadsheetDateTime(log.at, config.venue.timeZone),
      Member: (log) => log.userName,
      Door: (log) => log.doorName,
      Result: (log) => UNLOCK_RESULT_LABELS[log.result],
      Reason: (log) => log.reason,
    },
  });
}

export function exportAuditLogs(
  { database, config }: AppContext,
  reply: FastifyReply,
  filter: LogFilter,
): Promise<Readable> {
  return streamCsv(reply, {
    fileName: "changes",
    loadPage: (query) => listAuditLogs(database, { ...filter, ...query }),
    columns: {
      Time: (log) => formatSpreadsheetDateTime(log.at, config.venue.timeZone),
      Change: (log) => log.description,
      Member: (log) => log.userName,
      Admin: (log) => log.adminName,
    },
  });
}
