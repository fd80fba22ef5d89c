import { USER_STATUSES } from "@hotcue/core/model";
import { expect } from "vitest";
import { createDoorScenario } from "../../../../test/support/doorScenario.ts";
import {
  createTestAdmin,
  createTestGuestPass,
  createTestMember,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import type { TestServer } from "../../../../test/support/testServer.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";

async function createReader(server: TestServer) {
  const admin = await createTestAdmin(server);
  return async (pathSuffix: string) =>
    (await server.sendRequest(admin, `GET /admin/users${pathSuffix}`)).body;
}

test("search ignores case and accents, and the result has no secret", async ({
  server,
}) => {
  const readUsers = await createReader(server);
  const member = await createTestMember(server, {
    displayName: "Zoë Müller",
    email: "decks@example.org",
  });

  for (const search of ["MULLER zoe", "zoé", "Decks@"]) {
    const { items } = await readUsers(`?search=${encodeURIComponent(search)}`);
    expect(items).toMatchObject([{ id: member.id, tierName: "Resident" }]);
    expect(JSON.stringify(items)).not.toContain(member.qrSecret);
  }
  expect((await readUsers("?search=%25")).items).toEqual([]);
  expect(await readUsers("/counts?search=zoe")).toMatchObject({
    all: 1,
    active: 1,
    pending: 0,
  });
});

test("search pages are complete where matches are frequent and where they are rare", async ({
  server,
}) => {
  const readUsers = await createReader(server);
  const names = Array.from(
    { length: 60 },
    (_, index) =>
      `${100 + index} ${index < 7 || index % 20 === 0 ? "Quinn" : "Lee"}`,
  );
  for (const displayName of names)
    await createTestUser(server, { displayName });

  const foundNames = [];
  let cursorQuery = "";
  do {
    const { items, nextCursor } = await readUsers(
      `?search=quinn&limit=2${cursorQuery}`,
    );
    foundNames.push(...items.map(({ displayName }) => displayName));
    cursorQuery = nextCursor && `&cursor=${nextCursor}`;
  } while (cursorQuery);

  expect(foundNames).toEqual(names.filter((name) => name.endsWith("Quinn")));
});

test("filters and counts use the effective status and skip deleted accounts", async ({
  server,
}) => {
  server.setTime("2027-03-10 23:30");
  const readUsers = await createReader(server);
  for (const expiresAt of [
    "2027-03-25",
    "2027-03-24",
    "2027-03-10",
    "2027-03-09",
    null,
  ])
    await createTestMember(server, { expiresAt });
  await createTestMember(server, { status: "expired" });
  await createTestMember(server, {
    status: "suspended",
    expiresAt: "2027-03-12",
  });
  await createTestUser(server, {
    email: null,
    deletedAt: toInstant("2027-03-01 12:00"),
  });

  const counts = await readUsers("/counts");

  expect(counts).toEqual({
    all: 8,
    pending: 1,
    active: 4,
    suspended: 1,
    expired: 2,
    expiring: 2,
  });
  for (const status of USER_STATUSES)
    expect((await readUsers(`?filter=${status}`)).items).toMatchObject(
      Array(counts[status]).fill({ status }),
    );
  const firstPage = await readUsers("?filter=expiring&limit=1");
  const lastPage = await readUsers(
    `?filter=expiring&limit=1&cursor=${firstPage.nextCursor}`,
  );
  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { expiresAt: "2027-03-10" },
    { expiresAt: "2027-03-24" },
  ]);
  expect(lastPage.nextCursor).toBeUndefined();
});

test("a member's doors list every failing condition", async ({ server }) => {
  const readUsers = await createReader(server);
  const { member } = await createDoorScenario(server);
  const lapsedMember = await createTestMember(server, {
    tierId: member.tierId,
    expiresAt: "2027-03-09",
  });

  const { items } = await readUsers(`/${lapsedMember.id}/doors`);

  expect(
    items.map(({ name, conditions }) => [
      name,
      conditions
        .filter(({ failureReason }) => failureReason)
        .map((condition) => condition.name),
    ]),
  ).toEqual([
    ["Front door", ["membership"]],
    ["Office", ["membership", "tier"]],
    ["Studio A", ["membership", "booking"]],
  ]);
});

test("a member's guest passes have their effective state and no code or note", async ({
  server,
}) => {
  const readUsers = await createReader(server);
  const host = await createTestMember(server);
  const pass = await createTestGuestPass(server, {
    hostId: host.id,
    visitDate: "2027-03-09",
    note: "Private",
  });
  await createTestGuestPass(server, {
    hostId: (await createTestMember(server)).id,
  });

  expect((await readUsers(`/${host.id}/guest-passes`)).items).toEqual([
    {
      id: pass.id,
      guestName: pass.guestName,
      visitDate: "2027-03-09",
      state: "expired",
      checkedInAt: null,
    },
  ]);
});
