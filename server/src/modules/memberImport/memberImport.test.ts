import { eq, sql } from "drizzle-orm";
import { expect } from "vitest";
import { runConcurrently } from "../../../../test/support/concurrency.ts";
import {
  createTestAdmin,
  createTestMember,
  createTestTier,
  createTestUser,
} from "../../../../test/support/factories.ts";
import { runBehindLock } from "../../../../test/support/lockBarrier.ts";
import { test } from "../../../../test/support/serverTest.ts";
import type { TestServer } from "../../../../test/support/testServer.ts";
import { createUploadForm } from "../../../../test/support/upload.ts";
import { auditLogs } from "../../db/schema/auditLogs.ts";
import { users } from "../../db/schema/users.ts";
import { findOrCreateUser, updateUserRow } from "../users/repository.ts";

const HEADER = "email,name,tier,expiry\n";

async function createImporter(server: TestServer) {
  const admin = await createTestAdmin(server);
  return {
    admin,
    tier: await createTestTier(server),
    importFile: (data: string, query = "") =>
      server.sendRequest(
        admin,
        `POST /admin/users/import${query}`,
        createUploadForm(data, "members.csv"),
      ),
    findUser: async (email: string) =>
      (
        await server.database.select().from(users).where(eq(users.email, email))
      )[0],
  };
}

test("a file with a byte-order mark, CRLF and semicolons keeps its names and reports one duplicate", async ({
  server,
}) => {
  const { importFile, findUser } = await createImporter(server);
  const file =
    "\ufeffE-Mail;Name;Tier;Expiry\r\nzoe@example.org;Zoë;resident;30.06.2027\r\n";

  const preview = await importFile(
    `${file}ZOE@Example.org;Zoë;Resident;\r\n`,
    "?dryRun=true",
  );

  expect(preview.body).toMatchObject({
    errorCount: 1,
    errors: [
      {
        rowNumber: 3,
        message: expect.stringContaining("duplicate of the address in row 2"),
      },
    ],
    changes: [{ displayName: "Zoë" }],
  });
  await importFile(file);
  expect(await findUser("zoe@example.org")).toMatchObject({
    displayName: "Zoë",
    status: "active",
    expiresAt: "2027-06-30",
  });
});

test("a preview saves nothing and flags rows that may be unintended", async ({
  server,
}) => {
  const { importFile } = await createImporter(server);

  const { body } = await importFile(
    `first@example.org,Sorted,Resident,\n${HEADER}a@example.org,A,Resident,\nb@example.org,B,,2028-01-01\nc@example.org,C,Resident,30/06/26`,
    "?dryRun=true",
  );

  expect(body).toMatchObject({
    createdCount: 3,
    warnings: [
      {
        message: expect.stringContaining("Above the column names"),
        rowNumbers: [1],
      },
      { message: expect.stringContaining("no expiry date"), rowNumbers: [3] },
      { message: expect.stringContaining("no tier"), rowNumbers: [4] },
      { message: expect.stringContaining("has passed"), rowNumbers: [5] },
      { message: expect.stringContaining("two digits"), rowNumbers: [5] },
    ],
  });
  expect(await server.database.$count(users)).toBe(1);
});

test("one error refuses the whole file", async ({ server }) => {
  const { importFile } = await createImporter(server);
  await createTestTier(server, { name: "Student" });
  await createTestTier(server, { name: "STUDENT" });

  const { statusCode, body } = await importFile(
    `${HEADER}a@example.org,A,Resident,\nb@example.org,B,Gold,\nc@example.org,C,student,`,
  );

  expect(statusCode).toBe(400);
  expect(body.message).toMatch(
    /Row 3: There is no tier called “Gold”.*Resident.*\nRow 4: Two tiers are called “student”/,
  );
  expect(await server.database.$count(users)).toBe(1);
});

