import type {
  Arrivals,
  DoorList,
  LookUpEntry,
  LookUpResult,
} from "@hotcue/core/api/checkIn";
import { formatUserName } from "@hotcue/core/labels";
import type { VenueTime } from "@hotcue/core/model";
import { getMembershipStatus } from "@hotcue/core/rules/membership";
import {
  ADMISSION_LEAD_MS,
  evaluateGuestPassScan,
  evaluateMemberScan,
  evaluateTicketScan,
} from "@hotcue/core/rules/scan";
import { listCalendarDates } from "@hotcue/core/time/calendar";
import { DAY_MS } from "@hotcue/core/time/units";
import { getToday, shiftInstant } from "@hotcue/core/time/venueTime";
import { getVenueTime, type AppContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { HostedPass } from "../scans/repository.ts";
import {
  countEventArrivals,
  countGuestArrivals,
  listMembers,
  listPassesForDate,
  listTicketHoldings,
  type EventWindow,
  type MemberSummary,
  type TicketHolding,
} from "./repository.ts";

const MAX_MATCHES_PER_KIND = 15;

function createEventWindow({ now }: VenueTime, leadMs: number): EventWindow {
  return { now, latestStart: shiftInstant(now, leadMs) };
}

function createTicketEntry(
  holding: TicketHolding,
  venueTime: VenueTime,
): LookUpEntry {
  return {
    kind: "ticket",
    subjectId: holding.id,
    ownerId: holding.owner.id,
    displayName: formatUserName(holding.owner),
    email: holding.owner.email,
    event: holding.event,
    ticketCounts: holding.ticketCounts,
    decision: evaluateTicketScan(holding, "valid", venueTime),
  };
}

function createGuestEntry(pass: HostedPass, venueTime: VenueTime): LookUpEntry {
  return {
    kind: "guest",
    subjectId: pass.id,
    displayName: pass.guestName,
    email: null,
    hostName: formatUserName(pass.host),
    decision: evaluateGuestPassScan(pass, venueTime),
  };
}

function createMemberEntry(
  member: MemberSummary,
  venueTime: VenueTime,
): LookUpEntry {
  return {
    kind: "member",
    subjectId: member.id,
    displayName: formatUserName(member),
    email: member.email,
    tierName: member.tierName ?? undefined,
    decision: evaluateMemberScan(member, "valid", venueTime),
  };
}

export async function lookUpPeople(
  context: AppContext,
  search: string,
): Promise<LookUpResult> {
  const { database } = context;
  const venueTime = getVenueTime(context);
  const options = { search, limit: MAX_MATCHES_PER_KIND + 1 };
  const matches = await Promise.all([
    listTicketHoldings(database, createEventWindow(venueTime, DAY_MS), options),
    listPassesForDate(database, getToday(venueTime), options),
    listMembers(database, options),
  ]);
  const [holdings, passes, users] = matches;
  // A ticket buyer with no membership would otherwise show a refusal beside their valid ticket.
  const members = users.filter(
    ({ id, status }) =>
      status !== "pending" || !holdings.some(({ owner }) => owner.id === id),
  );
  return {
    items: [
      holdings.map((holding) => createTicketEntry(holding, venueTime)),
      passes.map((pass) => createGuestEntry(pass, venueTime)),
      members.map((member) => createMemberEntry(member, venueTime)),
    ].flatMap((entries) => entries.slice(0, MAX_MATCHES_PER_KIND)),
    isTruncated: matches.some((rows) => rows.length > MAX_MATCHES_PER_KIND),
  };
}

export async function getArrivals(context: AppContext): Promise<Arrivals> {
  const venueTime = getVenueTime(context);
  const [events, guests] = await Promise.all([
    countEventArrivals(
      context.database,
      createEventWindow(venueTime, ADMISSION_LEAD_MS),
    ),
    countGuestArrivals(context.database, getToday(venueTime)),
  ]);
  return { events, guests };
}

async function listExpectedHolders(
  database: Database,
  venueTime: VenueTime,
): Promise<DoorList["events"]> {
  const holdings = await listTicketHoldings(
    database,
    createEventWindow(venueTime, DAY_MS),
  );
  const eventsById: Record<string, DoorList["events"][number]> = {};
  for (const { eventId, event, owner, ticketCounts } of holdings) {
    if (ticketCounts.totalCount === 0) continue;
    (eventsById[eventId] ??= { ...event, holders: [] }).holders.push({
      displayName: formatUserName(owner),
      email: owner.email,
      isSuspended: owner.status === "suspended",
      ticketCounts,
    });
  }
  return Object.values(eventsById);
}

async function getGuestDay(
  database: Database,
  visitDate: string,
): Promise<DoorList["guestDays"][number]> {
  const passes = await listPassesForDate(database, visitDate);
  return {
    visitDate,
    guests: passes
      .filter(({ state }) => state !== "revoked")
      .map((pass) => ({ ...pass, hostName: formatUserName(pass.host) })),
  };
}

export async function getDoorList(context: AppContext): Promise<DoorList> {
  const { database } = context;
  const venueTime = getVenueTime(context);
  const visitDates = listCalendarDates(getToday(venueTime), 2);
  const members = await listMembers(database, { storedStatus: "active" });
  return {
    generatedAt: venueTime.now.toISOString(),
    events: await listExpectedHolders(database, venueTime),
    guestDays: await Promise.all(
      visitDates.map((visitDate) => getGuestDay(database, visitDate)),
    ),
    members: members
      .filter((member) => getMembershipStatus(member, venueTime) === "active")
      .map((member) => ({ ...member, displayName: formatUserName(member) })),
  };
}
