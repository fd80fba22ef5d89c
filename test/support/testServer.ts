import { buildServer } from "@hotcue/server/app";
import { parseConfig } from "@hotcue/server/config";
import type { Gateways } from "@hotcue/server/context";
import type { MailMessage } from "@hotcue/server/gateways/mail/mailer";
import { runJobBatch } from "@hotcue/server/jobs/workers";
import { createLogger } from "@hotcue/server/logger";
import { JOB_DEFINITIONS } from "@hotcue/server/modules/jobs";
import { createContext } from "@hotcue/server/startServer";
import type { InjectOptions } from "fastify";
import { createFakeClock } from "@hotcue/dev/fakes/fakeClock";
import { createFakeLockGateway } from "@hotcue/dev/fakes/fakeLockGateway";
import { createFakePaymentGateway } from "@hotcue/dev/fakes/fakePaymentGateway";
import { createFakePushSender } from "@hotcue/dev/fakes/fakePushSender";
import { TEST_ENVIRONMENT } from "./testEnvironment.ts";
import { DEFAULT_TEST_TIME, toInstant } from "./venueTime.ts";

const MAX_DRAIN_ROUND_COUNT = 1000;

function createRecordingMailer() {
  const messages: MailMessage[] = [];
  return {
    messages,
    sendMail: async (message: MailMessage) => void messages.push(message),
    verifyConnection: async () => undefined,
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/** Builds the real server on `databaseUrl` with fake gateways and a frozen clock. It does not listen, and jobs run only in `drainJobs`. */
export async function createTestServer(
  databaseUrl: string,
  gatewayOverrides: Partial<Gateways> = {},
) {
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
  });
  const fakes = {
    clock: createFakeClock(),
    mailer: createRecordingMailer(),
    lockGateway: createFakeLockGateway(),
    paymentGateway: createFakePaymentGateway({ publicUrl: config.publicUrl }),
    pushSender: createFakePushSender(),
  };
  const logLines: string[] = [];
  const context = createContext(
    config,
    { ...fakes, ...gatewayOverrides },
    createLogger("info", { write: (line) => logLines.push(line) }),
  );
  const app = await buildServer(context);

  function setTime(wallClockText: string) {
    fakes.clock.freezeTime(new Date(toInstant(wallClockText)));
  }
  setTime(DEFAULT_TEST_TIME);

  /** Sends `route`, such as "POST /scan", as `caller`; null is anonymous. */
  async function sendRequest(
    caller: { token: string } | null,
    route: string,
    payload?: InjectOptions["payload"],
    options: InjectOptions = {},
  ) {
    const [method, url] = route.split(" ");
    const headers = {
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...options.headers,
    };
    const response = await app.inject({
      ...options,
      method: method as InjectOptions["method"],
      url,
      payload,
      headers,
    });
    const isJson =
      String(response.headers["content-type"]).includes("json") &&
      response.body !== "";
    return {
      statusCode: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      rawBody: response.rawPayload,
    };
  }

  /** Runs jobs until none is due. With `isDelayIgnored`, delayed jobs and retries are due too. */
  async function drainJobs({ isDelayIgnored = false } = {}) {
    for (
      let roundIndex = 0;
      roundIndex < MAX_DRAIN_ROUND_COUNT;
      roundIndex += 1
    ) {
      let jobCount = 0;
      for (const definition of JOB_DEFINITIONS)
        jobCount += await runJobBatch(context, definition, {
          ignoreStartAfter: isDelayIgnored,
        });
      if (jobCount === 0) return;
    }
    throw new Error(
      `Jobs were still due after ${MAX_DRAIN_ROUND_COUNT} rounds`,
    );
  }

  async function stopServer() {
    await app.close();
    await context.database.$client.end();
  }

  return {
    ...fakes,
    app,
    context,
    database: context.database,
    logLines,
    setTime,
    sendRequest,
    drainJobs,
    stopServer,
  };
}
