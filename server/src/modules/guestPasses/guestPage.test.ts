import { expect } from "vitest";
import {
  createTestGuestPass,
  createTestMember,
} from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { toInstant } from "../../../../test/support/venueTime.ts";
import { guestPasses } from "../../db/schema/guestPasses.ts";

async function openGuestPage(server, passOverrides = {}, hostOverrides = {}) {
  const host = await createTestMember(server, hostOverrides);
  const pass = await createTestGuestPass(server, {
    hostId: host.id,
    ...passOverrides,
  });
  return {
    host,
    pass,
    ...(await server.sendRequest(null, `GET /pass/${pass.code}`)),
  };
}

test("an active pass shows the guest, date, QR code, state, venue, address and host", async ({
  server,
}) => {
  const { statusCode, body } = await openGuestPage(server);

  expect(statusCode).toBe(200);
  for (const expectedText of [
    "Noor Haddad",
    "Wednesday 10 March, until midnight",
    "Guest pass QR code",
    ">Active<",
    "Test Studio",
    "1 Example Street",
    "Maya Okafor",
  ])
    expect(body).toContain(expectedText);
});

test("the page is under 30 kB, loads nothing, and is neither indexed nor cached", async ({
  server,
}) => {
  const { body, rawBody, headers } = await openGuestPage(server, {
    guestName: "&".repeat(60),
  });

  expect(rawBody.length).toBeLessThan(30_000);
  expect(body).not.toMatch(/<script|(src|href)="(?!data:)/);
  expect(headers).toMatchObject({
    "x-robots-tag": "noindex",
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
    "content-security-policy": expect.stringContaining("default-src 'none'"),
  });
});

test.for([
  [
    { state: "checked_in", checkedInAt: toInstant("2027-03-10 11:41") },
    /Checked in.*arrived at 11:41.*has been used/s,
  ],
  [{ state: "revoked" }, /Revoked.*no longer gets you in/s],
  [{ visitDate: "2027-03-09" }, /Expired.*Tuesday 9 March.*its day has ended/s],
])(
  "a pass with %j explains its state and has no QR code",
  async ([overrides, expectedPattern], { server }) => {
    const { body } = await openGuestPage(server, overrides);

    expect(body).toMatch(expectedPattern);
    expect(body).not.toContain("<img");
  },
);

test("the page omits the note and the address of a host who has no name", async ({
  server,
}) => {
  const { body, host } = await openGuestPage(
    server,
    { note: "Owes me money" },
    { displayName: "" },
  );

  expect(body).not.toContain("Owes me money");
  expect(body).not.toContain(host.email);
  expect(body).not.toContain("Invited by");
});

test("names are escaped", async ({ server }) => {
  const { body } = await openGuestPage(
    server,
    { guestName: "<b>Guest</b>" },
    { displayName: "<i>Host</i>" },
  );

  expect(body).toContain("&lt;b&gt;Guest&lt;/b&gt;");
  expect(body).toContain("&lt;i&gt;Host&lt;/i&gt;");
});

test("opening the page changes nothing and does not log the code", async ({
  server,
}) => {
  const { pass } = await openGuestPage(server);

  expect(await server.database.select().from(guestPasses)).toEqual([pass]);
  expect(server.logLines.join()).toContain("/pass/:code");
  expect(server.logLines.join()).not.toContain(pass.code);
});

test.for(["A".repeat(22), "A".repeat(13), "", "%00"])(
  "the code %j gives a page that says the link is incomplete",
  async (code, { server }) => {
    const { statusCode, headers, body } = await server.sendRequest(
      null,
      `GET /pass/${code}`,
    );

    expect(statusCode).toBe(404);
    expect(headers["content-type"]).toContain("text/html");
    expect(body).toContain("The link may have been cut short");
  },
);
