import { expect } from "vitest";
import {
  requestBooking,
  requestClosure,
} from "../../support/bookingRequests.ts";
import { generateCodeText } from "../../support/scanning.ts";
import type { TestServer } from "../../support/testServer.ts";
import { payOrder, placeOrder } from "../../support/ticketing.ts";
import {
  expectChargesMatchOrders,
  expectTicketingInvariants,
} from "../../support/ticketingInvariants.ts";
import { createUploadForm } from "../../support/upload.ts";
import { toInstant } from "../../support/venueTime.ts";

async function scanRow(server, staff, row) {
  return server.sendRequest(staff, "POST /scan", {
    code: await generateCodeText(server, row),
  });
}

/** Requests that each succeed alone, and that all concern the member of one `createVenueScenario`. */
export const OPERATIONS = {
  deleteAccount: (server, { member }) =>
    server.sendRequest(member, "DELETE /me"),
  suspendMember: (server, { admin, member }) =>
    server.sendRequest(admin, `PATCH /admin/users/${member.id}`, {
      status: "suspended",
    }),
  changeAddress: (server, { admin, member }) =>
    server.sendRequest(admin, `PATCH /admin/users/${member.id}`, {
      email: `new-${member.email}`,
    }),
  signOutOtherDevices: (server, { member }) =>
    server.sendRequest(member, "DELETE /auth/other-sessions"),
  importMembers: (server, { admin, member, otherMember }) =>
    server.sendRequest(
      admin,
      "POST /admin/users/import",
      createUploadForm(
        `Email,Expires\n${member.email},2028-01-31\n${otherMember.email},2028-01-31`,
        "members.csv",
      ),
    ),
  transferTicket: (server, { member, otherMember, tickets }) =>
    server.sendRequest(member, `POST /tickets/${tickets[0].id}/transfer`, {
      email: otherMember.email,
    }),
  replaceOrder: (server, { member, event }) =>
    placeOrder(server, member, event, 2),
  payPendingOrder: (server, { pendingOrder }) => payOrder(server, pendingOrder),
  refundOrder: (server, { admin, paidOrder }) =>
    server.sendRequest(admin, `POST /admin/orders/${paidOrder.id}/refund`),
  giveFreeTicket: (server, { admin, member, event }) =>
    server.sendRequest(admin, `POST /admin/events/${event.id}/free-tickets`, {
      email: member.email,
      quantity: 1,
    }),
  cancelEvent: (server, { admin, event }) =>
    server.sendRequest(admin, `POST /admin/events/${event.id}/cancel`),
  createBooking: (server, { member, studio }) =>
    requestBooking(server, member, studio, "2027-03-11 14:00"),
  moveBooking: (server, { member, booking }) =>
    server.sendRequest(member, `PATCH /bookings/${booking.id}`, {
      startsAt: toInstant("2027-03-11 14:30"),
    }),
  closeStudio: (server, { admin, studio }) =>
    requestClosure(
      server,
      admin,
      studio,
      "2027-03-11 00:00",
      "2027-03-12 00:00",
    ),
  inviteGuest: (server, { member }) =>
    server.sendRequest(member, "POST /guest-passes", {
      guestName: "Li Wei",
      visitDate: "2027-03-10",
    }),
  scanTicket: (server, { staff, tickets }) =>
    scanRow(server, staff, tickets[0]),
  scanPass: (server, { staff, pass }) => scanRow(server, staff, pass),
};

const IS_BLOCKED_USER =
  "(users.status = 'suspended' or users.deleted_at is not null)";

const VIOLATION_QUERIES = {
  "a suspended or deleted member has no confirmed booking": `
    select bookings.id from bookings join users on users.id = user_id
    where state = 'confirmed' and ${IS_BLOCKED_USER}`,
  "a suspended or deleted member has no active guest pass": `
    select guest_passes.id from guest_passes join users on users.id = host_id
    where state = 'active' and ${IS_BLOCKED_USER}`,
  "a deleted account has no profile, session or guest name": `
    select id from users where deleted_at is not null and (
      email is not null or display_name <> '' or expires_at is not null
      or id in (select user_id from sessions)
      or id in (select host_id from guest_passes where guest_name <> 'Guest'))`,
  "a closed studio has no confirmed booking": `
    select bookings.id from bookings join studio_closures using (studio_id) where state = 'confirmed'`,
  "a cancelled event has no seat taken": `
    select id from events where cancelled_at is not null and sold + held > 0`,
};

/** Runs the remaining jobs, then asserts that the records of all features agree. */
export async function expectConsistentRecords(server: TestServer) {
  const pool = server.database.$client;
  await server.drainJobs();
  await expectTicketingInvariants(pool, VIOLATION_QUERIES);
  await expectChargesMatchOrders(pool, server.paymentGateway.listPayments());
  expect(server.logLines.filter((line) => line.includes("job failed"))).toEqual(
    [],
  );
}