test("an import keeps roles, suspensions and the values of blank cells", async ({
  server,
}) => {
  const { importFile, findUser, tier } = await createImporter(server);
  const staff = await createTestUser(server, {
    role: "staff",
    status: "suspended",
    expiresAt: "2027-12-01",
  });
  const lapsedUser = await createTestUser(server, { expiresAt: "2027-01-01" });

  const { body } = await importFile(
    `email,name,tier,expiry,role,status\n${staff.email},,Resident,,admin,active\n${lapsedUser.email},,Resident,,,`,
  );

  expect(body).toMatchObject({
    updatedCount: 2,
    ignoredColumns: ["role", "status"],
  });
  expect(await findUser(staff.email)).toMatchObject({
    displayName: staff.displayName,
    tierId: tier.id,
    expiresAt: "2027-12-01",
    role: "staff",
    status: "suspended",
    qrSecret: staff.qrSecret,
  });
  expect((await findUser(lapsedUser.email)).expiresAt).toBe("2027-01-01");
  expect(
    await server.database
      .select()
      .from(auditLogs)
      .where(eq(auditLogs.userId, staff.id)),
  ).toMatchObject([
    { description: "Changed member by import: tier “Resident”" },
  ]);
});

test("20,000 members get distinct secrets and no mail", async ({ server }) => {
  const { importFile } = await createImporter(server);
  const lines = Array.from(
    { length: 20_000 },
    (_, index) => `m${index}@example.org,Member ${index},Resident,30 Jun 2027`,
  );

  const { body } = await importFile(HEADER + lines.join("\n"));
  await server.drainJobs();

  expect(body.createdCount).toBe(20_000);
  const { rows } = await server.database.execute(
    sql`select count(distinct qr_secret)::int from users where status = 'active'`,
  );
  expect(rows).toEqual([{ count: 20_000 }]);
  expect(server.mailer.messages).toEqual([]);
});

test("repeating an import, also at the same time, changes nothing", async ({
  server,
}) => {
  const { importFile } = await createImporter(server);

  const responses = await runConcurrently(3, () =>
    importFile(`${HEADER}a@example.org,A,Resident,\nb@example.org,B,,`),
  );

  expect(responses.map(({ body }) => body.unchangedCount).sort()).toEqual([
    0, 2, 2,
  ]);
  expect(await server.database.$count(auditLogs)).toBe(1);
});

test("an edit that commits during an import is kept", async ({ server }) => {
  const { importFile, findUser, tier } = await createImporter(server);
  const user = await createTestUser(server);

  await runBehindLock(server, {
    blockedCount: 1,
    acquireLocks: (transaction) =>
      updateUserRow(transaction, user.id, {
        status: "suspended",
        displayName: "Edited",
      }),
    startRequests: () => importFile(`${HEADER}${user.email},,Resident,`),
  });

  expect(await findUser(user.email)).toMatchObject({
    status: "suspended",
    displayName: "Edited",
    tierId: tier.id,
  });
});

test("an account that is created during an import gets its row's values", async ({
  server,
}) => {
  const { importFile, findUser } = await createImporter(server);

  await runBehindLock(server, {
    blockedCount: 1,
    acquireLocks: (transaction) =>
      findOrCreateUser(
        transaction,
        "new@example.org",
        server.clock.getCurrentTime(),
      ),
    startRequests: () => importFile(`${HEADER}new@example.org,Noor,Resident,`),
  });

  expect(await findUser("new@example.org")).toMatchObject({
    status: "active",
    displayName: "Noor",
  });
});

test("an export has inert text and imports as no changes", async ({
  server,
}) => {
  const { admin, importFile } = await createImporter(server);
  const archivedTier = await createTestTier(server, {
    name: "+One",
    archivedAt: "2027-01-01T00:00:00Z",
  });
  for (const displayName of [
    "=SUM(A1)",
    "'=quoted",
    "@dj",
    'Li, "Wei"; Jr',
    "Two  spaces",
    "Zoe\u0308",
    "",
  ])
    await createTestMember(server, { displayName, expiresAt: "2027-02-01" });
  await createTestMember(server, {
    email: "-dj@example.org",
    tierId: archivedTier.id,
    status: "expired",
  });

  const { body: csv } = await server.sendRequest(
    admin,
    "GET /admin/users/export",
  );

  expect(csv).toContain(
    `"'=SUM(A1)",Resident,2027-02-01,Expired,Member,2027-03-10`,
  );
  expect((await importFile(csv)).body).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 9,
  });
});

test("a file over 5 MB is refused", async ({ server }) => {
  const { importFile } = await createImporter(server);

  expect(await importFile("x".repeat(5 * 1024 * 1024 + 1))).toMatchObject({
    statusCode: 413,
    body: { message: expect.stringContaining("5 MB") },
  });
});
