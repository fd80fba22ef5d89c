import { DAY_MS, HOUR_MS, MINUTE_MS } from "@hotcue/core/time/units";
import { randomInt } from "node:crypto";
import { describe, expect, vi } from "vitest";
import {
  countOccurrences,
  runConcurrently,
} from "../../../../test/support/concurrency.ts";
import { createTestMember } from "../../../../test/support/factories.ts";
import { test } from "../../../../test/support/serverTest.ts";
import { sessions, signInCodes } from "../../db/schema/auth.ts";
import { users } from "../../db/schema/users.ts";

vi.mock("node:crypto", async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, randomInt: vi.fn(original.randomInt) };
});

const EMAIL = "user@example.com";

function requestCode(
  server,
  { email = EMAIL, remoteAddress = "192.0.2.1" } = {},
) {
  return server.sendRequest(
    null,
    "POST /auth/code",
    { email },
    { remoteAddress },
  );
}

async function receiveCode(server, options?) {
  expect((await requestCode(server, options)).statusCode).toBe(204);
  return /\d{6}/.exec(server.mailer.messages.at(-1).subject)[0];
}

function verifyCode(
  server,
  code,
  { email = EMAIL, remoteAddress = "192.0.2.1" } = {},
) {
  return server.sendRequest(
    null,
    "POST /auth/verify",
    { email, code },
    { remoteAddress },
  );
}

function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

