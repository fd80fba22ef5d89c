import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createTestGuestPass, createTestMember } from "../support/factories.ts";
import { describeContract } from "./contractTest.ts";

function inviteGuest(server, host, overrides = {}, headers = {}) {
  return server.sendRequest(
    host,
    "POST /guest-passes",
    { guestName: "Noor Haddad", visitDate: "2027-04-02", ...overrides },
    { headers },
  );
}

async function listPasses(server, host, queryString = "") {
  return (await server.sendRequest(host, `GET /guest-passes${queryString}`))
    .body;
}

describeContract((test) => {
  test("an invite returns an active pass with its link and uses one of the month's passes", async ({
    server,
  }) => {
    const host = await createTestMember(server);

    const { body: pass } = await inviteGuest(server, host, {
      guestName: " Zoë ",
      note: " ",
    });

    expect(pass).toMatchObject({
      hostId: host.id,
      guestName: "Zoë",
      visitDate: "2027-04-02",
      note: null,
      state: "active",
      code: expect.stringMatching(/^[\w-]{22}$/),
    });
    expect(new URL(pass.url).pathname).toBe(`/pass/${pass.code}`);
    expect(await listPasses(server, host)).toEqual({
      items: [pass],
      allowance: { limit: 2, usedCount: 1, resetDate: "2027-04-01" },
    });
  });

  test("a revoked pass counts until the month of its creation ends in venue time", async ({
    server,
  }) => {
    const host = await createTestMember(server);
    server.setTime("2027-03-31 23:59");
    const { body: pass } = await inviteGuest(server, host);
    await inviteGuest(server, host);
    await server.sendRequest(host, `DELETE /guest-passes/${pass.id}`);

    expect(await inviteGuest(server, host)).toMatchObject({
      statusCode: 409,
      body: {
        code: "guest_pass_limit",
        message: expect.stringContaining("monthly limit of 2"),
      },
    });
    server.setTime("2027-04-01 00:00");
    expect(await inviteGuest(server, host)).toMatchObject({ statusCode: 200 });
    expect((await listPasses(server, host)).allowance).toEqual({
      limit: 2,
      usedCount: 1,
      resetDate: "2027-05-01",
    });
  });

  test("a repeated idempotency key returns the same host's first pass, also at the limit", async ({
    server,
  }) => {
    const host = await createTestMember(server);
    const otherHost = await createTestMember(server);
    const headers = { "idempotency-key": randomUUID() };
    await inviteGuest(server, host);
    const { body: pass } = await inviteGuest(server, host, {}, headers);

    expect((await inviteGuest(server, host, {}, headers)).body).toEqual(pass);
    expect(
      (await inviteGuest(server, otherHost, {}, headers)).body.hostId,
    ).toBe(otherHost.id);
  });

  test.for([
    { status: "pending" },
    { status: "suspended" },
    { expiresAt: "2027-03-09" },
  ] as const)(
    "a member with %j cannot invite",
    async (overrides, { server }) => {
      expect(
        await inviteGuest(server, await createTestMember(server, overrides)),
      ).toMatchObject({
        statusCode: 403,
        body: { code: "membership_inactive" },
      });
    },
  );

  test.for([
    ["guestName", "x".repeat(61), "at most 60 characters"],
    ["guestName", " ", "is required"],
    ["note", "a\u0000", "can't be saved"],
    ["visitDate", "2027-03-09", "in the past"],
    ["visitDate", "2027-04-11", "membership ends on 10 Apr 2027"],
    ["visitDate", "2027-02-30", "valid date"],
  ])(
    "%s %j is refused with its field",
    async ([field, value, expectedText], { server }) => {
      const host = await createTestMember(server, { expiresAt: "2027-04-10" });

      expect(await inviteGuest(server, host, { [field]: value })).toMatchObject(
        {
          statusCode: 400,
          body: { field, message: expect.stringContaining(expectedText) },
        },
      );
    },
  );

  test.for([1, 2, 3, 5])(
    "pages of %i list usable passes first, earliest first, then the others, latest first",
    async (limit, { server }) => {
      const host = await createTestMember(server);
      await createTestGuestPass(server, {
        hostId: (await createTestMember(server)).id,
      });
      for (const [visitDate, state] of [
        ["2027-03-09", "active"],
        ["2027-03-12", "active"],
        ["2027-03-20", "revoked"],
        ["2027-03-10", "active"],
        ["2027-03-10", "checked_in"],
      ] as const)
        await createTestGuestPass(server, {
          hostId: host.id,
          visitDate,
          state,
        });

      const pages = [await listPasses(server, host, `?limit=${limit}`)];
      while (pages.at(-1).nextCursor)
        pages.push(
          await listPasses(
            server,
            host,
            `?limit=${limit}&cursor=${pages.at(-1).nextCursor}`,
          ),
        );

      expect(pages).toHaveLength(Math.ceil(5 / limit));
      expect(
        pages
          .flatMap(({ items }) => items)
          .map(({ visitDate, state }) => `${visitDate} ${state}`),
      ).toEqual([
        "2027-03-10 active",
        "2027-03-12 active",
        "2027-03-20 revoked",
        "2027-03-10 checked_in",
        "2027-03-09 expired",
      ]);
    },
  );

  test.for([
    [{}, { statusCode: 200, body: { state: "revoked" } }, "revoked"],
    [
      { state: "revoked" },
      { statusCode: 200, body: { state: "revoked" } },
      "revoked",
    ],
    [
      { state: "checked_in" },
      { statusCode: 409, body: { code: "pass_checked_in" } },
      "checked_in",
    ],
    [
      { visitDate: "2027-03-09" },
      { statusCode: 409, body: { code: "pass_expired" } },
      "expired",
    ],
  ] as const)(
    "revoking a pass with %j gives %j",
    async ([overrides, expectedResponse, expectedState], { server }) => {
      const host = await createTestMember(server);
      const pass = await createTestGuestPass(server, {
        hostId: host.id,
        ...overrides,
      });

      expect(
        await server.sendRequest(host, `DELETE /guest-passes/${pass.id}`),
      ).toMatchObject(expectedResponse);
      expect((await listPasses(server, host)).items).toMatchObject([
        { state: expectedState },
      ]);
    },
  );

  test("another member's pass cannot be revoked", async ({ server }) => {
    const host = await createTestMember(server);
    const pass = await createTestGuestPass(server, { hostId: host.id });

    expect(
      await server.sendRequest(
        await createTestMember(server),
        `DELETE /guest-passes/${pass.id}`,
      ),
    ).toMatchObject({ statusCode: 404 });
    expect((await listPasses(server, host)).items).toMatchObject([
      { state: "active" },
    ]);
  });
});
