import { eq } from "drizzle-orm";
import Papa from "papaparse";
import { describe, expect } from "vitest";
import {
  createTestAdmin,
  createTestDoor,
  createTestGuestPass,
  createTestMember,
  createTestStaff,
} from "../../../../test/support/factories.ts";
import {
  createTestAuditLog,
  createTestScanLog,
  createTestUnlockLog,
} from "../../../../test/support/logFactories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import type { TestServer } from "../../../../test/support/testServer.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { users } from "../../db/schema/users.ts";

async function createScenario(server: TestServer) {
  const admin = await createTestAdmin(server);
  const staff = await createTestStaff(server);
  const member = await createTestMember(server, { displayName: "Zoë Lind" });
  const door = await createTestDoor(server);
  const getPage = async (path: string) =>
    (await server.sendRequest(admin, `GET /admin/${path}`)).body;
  return {
    admin,
    staff,
    member,
    door,
    references: {
      adminId: admin.id,
      staffId: staff.id,
      userId: member.id,
      doorId: door.id,
    },
    getPage,
    listIds: async (path: string) =>
      (await getPage(path)).items.map(({ id }) => id),
    exportRows: async (path: string) =>
      Papa.parse<Record<string, string>>(await getPage(path), {
        header: true,
        skipEmptyLines: true,
      }).data,
  };
}

describe.each([
  ["scan-logs", createTestScanLog],
  ["unlock-logs", createTestUnlockLog],
  ["audit-logs", createTestAuditLog],
])("/admin/%s", (path, createLog) => {
  test("pages newest first, without losing entries that share a time", async ({
    server,
  }) => {
    const { references, getPage } = await createScenario(server);
    for (const time of ["09:00", "11:00", "10:00", "10:00"])
      await createLog(server, `2027-03-10 ${time}`, references);

    const firstPage = await getPage(`${path}?limit=2`);
    const secondPage = await getPage(
      `${path}?limit=2&cursor=${firstPage.nextCursor}`,
    );

    const items = [...firstPage.items, ...secondPage.items];
    expect(items.map(({ at }) => at)).toEqual(
      ["11:00", "10:00", "10:00", "09:00"].map((time) =>
        toInstant(`2027-03-10 ${time}`),
      ),
    );
    expect(new Set(items.map(({ id }) => id)).size).toBe(4);
    expect(secondPage.nextCursor).toBeUndefined();
  });

  test("filters the list and the export by member and by a 23-hour venue day", async ({
    server,
  }) => {
    const { references, staff, member, listIds, exportRows } =
      await createScenario(server);
    await createLog(server, "2027-03-13 23:59", references);
    const firstLog = await createLog(server, "2027-03-14 00:00", references);
    const lastLog = await createLog(server, "2027-03-14 23:59", references);
    await createLog(server, "2027-03-15 00:00", references);
    await createLog(server, "2027-03-14 12:00", {
      ...references,
      userId: staff.id,
    });
    const query = `userId=${member.id}&from=2027-03-14&to=2027-03-14`;

    expect(await listIds(`${path}?${query}`)).toEqual([
      lastLog.id,
      firstLog.id,
    ]);
    expect(await exportRows(`${path}/export?${query}`)).toMatchObject([
      { Time: "2027-03-14 23:59" },
      { Time: "2027-03-14 00:00" },
    ]);
  });

  test("keeps a deleted account's entries without its name", async ({
    server,
  }) => {
    const { references, member, getPage } = await createScenario(server);
    await createLog(server, "2027-03-10 10:00", references);
    expect(JSON.stringify(await getPage(path))).toContain("Zoë Lind");

    await server.sendRequest(member, "DELETE /me");

    const responseText = JSON.stringify(await getPage(path));
    expect(responseText).toContain("Deleted account");
    expect(responseText).not.toContain("Zoë");
  });

  test("exports a name that is a formula as text", async ({ server }) => {
    const { references, member, exportRows } = await createScenario(server);
    await server.database
      .update(users)
      .set({ displayName: '=SUM(1,"2")' })
      .where(eq(users.id, member.id));
    await createLog(server, "2027-03-10 10:00", references);

    const [row] = await exportRows(`${path}/export`);

    expect(Object.values(row)).toContain(`'=SUM(1,"2")`);
  });

  test("refuses staff and invalid filters", async ({ server }) => {
    const { admin, staff } = await createScenario(server);
    for (const route of [`GET /admin/${path}`, `GET /admin/${path}/export`]) {
      expect((await server.sendRequest(staff, route)).statusCode).toBe(403);
      for (const query of [
        "from=2027-02-30",
        "userId=7",
        "from=2027-03-11&to=2027-03-10",
      ])
        expect(
          (await server.sendRequest(admin, `${route}?${query}`)).statusCode,
        ).toBe(400);
    }
  });
});

