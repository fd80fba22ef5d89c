import { expect } from "vitest";
import { createWrongCode, parseSignInCode } from "../support/signInCode.ts";
import { createTestMember } from "../support/factories.ts";
import { describeContract } from "./contractTest.ts";

const EMAIL = "new@example.org";

async function requestCode(server, email = EMAIL) {
  const { statusCode } = await server.sendRequest(null, "POST /auth/code", {
    email,
  });
  expect(statusCode).toBe(204);
  return parseSignInCode(server.mailer.messages.at(-1));
}

function verifyCode(server, code: string, email = EMAIL) {
  return server.sendRequest(null, "POST /auth/verify", { email, code });
}

describeContract((test) => {
  test("the health route needs no session", async ({ server }) => {
    expect(await server.sendRequest(null, "GET /health")).toMatchObject({
      statusCode: 200,
    });
  });

  test("a mailed code signs a new address in as pending, once", async ({
    server,
  }) => {
    const code = await requestCode(server, " New@Example.org");

    const { body } = await verifyCode(server, code);

    expect(body.user).toMatchObject({
      email: EMAIL,
      displayName: "",
      role: "member",
      status: "pending",
      tierId: null,
    });
    expect(await server.sendRequest(body, "GET /me")).toMatchObject({
      statusCode: 200,
    });
    expect(await verifyCode(server, code)).toMatchObject({
      statusCode: 400,
      body: {
        code: "wrong_code",
        message: "That code is wrong or has expired.",
        field: "code",
      },
    });
  });

  test("an invalid address is refused with its field", async ({ server }) => {
    expect(
      await server.sendRequest(null, "POST /auth/code", { email: "new" }),
    ).toMatchObject({
      statusCode: 400,
      body: {
        code: "invalid_request",
        message: "Enter a valid e-mail address.",
        field: "email",
      },
    });
  });

  test("five wrong codes block the correct one", async ({ server }) => {
    const code = await requestCode(server);
    for (let index = 0; index < 5; index += 1)
      await verifyCode(server, createWrongCode(code));

    expect(await verifyCode(server, code)).toMatchObject({
      statusCode: 429,
      body: {
        code: "too_many_attempts",
        message: "Too many wrong codes. Try again in 10 min.",
      },
    });
  });

  test("signing out ends the session", async ({ server }) => {
    const member = await createTestMember(server);

    expect(
      await server.sendRequest(member, "DELETE /auth/session"),
    ).toMatchObject({ statusCode: 204 });

    expect(await server.sendRequest(member, "GET /me")).toMatchObject({
      statusCode: 401,
      body: { code: "unauthenticated" },
    });
  });

  test("signing out other devices ends their sessions and replaces the card secret", async ({
    server,
  }) => {
    const lostDevice = await createTestMember(server, { email: EMAIL });
    const { body: currentDevice } = await verifyCode(
      server,
      await requestCode(server),
    );

    await server.sendRequest(currentDevice, "DELETE /auth/other-sessions");

    const { body } = await server.sendRequest(currentDevice, "GET /me");
    expect(body.user.qrSecret).not.toBe(lostDevice.qrSecret);
    expect(await server.sendRequest(lostDevice, "GET /me")).toMatchObject({
      statusCode: 401,
    });
  });
});
