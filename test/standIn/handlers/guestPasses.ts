import { guestPassEndpoints } from "@hotcue/core/api/guestPasses";
import {
  getAllowancePeriod,
  validateAllowance,
  validateRevocation,
  validateVisitDate,
} from "@hotcue/core/rules/guestPasses";
import { validateActiveMembership } from "@hotcue/core/rules/membership";
import { guestPasses } from "@hotcue/server/db/schema/guestPasses";
import { tiers } from "@hotcue/server/db/schema/tiers";
import { assertNoRefusal, requireRecord } from "@hotcue/server/http/refusal";
import { generatePassCode } from "@hotcue/server/modules/guestPasses/passCode";
import { serializePass } from "@hotcue/server/modules/guestPasses/service";
import { defineRoute } from "../route.ts";

function getAllowance({ database, user, venueTime }) {
  const { startsAt, endsAt, resetDate } = getAllowancePeriod(venueTime);
  return {
    limit:
      database.findRow(tiers, { id: user.tierId })?.guestPassesPerMonth ?? 0,
    usedCount: database
      .listRows(guestPasses, { hostId: user.id })
      .filter(({ createdAt }) => startsAt <= createdAt && createdAt < endsAt)
      .length,
    resetDate,
  };
}

function getSortKey({ visitDate, createdAt, id }) {
  return `${visitDate} ${createdAt} ${id}`;
}

function insertPass(request) {
  const { database, user, body, venueTime, idempotencyKey } = request;
  assertNoRefusal(403, validateActiveMembership(user, venueTime));
  assertNoRefusal(400, validateVisitDate(body.visitDate, user, venueTime));
  assertNoRefusal(409, validateAllowance(getAllowance(request)));
  return database.insertRow(guestPasses, {
    ...body,
    note: body.note || null,
    hostId: user.id,
    code: generatePassCode(),
    idempotencyKey,
    createdAt: venueTime.now.toISOString(),
  });
}

export const guestPassRoutes = [
  defineRoute(guestPassEndpoints.list, (request) => {
    const { database, user, query, url, venueTime } = request;
    const passes = database
      .listRows(guestPasses, { hostId: user.id })
      .map((pass) => serializePass({ publicUrl: url }, pass, venueTime))
      .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
    const orderedPasses = [
      ...passes.filter(({ state }) => state === "active"),
      ...passes.filter(({ state }) => state !== "active").reverse(),
    ];
    const remainingPasses = orderedPasses.slice(
      orderedPasses.findIndex(({ id }) => id === query.cursor) + 1,
    );
    const items = remainingPasses.slice(0, query.limit);
    return {
      items,
      nextCursor:
        remainingPasses.length > items.length ? items.at(-1).id : undefined,
      allowance: getAllowance(request),
    };
  }),

  defineRoute(guestPassEndpoints.create, (request) => {
    const { database, user, url, venueTime, idempotencyKey } = request;
    const pass =
      database.findRow(guestPasses, { hostId: user.id, idempotencyKey }) ??
      insertPass(request);
    return serializePass({ publicUrl: url }, pass, venueTime);
  }),

  defineRoute(
    guestPassEndpoints.revoke,
    ({ database, user, params, url, venueTime }) => {
      const pass = requireRecord(
        database.findRow(guestPasses, { id: params.id, hostId: user.id }),
        "guest pass",
      );
      assertNoRefusal(409, validateRevocation(pass, venueTime));
      pass.state = "revoked";
      return serializePass({ publicUrl: url }, pass, venueTime);
    },
  ),
];
