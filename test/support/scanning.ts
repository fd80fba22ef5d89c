import {
  formatGuestCode,
  generateRotatingCode,
  getWindowIndex,
} from "@hotcue/core/rules/qrCode";
import { computeHmac } from "@hotcue/server/secrets";
import {
  createTestEvent,
  createTestGuestPass,
  createTestMember,
  createTestStaff,
  createTestTicket,
} from "./factories.ts";

/** Returns the QR code text of a user, ticket or guest pass row at the server's current time. */
export async function generateCodeText({ clock }, row) {
  if (row.code) return formatGuestCode(row.code);
  return generateRotatingCode(
    {
      kind: row.qrSecret ? "member" : "ticket",
      id: row.id,
      windowIndex: getWindowIndex(clock.getCurrentTime().getTime()),
    },
    row.qrSecret ?? row.secret,
    computeHmac,
  );
}

/** Scans `subject`, which is code text or a row, and returns the response body. */
export async function sendScan(
  server,
  staff,
  subject,
  idempotencyKey?: string,
) {
  const code =
    typeof subject === "string"
      ? subject
      : await generateCodeText(server, subject);
  const { body } = await server.sendRequest(
    staff,
    "POST /scan",
    { code },
    { headers: idempotencyKey && { "idempotency-key": idempotencyKey } },
  );
  return body;
}

/** Creates a staff member, and an active member with a pass for today and a ticket for a running event. */
export async function createScanScenario(server, overrides = {}) {
  const staff = await createTestStaff(server);
  const member = await createTestMember(server, overrides.member);
  const event = await createTestEvent(server, overrides.event);
  const pass = await createTestGuestPass(server, {
    hostId: member.id,
    ...overrides.pass,
  });
  const ticket = await createTestTicket(server, {
    eventId: event.id,
    ownerId: member.id,
    ...overrides.ticket,
  });
  return { staff, member, event, pass, ticket };
}
