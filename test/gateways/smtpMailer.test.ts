import { startSmtpInbox } from "@hotcue/dev/server/smtpInbox";
import {
  createSmtpMailer,
  isTlsRequired,
} from "@hotcue/server/gateways/mail/smtpMailer";
import { inspect } from "node:util";
import { describe, expect, it } from "vitest";
import { SHORT_TIMEOUT_MS, stopAfterTest } from "./fixtures.ts";

type InboxOptions = NonNullable<Parameters<typeof startSmtpInbox>[0]>;

const MESSAGE = {
  to: { name: "Zoë", address: "zoe@example.com" },
  subject: "004217 is Zoë’s code",
  text: "Plain text",
  html: "<p>HTML</p>",
};

async function setUpMailer(
  serverOptions: InboxOptions["serverOptions"] = {},
  mailerOptions = {},
) {
  const receivedPasswords: unknown[] = [];
  const inbox = stopAfterTest(
    await startSmtpInbox({
      serverOptions: {
        onAuth({ username, password }, _session, callback) {
          receivedPasswords.push(password);
          callback(null, { user: username });
        },
        ...serverOptions,
      },
    }),
  );
  const mailer = createSmtpMailer({
    smtpUrl: inbox.url.replace("//", "//user:hunter2%40@"),
    from: "Hotcue <hello@example.com>",
    ...mailerOptions,
  });
  return { inbox, mailer, receivedPasswords };
}

describe("createSmtpMailer", () => {
  it("authenticates and delivers both parts of a message", async () => {
    const { inbox, mailer, receivedPasswords } = await setUpMailer();
    await mailer.sendMail(MESSAGE);
    expect(inbox.listMessages()).toEqual([
      { ...MESSAGE, to: "zoe@example.com" },
    ]);
    expect(receivedPasswords).toEqual(["hunter2@"]);
  });

  it("verifies the connection without sending a message", async () => {
    const { inbox, mailer, receivedPasswords } = await setUpMailer();
    await mailer.verifyConnection();
    expect(receivedPasswords).toHaveLength(1);
    expect(inbox.listMessages()).toEqual([]);
  });

  it.each([
    "other@example.com, Zoë",
    'Zoë" <other@example.com>',
    "Zoë\r\nBcc: other@example.com",
  ])("mails one recipient when the name and subject are %j", async (name) => {
    const { inbox, mailer } = await setUpMailer();
    await mailer.sendMail({
      ...MESSAGE,
      to: { ...MESSAGE.to, name },
      subject: name,
    });
    expect(inbox.listMessages()).toMatchObject([
      { to: "zoe@example.com", subject: name.replace("\r\n", " ") },
    ]);
  });

  it("sends no password or message when TLS is required and not offered", async () => {
    const { inbox, mailer, receivedPasswords } = await setUpMailer(
      {},
      { requireTls: true },
    );
    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow("STARTTLS");
    expect(receivedPasswords).toEqual([]);
    expect(inbox.listMessages()).toEqual([]);
  });

  it("sends no password to a server with an untrusted certificate", async () => {
    const { mailer, receivedPasswords } = await setUpMailer(
      { disabledCommands: [] },
      { requireTls: true },
    );
    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow("certificate");
    expect(receivedPasswords).toEqual([]);
  });

  it("delivers to a loopback server that offers a self-signed certificate", async () => {
    const { inbox, mailer } = await setUpMailer({
      disabledCommands: [],
      allowInsecureAuth: true,
    });
    await mailer.sendMail(MESSAGE);
    expect(inbox.listMessages()).toHaveLength(1);
  });

  it("keeps a refused password out of the error", async () => {
    const { mailer } = await setUpMailer({
      onAuth: (_auth, _session, callback) =>
        callback(new Error("Wrong password")),
    });
    const errorText = await mailer
      .verifyConnection()
      .catch((error) => inspect(error));
    expect(errorText).toContain("Wrong password");
    expect(errorText).not.toContain("hunter2");
  });

  it("rejects when the server refuses the recipient", async () => {
    const { mailer } = await setUpMailer({
      onRcptTo: (_address, _session, callback) =>
        callback(new Error("No such user")),
    });
    await expect(mailer.sendMail(MESSAGE)).rejects.toThrow("No such user");
  });

  it.each(["onConnect", "onAuth", "onData"])(
    "times out when the server hangs in %s",
    async (handlerName) => {
      const { mailer } = await setUpMailer(
        { [handlerName]: () => undefined },
        { timeoutMs: 4 * SHORT_TIMEOUT_MS },
      );
      await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(
        /timed out|timeout|Greeting never received/i,
      );
    },
  );
});

describe("isTlsRequired", () => {
  it.each([
    ["smtp://localhost:25", false],
    ["smtp://127.0.0.1:25", false],
    ["smtp://[::1]:25", false],
    ["smtp://mail.example.com:587", true],
    ["smtp://192.168.1.10:587", true],
    ["smtp://localhost.example.com", true],
    ["smtp://localhost:password@mail.example.com", true],
  ])("returns for %s: %s", (smtpUrl, expectedResult) => {
    expect(isTlsRequired(smtpUrl)).toBe(expectedResult);
  });
});