test("scan logs filter by result, kind and method, and name the guest and the host", async ({
  server,
}) => {
  const { references, member, listIds, exportRows } =
    await createScenario(server);
  const pass = await createTestGuestPass(server, { hostId: member.id });
  const manualLog = await createTestScanLog(server, "2027-03-10 09:00", {
    ...references,
    method: "manual",
  });
  const guestLog = await createTestScanLog(server, "2027-03-10 10:00", {
    ...references,
    kind: "guest",
    subjectId: pass.id,
    result: "already_used",
    reason: "Guest already checked in at 09:30",
  });
  const invalidLog = await createTestScanLog(server, "2027-03-10 11:00", {
    staffId: references.staffId,
    kind: null,
    result: "invalid",
  });

  expect(await listIds("scan-logs?method=manual")).toEqual([manualLog.id]);
  expect(await listIds("scan-logs?result=invalid")).toEqual([invalidLog.id]);
  expect(await listIds("scan-logs?result=refused")).toEqual([
    invalidLog.id,
    guestLog.id,
  ]);
  expect(await exportRows("scan-logs/export?kind=guest")).toEqual([
    {
      Time: "2027-03-10 10:00",
      Name: "Noor Haddad",
      Type: "Guest pass",
      Event: "",
      "Invited by": "Zoë Lind",
      Result: "Already used",
      Reason: "Guest already checked in at 09:30",
      Method: "Scanned",
      Staff: "Sam Ortiz",
    },
  ]);
});

test("unlock logs record a denial and filter by door and result", async ({
  server,
}) => {
  const { references, member, door, getPage, listIds } =
    await createScenario(server);
  const archivedDoor = await createTestDoor(server, {
    name: "Lab",
    archivedAt: toInstant("2027-03-10 11:00"),
  });
  await createTestUnlockLog(server, "2027-03-10 09:00", {
    ...references,
    doorId: archivedDoor.id,
  });
  const { body: denial } = await server.sendRequest(
    member,
    `POST /doors/${door.id}/unlock`,
  );

  expect((await getPage("unlock-logs?result=denied")).items).toEqual([
    {
      id: expect.any(String),
      userId: member.id,
      userName: "Zoë Lind",
      doorId: door.id,
      doorName: "Front door",
      result: "denied",
      reason: denial.reason,
      at: toInstant("2027-03-10 12:00"),
    },
  ]);
  expect(
    (await getPage(`unlock-logs?doorId=${archivedDoor.id}`)).items,
  ).toMatchObject([{ doorName: "Lab" }]);
  expect(await listIds(`unlock-logs?doorId=${door.id}&result=ok`)).toEqual([]);
});

test("audit logs name the admin, or the command line", async ({ server }) => {
  const { admin, member, door, getPage } = await createScenario(server);
  await createTestAuditLog(server, "2027-03-09 10:00", { userId: member.id });
  await server.sendRequest(admin, `DELETE /admin/doors/${door.id}`);

  expect((await getPage("audit-logs")).items).toMatchObject([
    {
      adminName: "Ada Lindgren",
      userName: null,
      description: "Removed door “Front door”",
    },
    { adminId: null, adminName: "Server command", userName: "Zoë Lind" },
  ]);
});

test("an export holds every entry of several batches once", async ({
  server,
}) => {
  const { exportRows } = await createScenario(server);
  const descriptions = Array.from(
    { length: 4001 },
    (_, index) => `Change ${index}`,
  );
  const at = toInstant("2027-03-10 10:00");
  await server.database
    .insert(auditLogs)
    .values(descriptions.map((description) => ({ description, at })));

  const rows = await exportRows("audit-logs/export");

  expect(rows.map((row) => row.Change).sort()).toEqual(descriptions.sort());
});