describe("sign-in codes", () => {
  test("a new address gets a pending account, and no secret is stored or logged in clear", async ({
    server,
  }) => {
    const code = await receiveCode(server);
    const [storedCode] = await server.database.select().from(signInCodes);
    const { body } = await verifyCode(server, code);

    expect(body.user).toMatchObject({
      email: EMAIL,
      status: "pending",
      role: "member",
      tierId: null,
    });
    expect(body.user.qrSecret).toMatch(/^[0-9a-f]{64}$/);
    expect((await server.sendRequest(body, "GET /me")).body.user.id).toBe(
      body.user.id,
    );
    expect(storedCode.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(
      JSON.stringify(await server.database.select().from(sessions)),
    ).not.toContain(body.token);
    expect(server.logLines.join()).not.toMatch(
      new RegExp(`${body.token}|${EMAIL}|"${code}"`),
    );
  });

  test("letter case and spaces give one account and one try count", async ({
    server,
  }) => {
    await verifyCode(
      server,
      await receiveCode(server, { email: "User@Example.com " }),
    );
    await verifyCode(server, await receiveCode(server), {
      email: " USER@example.com",
    });
    expect(await server.database.$count(users)).toBe(1);
    expect(await server.database.$count(sessions)).toBe(2);

    await runConcurrently(5, () =>
      verifyCode(server, "111111", { email: "User@Example.com " }),
    );
    expect((await verifyCode(server, "111111")).statusCode).toBe(429);
  });

  test("the first of two codes is accepted, and both are then spent", async ({
    server,
  }) => {
    const codes = [await receiveCode(server), await receiveCode(server)];
    expect((await verifyCode(server, codes[0])).statusCode).toBe(200);
    for (const code of codes)
      expect((await verifyCode(server, code)).body.code).toBe("wrong_code");
  });

  test("only the newest three codes are valid", async ({ server }) => {
    for (const value of [1, 2, 3, 4]) {
      randomInt.mockReturnValueOnce(value);
      await receiveCode(server);
    }
    expect((await verifyCode(server, "000001")).statusCode).toBe(400);
    expect((await verifyCode(server, "000002")).statusCode).toBe(200);
  });

  test("leading zeros are part of the code", async ({ server }) => {
    randomInt.mockReturnValueOnce(4217);
    expect(await receiveCode(server)).toBe("004217");
    expect((await verifyCode(server, "4217")).statusCode).toBe(400);
    expect((await verifyCode(server, "004217")).statusCode).toBe(200);
  });

  test("a code expires after 10 minutes and works for no other address", async ({
    server,
  }) => {
    const code = await receiveCode(server);
    expect(
      (await verifyCode(server, code, { email: "other@example.com" }))
        .statusCode,
    ).toBe(400);
    server.clock.advanceTime(10 * MINUTE_MS);
    expect((await verifyCode(server, code)).statusCode).toBe(400);
  });

  test("concurrent requests use a code once", async ({ server }) => {
    const code = await receiveCode(server);
    const responses = await runConcurrently(5, () => verifyCode(server, code));
    expect(
      countOccurrences(responses.map(({ statusCode }) => statusCode)),
    ).toEqual({ 200: 1, 400: 4 });
  });

  test("known and unknown addresses get the same replies", async ({
    server,
  }) => {
    const { email } = await createTestMember(server);
    expect((await verifyCode(server, "111111", { email })).body).toEqual(
      (await verifyCode(server, "111111")).body,
    );
    expect((await requestCode(server, { email })).statusCode).toBe(
      (await requestCode(server)).statusCode,
    );
  });

  test("an SMTP failure is reported, counts toward no limit and logs no address", async ({
    server,
  }) => {
    const sendMail = vi
      .spyOn(server.mailer, "sendMail")
      .mockRejectedValue(new Error(`550 <${EMAIL}> rejected`));
    for (let index = 0; index < 6; index += 1)
      expect((await requestCode(server)).body.code).toBe("mail_unavailable");
    sendMail.mockRestore();
    expect((await requestCode(server)).statusCode).toBe(204);
    expect(server.logLines.join()).not.toContain(EMAIL);
  });
});

describe("sign-in limits", () => {
  test("20 concurrent wrong codes get 5 tries, and another IP address is not locked out", async ({
    server,
  }) => {
    const code = await receiveCode(server);
    const responses = await runConcurrently(20, () =>
      verifyCode(server, getWrongCode(code)),
    );
    expect(
      countOccurrences(responses.map(({ statusCode }) => statusCode)),
    ).toEqual({ 400: 5, 429: 15 });

    expect(await verifyCode(server, code)).toMatchObject({
      statusCode: 429,
      headers: { "retry-after": "600" },
      body: { message: "Too many wrong codes. Try again in 10 min." },
    });
    expect(
      (await verifyCode(server, code, { remoteAddress: "192.0.2.2" }))
        .statusCode,
    ).toBe(200);
  });

  test("the sixth code in an hour is refused until a sign-in resets the count", async ({
    server,
  }) => {
    await runConcurrently(4, () => requestCode(server));
    const code = await receiveCode(server);
    expect((await requestCode(server)).body.message).toBe(
      "Too many codes requested. Try again in 1 h.",
    );
    await verifyCode(server, code);
    expect((await requestCode(server)).statusCode).toBe(204);
  });

  test("an address gets 20 codes a day from one IP address and 60 from all", async ({
    server,
  }) => {
    for (let hourIndex = 0; hourIndex < 5; hourIndex += 1) {
      await runConcurrently(5, () => requestCode(server));
      server.clock.advanceTime(HOUR_MS);
    }
    expect(server.mailer.messages).toHaveLength(20);
    await runConcurrently(50, (index) =>
      requestCode(server, { remoteAddress: `192.0.2.${index + 2}` }),
    );
    expect(server.mailer.messages).toHaveLength(60);
    server.clock.advanceTime(DAY_MS);
    expect((await requestCode(server)).statusCode).toBe(204);
  });

  test("200 people on one IP address all get a code", async ({ server }) => {
    await runConcurrently(200, (index) =>
      requestCode(server, { email: `guest${index}@example.com` }),
    );
    expect(server.mailer.messages).toHaveLength(200);
  });

  test("X-Forwarded-For is ignored without TRUST_PROXY", async ({ server }) => {
    await runConcurrently(8, (index) =>
      server.sendRequest(
        null,
        "POST /auth/code",
        { email: EMAIL },
        { headers: { "x-forwarded-for": `192.0.2.${index}` } },
      ),
    );
    expect(server.mailer.messages).toHaveLength(5);
  });
});
