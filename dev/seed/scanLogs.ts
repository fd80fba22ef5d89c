import type { ScanDecision } from "@hotcue/core/api/scan";
import type { VenueTime } from "@hotcue/core/model";
import {
  evaluateGuestPassScan,
  evaluateMemberScan,
  evaluateTicketScan,
  INVALID_CODE_DECISION,
} from "@hotcue/core/rules/scan";
import { MINUTE_MS, SECOND_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import type { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { events, tickets } from "@hotcue/server/db/schema/ticketing";
import { eq } from "drizzle-orm";
import type { SeedContext } from "./seedContext.ts";
import type { SeededVenue } from "./venue.ts";
import type { Visit } from "./visits.ts";

type ScanLogValues = typeof scanLogs.$inferInsert;
type Scan = Partial<ScanLogValues> & {
  at: string;
  evaluateScan: (venueTime: VenueTime) => ScanDecision;
};

/** One used ticket in this many has each variation. */
const TICKET_INTERVALS = { manual: 13, oldCode: 19, reuse: 29, invalid: 47 };

async function listTicketScans({ transaction }: SeedContext): Promise<Scan[]> {
  const rows = await transaction
    .select({ ticket: tickets, event: events })
    .from(tickets)
    .innerJoin(events, eq(events.id, tickets.eventId))
    .orderBy(tickets.usedAt);
  return rows.flatMap(({ ticket: { id, ownerId, usedAt }, event }, index) => {
    if (usedAt === null) return [];
    const subject = { kind: "ticket", subjectId: id, userId: ownerId } as const;
    const validTicket = {
      state: "valid",
      usedAt: null,
      owner: { status: "active" },
      event,
    } as const;
    const scans: Scan[] = [
      {
        ...subject,
        at: usedAt,
        method: index % TICKET_INTERVALS.manual === 1 ? "manual" : "scan",
        evaluateScan: (time) => evaluateTicketScan(validTicket, "valid", time),
      },
    ];
    if (index % TICKET_INTERVALS.oldCode === 2)
      scans.push({
        ...subject,
        at: shiftInstant(usedAt, -20 * SECOND_MS),
        evaluateScan: (time) =>
          evaluateTicketScan(validTicket, "outside_window", time),
      });
    if (index % TICKET_INTERVALS.reuse === 3)
      scans.push({
        ...subject,
        at: shiftInstant(usedAt, 6 * MINUTE_MS),
        evaluateScan: (time) =>
          evaluateTicketScan({ ...validTicket, usedAt }, "valid", time),
      });
    if (index % TICKET_INTERVALS.invalid === 4)
      scans.push({
        at: shiftInstant(usedAt, 30 * SECOND_MS),
        evaluateScan: () => INVALID_CODE_DECISION,
      });
    return scans;
  });
}

async function listGuestScans({ transaction }: SeedContext): Promise<Scan[]> {
  const passes = await transaction.select().from(guestPasses);
  return passes.flatMap((pass): Scan[] => {
    if (pass.checkedInAt === null || pass.checkedInBy === null) return [];
    return [
      {
        kind: "guest",
        subjectId: pass.id,
        userId: pass.hostId,
        staffId: pass.checkedInBy,
        at: pass.checkedInAt,
        evaluateScan: (time) =>
          evaluateGuestPassScan({ ...pass, state: "active" }, time),
      },
    ];
  });
}

function createCardScan({ user, at }: Visit): Scan {
  return {
    kind: "member",
    subjectId: user.id,
    userId: user.id,
    at,
    evaluateScan: (time) => evaluateMemberScan(user, "valid", time),
  };
}

export async function buildScanLogs(
  context: SeedContext,
  venue: SeededVenue,
  visits: Visit[],
): Promise<ScanLogValues[]> {
  const scans = [
    ...(await listTicketScans(context)),
    ...(await listGuestScans(context)),
    ...visits.filter((visit) => visit.isDoorStaffed).map(createCardScan),
  ];
  return scans.map(({ evaluateScan, ...scan }) => {
    const { color, ...decision } = evaluateScan({
      ...context,
      now: new Date(scan.at),
    });
    return {
      staffId: venue.users.staff.id,
      ...scan,
      ...decision,
      isWarning: color === "amber",
    };
  });
}
