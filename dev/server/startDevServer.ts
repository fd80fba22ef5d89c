import fastifyFormbody from "@fastify/formbody";
import type { AppContext } from "@hotcue/server/context";
import { migrateDatabase } from "@hotcue/server/db/migrate";
import { createSmtpMailer } from "@hotcue/server/gateways/mail/smtpMailer";
import { createContext, startServer } from "@hotcue/server/startServer";
import { validatorCompiler } from "fastify-type-provider-zod";
import { createFakeClock, type FakeClock } from "../fakes/fakeClock.ts";
import {
  createFakeLockGateway,
  type FakeLockGateway,
} from "../fakes/fakeLockGateway.ts";
import {
  createFakePaymentGateway,
  type FakePaymentGateway,
} from "../fakes/fakePaymentGateway.ts";
import {
  createFakePushSender,
  type FakePushSender,
} from "../fakes/fakePushSender.ts";
import { seedEmptyDatabase } from "../seed/seedDatabase.ts";
import { registerAppRedirects, registerCors } from "./appAccess.ts";
import { registerCheckoutRoutes } from "./checkoutRoutes.ts";
import { registerControlRoutes } from "./controlRoutes.ts";
import { parseDevConfig, type Environment } from "./devConfig.ts";
import { ensureDatabase } from "./ensureDatabase.ts";
import { restorePayments } from "./restorePayments.ts";
import {
  startSmtpInbox,
  type InboxMessage,
  type SmtpInbox,
} from "./smtpInbox.ts";

type DevServerOptions = {
  /** Overrides the default settings; `process.env` is not read. PORT "0" selects an ephemeral port. */
  environment: Environment;
  /** Whether a database with no users receives the sample venue. */
  isSeeded: boolean;
  /** A browser build to serve at /app. */
  webDirectory?: string;
  /** The port of an Expo dev server that /app redirects to. Excludes `webDirectory`. */
  appPort?: number;
  onMail?: (message: InboxMessage) => void;
};

export type DevServer = {
  url: string;
  context: AppContext;
  fakes: {
    clock: FakeClock;
    lockGateway: FakeLockGateway;
    paymentGateway: FakePaymentGateway;
    pushSender: FakePushSender;
  };
  /** Receives all mail unless SMTP_URL is set. */
  inbox: SmtpInbox;
  stop: () => Promise<void>;
};

/** Starts the real server and its job workers with fake gateways and the /dev routes. */
export async function startDevServer({
  environment,
  isSeeded,
  webDirectory,
  appPort,
  onMail,
}: DevServerOptions): Promise<DevServer> {
  const config = parseDevConfig(environment);
  await ensureDatabase(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const inbox = await startSmtpInbox({ onMessage: onMail });
  if (!environment.SMTP_URL) config.mail.smtpUrl = inbox.url;
  const fakes = {
    clock: createFakeClock(),
    lockGateway: createFakeLockGateway(),
    paymentGateway: createFakePaymentGateway(config),
    pushSender: createFakePushSender(),
  };
  const context = createContext(config, {
    ...fakes,
    mailer: createSmtpMailer(config.mail),
  });

  try {
    if (isSeeded) await seedEmptyDatabase(context);
    await restorePayments(context.database, fakes.paymentGateway);
    const server = await startServer(context, {
      webDirectory,
      async extendApp(app) {
        await registerCors(app, config.publicUrl);
        if (appPort) registerAppRedirects(app, appPort);
        await app.register(async (scope) => {
          scope.setValidatorCompiler(validatorCompiler);
          await scope.register(fastifyFormbody);
          registerControlRoutes(scope, {
            ...fakes,
            inbox,
            timeZone: config.venue.timeZone,
          });
          registerCheckoutRoutes(scope, fakes.paymentGateway);
        });
      },
    });
    if (!environment.PUBLIC_URL)
      config.publicUrl = server.url.replace("127.0.0.1", "localhost");
    return {
      url: config.publicUrl,
      context,
      fakes,
      inbox,
      stop: () => server.stop().finally(() => inbox.stop()),
    };
  } catch (error) {
    await Promise.all([inbox.stop(), context.database.$client.end()]);
    throw error;
  }
}
