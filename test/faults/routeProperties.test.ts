import { refusalSchema } from "@hotcue/core/api/fields";
import fc from "fast-check";
import { expect } from "vitest";
import { createTestMember } from "../support/factories.ts";
import { listRoutes } from "../support/routeRegistry.ts";
import { generateCodeText } from "../support/scanning.ts";
import { test } from "../support/serverTest.ts";
import { expectTicketingInvariants } from "../support/ticketingInvariants.ts";
import {
  createMalformedRequestArbitrary,
  createValidRequestArbitrary,
} from "./support/requestArbitraries.ts";
import {
  createRecordIds,
  createVenueScenario,
} from "./support/venueScenario.ts";

/** Requests for each route and property. Set FUZZ_RUN_COUNT for a longer search. */
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 30);
const TEST_OPTIONS = { timeout: RUN_COUNT * 10_000 };
// Requests change the database, so a failure cannot be replayed for shrinking.
const PROPERTY_OPTIONS = {
  numRuns: RUN_COUNT,
  endOnFailure: true,
  unbiased: true,
};

async function createFuzzScenario(server) {
  const scenario = await createVenueScenario(server);
  const { member, pass, tickets, idempotencyKey } = scenario;
  const codes = await Promise.all(
    [member, pass, ...tickets].map((row) => generateCodeText(server, row)),
  );
  const recordIds = await createRecordIds(server, scenario);
  return {
    ...scenario,
    samples: { recordIds, idempotencyKey, codes: [...codes, pass.code] },
  };
}

/** Returns the user with the least role that may call `route`; undefined for a public route. */
function getCaller(route, scenario) {
  return scenario[route.config.role];
}

async function checkRoute(
  server,
  route,
  scenario,
  requestArbitrary,
  checkResponse,
) {
  const { tier } = scenario;
  let caller = getCaller(route, scenario);
  await fc.assert(
    fc.asyncProperty(
      requestArbitrary,
      async ({ route: routeText, payload, headers }) => {
        const response = await server.sendRequest(caller, routeText, payload, {
          headers,
        });
        // Some routes end the session or delete the account.
        if (response.statusCode === 204 && route.config.role === "member")
          caller = await createTestMember(server, { tierId: tier.id });
        checkResponse(response);
      },
    ),
    PROPERTY_OPTIONS,
  );
}

function listFuzzedRoutes(server) {
  return listRoutes(server.app).filter(({ method }) => method !== "HEAD");
}

function expectSuccessOrRefusal({ statusCode, headers, body }) {
  expect(statusCode).toBeLessThan(500);
  if (statusCode >= 400 && !headers["content-type"].startsWith("text/html"))
    expect(body).toEqual(refusalSchema.parse(body));
}

function listLeakedTexts(responseText: string, privateTexts: string[]) {
  return privateTexts.filter((text) => responseText.includes(text));
}

async function listSecretsOfOthers({ database }, caller) {
  const { rows } = await database.$client.query(
    `select secret from (
       select id as owner_id, qr_secret as secret from users
       union select owner_id, secret from tickets
       union select host_id, code from guest_passes
       union select user_id, token_hash from sessions
       union select user_id, checkout_url from orders where checkout_url is not null
     ) secrets where owner_id is distinct from $1`,
    [caller?.id],
  );
  return rows.map(({ secret }) => secret);
}

/** Returns the text of every row, in any table, that holds `userId`. */
async function listRowsOfUser({ database }, userId: string) {
  const { rows: tables } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const selects = tables.map(
    ({ tablename }) => `select stored::text from ${tablename} stored`,
  );
  const { rows } = await database.$client.query(
    `select stored from (${selects.join(" union all ")}) all_rows where strpos(stored, $1) > 0 order by stored`,
    [userId],
  );
  return rows;
}

test(
  "a malformed request to any route is accepted or refused with a code and a message",
  TEST_OPTIONS,
  async ({ server }) => {
    for (const route of listFuzzedRoutes(server)) {
      const scenario = await createFuzzScenario(server);
      await checkRoute(
        server,
        route,
        scenario,
        createMalformedRequestArbitrary(route, scenario.samples),
        expectSuccessOrRefusal,
      );
    }
    await expectTicketingInvariants(server.database.$client);
  },
);

test(
  "valid requests with extreme values reach every handler, fail no job and reveal no other user's secret",
  TEST_OPTIONS,
  async ({ server }) => {
    const unreachedRoutes = [];
    for (const route of listFuzzedRoutes(server)) {
      const scenario = await createFuzzScenario(server);
      const caller = getCaller(route, scenario);
      const initialSecrets = await listSecretsOfOthers(server, caller);
      const responses = [];

      await checkRoute(
        server,
        route,
        scenario,
        createValidRequestArbitrary(route, scenario.samples),
        (response) => {
          expectSuccessOrRefusal(response);
          responses.push(response);
        },
      );

      const routeName = `${route.method} ${route.url}`;
      const secrets = [
        ...initialSecrets,
        ...(await listSecretsOfOthers(server, caller)),
        scenario.member.pushToken,
      ];
      expect(
        listLeakedTexts(
          responses.map(({ rawBody }) => rawBody).join(),
          secrets,
        ),
        routeName,
      ).toEqual([]);
      if (
        responses.every(
          ({ statusCode, body }) =>
            statusCode === 404 || body.code === "invalid_request",
        )
      )
        unreachedRoutes.push(routeName);
    }
    await server.drainJobs();

    expect(
      unreachedRoutes,
      "routes that need an entry in createRecordIds",
    ).toEqual([]);
    expect(
      server.logLines.filter((line) => line.includes("job failed")),
    ).toEqual([]);
    await expectTicketingInvariants(server.database.$client);
  },
);

test(
  "a member who knows another's ids and idempotency key can neither read nor change their records",
  TEST_OPTIONS,
  async ({ server }) => {
    const scenario = await createFuzzScenario(server);
    const { member, pass, tier, samples } = scenario;
    const { booking, order, ticket } = samples.recordIds;
    const privateTexts = [
      member.id,
      member.email,
      member.displayName,
      pass.id,
      pass.guestName,
      ...booking,
      ...order,
      ...ticket,
      ...(await listSecretsOfOthers(server)),
    ];
    const expectedRows = await listRowsOfUser(server, member.id);

    for (const route of listFuzzedRoutes(server)) {
      if (route.config.role !== "member") continue;
      const otherMember = await createTestMember(server, { tierId: tier.id });
      await checkRoute(
        server,
        route,
        { ...scenario, member: otherMember },
        createValidRequestArbitrary(route, samples),
        ({ rawBody }) =>
          expect(listLeakedTexts(rawBody.toString(), privateTexts)).toEqual([]),
      );
      expect(
        await listRowsOfUser(server, member.id),
        `${route.method} ${route.url}`,
      ).toEqual(expectedRows);
    }
  },
);

test(
  "no route fails on the extreme values that other routes have stored",
  TEST_OPTIONS,
  async ({ server }) => {
    const scenario = await createFuzzScenario(server);
    const requestArbitraries = listFuzzedRoutes(server)
      .filter(({ method }) => method !== "DELETE")
      .map((route) =>
        fc.tuple(
          fc.constant(getCaller(route, scenario)),
          createValidRequestArbitrary(route, scenario.samples),
        ),
      );
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(...requestArbitraries),
        async ([caller, { route, payload, headers }]) =>
          expectSuccessOrRefusal(
            await server.sendRequest(caller, route, payload, { headers }),
          ),
      ),
      { ...PROPERTY_OPTIONS, numRuns: RUN_COUNT * 20 },
    );
  },
);
