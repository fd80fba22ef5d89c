import { CODE_GENERATION_LAG_MS } from "@hotcue/core/rules/qrCode";
import { SECOND_MS } from "@hotcue/core/time/units";
import { getCalendarDate } from "@hotcue/core/time/venueTime";
import { scanLogs } from "@hotcue/server/db/schema/scanLogs";
import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import { getSubjectKey } from "../../mobile/src/lib/scanner/codeTracker.ts";
import { IdempotencyKeyStore } from "../../mobile/src/lib/scanner/idempotencyKeys.ts";
import { getServerTimeMs, syncClock } from "../../mobile/src/stores/clock.ts";
import { countOccurrences } from "../support/concurrency.ts";
import {
  createTestAdmin,
  createTestEvent,
  createTestMember,
  createTestStaff,
} from "../support/factories.ts";
import { generateCodeText } from "../support/scanning.ts";
import { test } from "../support/serverTest.ts";
import { buyTickets } from "../support/ticketing.ts";
import { expectTicketingInvariants } from "../support/ticketingInvariants.ts";
import { TIME_ZONE, toInstant } from "../support/venueTime.ts";

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { setItem: vi.fn() },
}));

const ARRIVAL_COUNT = 200;
const KINDS = ["ticket", "member", "ticket", "guest", "ticket"];
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

async function createVisitor(server, event, index: number) {
  const [startMs, endMs] = [event.startsAt, event.endsAt].map(Date.parse);
  const arrivalMs =
    startMs + Math.floor((index * (endMs - startMs)) / (ARRIVAL_COUNT + 1));
  const kind = KINDS[index % KINDS.length];
  const name = `Visitor №${String(index).padStart(3, "0")}`;
  const user = await createTestMember(server, {
    displayName: kind === "guest" ? "Host" : name,
  });
  const { body: profile } = await server.sendRequest(user, "GET /me");
  let credential = profile.user;
  if (kind === "ticket") {
    await buyTickets(server, user, event);
    [credential] = (await server.sendRequest(user, "GET /tickets")).body.items;
  } else if (kind === "guest") {
    const visitDate = getCalendarDate(new Date(arrivalMs), TIME_ZONE);
    credential = (
      await server.sendRequest(user, "POST /guest-passes", {
        guestName: name,
        visitDate,
      })
    ).body;
  }
  return {
    kind,
    name,
    credential,
    arrivalMs,
    syncTime: profile.serverTime,
    // Takes every whole value from -90 s to 90 s.
    clockSkewMs: (((index * 37) % 181) - 90) * SECOND_MS,
    hasDeadPhone: index % 21 === 0,
    isCodeShared: kind !== "member" && index % 7 === 3,
  };
}

function runAtDeviceTime(deviceTimeMs: number, callback) {
  const spy = vi.spyOn(Date, "now").mockReturnValue(deviceTimeMs);
  const result = callback();
  spy.mockRestore();
  return result;
}

/** Returns the code on a phone that has been offline since `syncTime`. */
function readPhoneCode({ clock }, { credential, syncTime, clockSkewMs }) {
  runAtDeviceTime(Date.parse(syncTime) + clockSkewMs, () =>
    syncClock(syncTime),
  );
  const estimatedMs = runAtDeviceTime(
    clock.getCurrentTime().getTime() + clockSkewMs,
    getServerTimeMs,
  );
  const getCurrentTime = () => new Date(estimatedMs - CODE_GENERATION_LAG_MS);
  return generateCodeText({ clock: { getCurrentTime } }, credential);
}

/** Returns a function that checks a visitor in as the app does. It loses every tenth reply, and then tries again. */
function createScanner(server, staff) {
  const keyStore = new IdempotencyKeyStore();
  const getNowMs = () => server.clock.getCurrentTime().getTime();
  let requestCount = 0;

  async function createRequest(visitor) {
    if (!visitor.hasDeadPhone) {
      const code = await readPhoneCode(server, visitor);
      return {
        subjectKey: getSubjectKey(code),
        route: "POST /scan",
        payload: { code },
      };
    }
    const { body } = await server.sendRequest(
      staff,
      `GET /staff/look-up?search=${encodeURIComponent(visitor.name)}`,
    );
    const entry = body.items.find(({ kind }) => kind === visitor.kind);
    return {
      subjectKey: entry.subjectId,
      route: "POST /staff/check-ins",
      payload: entry,
    };
  }

  return async function checkIn(visitor) {
    const { subjectKey, route, payload } = await createRequest(visitor);
    const key = keyStore.takeKey(subjectKey, getNowMs()) ?? randomUUID();
    const { body } = await server.sendRequest(staff, route, payload, {
      headers: { "idempotency-key": key },
    });
    requestCount += 1;
    if (requestCount % 10 !== 1) return body;
    server.clock.advanceTime(REQUEST_TIMEOUT_MS);
    keyStore.retainKey(subjectKey, key, getNowMs());
    return checkIn(visitor);
  };
}

test.for([
  ["forward", "2027-03-13", "2027-03-14"],
  ["back", "2027-11-06", "2027-11-07"],
])(
  "on the night when the clocks go %s, each of 200 visitors is admitted exactly once",
  { timeout: 240_000 },
  async ([, firstDate, lastDate], { server }) => {
    server.setTime(`${firstDate} 15:00`);
    const admin = await createTestAdmin(server);
    const event = await createTestEvent(server, {
      startsAt: toInstant(`${firstDate} 22:00`),
      endsAt: toInstant(`${lastDate} 05:00`),
      capacity: ARRIVAL_COUNT,
    });
    const scanners = [
      createScanner(server, await createTestStaff(server)),
      createScanner(server, await createTestStaff(server)),
    ];
    const visitors = [];
    for (let index = 0; index < ARRIVAL_COUNT; index += 1)
      visitors.push(await createVisitor(server, event, index));

    const shownScans = [];
    for (const [index, visitor] of visitors.entries()) {
      server.clock.freezeTime(new Date(visitor.arrivalMs));
      // A shared code reaches both scanners at once.
      const usedScanners = visitor.isCodeShared
        ? scanners
        : [scanners[index % 2]];
      const scans = await Promise.all(
        usedScanners.map((checkIn) => checkIn(visitor)),
      );
      expect(scans.map(({ result }) => result).sort(), visitor.name).toEqual(
        visitor.isCodeShared ? ["already_used", "ok"] : ["ok"],
      );
      shownScans.push(...scans);
    }

    const logs = await server.database.select().from(scanLogs);
    const formatScans = (scans) =>
      scans.map(({ id, result }) => `${id} ${result}`).sort();
    expect(formatScans(logs)).toEqual(formatScans(shownScans));
    const admissions = logs.filter(({ result }) => result === "ok");
    expect(countOccurrences(admissions.map(({ method }) => method))).toEqual({
      scan: 190,
      manual: 10,
    });
    expect(
      (await server.sendRequest(admin, "GET /admin/dashboard")).body.arrivals,
    ).toMatchObject({
      memberCount: 40,
      guestCount: 40,
      ticketCount: 120,
    });
    const midnight = toInstant(`${lastDate} 00:00`);
    const lateGuestCount = admissions.filter(
      ({ kind, at }) => kind === "guest" && at >= midnight,
    ).length;
    expect(
      (await server.sendRequest(admin, "GET /staff/arrivals")).body,
    ).toMatchObject({
      events: [{ arrivedCount: 120, expectedCount: 120 }],
      guests: { arrivedCount: lateGuestCount, expectedCount: lateGuestCount },
    });
    await expectTicketingInvariants(server.database.$client);
  },
);
