import { runCommand } from "./command.ts";
import { parseConfig } from "./config.ts";
import { migrateDatabase } from "./db/migrate.ts";
import { systemClock } from "./gateways/clock.ts";
import { createHomeAssistantGateway } from "./gateways/lock/homeAssistantGateway.ts";
import { createSmtpMailer } from "./gateways/mail/smtpMailer.ts";
import { createHyperswitchGateway } from "./gateways/payment/hyperswitchGateway.ts";
import { createRelayPushSender } from "./gateways/push/relayPushSender.ts";
import { WEB_BUILD_DIRECTORY } from "./paths.ts";
import { createContext, startServer } from "./startServer.ts";

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const context = createContext(config, {
    clock: systemClock,
    mailer: createSmtpMailer(config.mail),
    paymentGateway: config.payment && createHyperswitchGateway(config.payment),
    lockGateway: config.lock && createHomeAssistantGateway(config.lock),
    pushSender: config.push && createRelayPushSender(config.push),
  });
  const { logger } = context;
  if (!config.payment)
    logger.warn("PAYMENT_API_URL is not set: paid orders are refused");
  if (!config.lock)
    logger.warn("LOCK_API_URL is not set: unlock requests are refused");
  if (!config.push)
    logger.info("PUSH_API_URL is not set: notifications are sent by e-mail");

  // Registered before the first request can arrive, and never removed: npm forwards a terminal's SIGINT, so it arrives twice.
  const shutdownRequest = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
  });
  const server = await startServer(context, {
    webDirectory: WEB_BUILD_DIRECTORY,
  });

  logger.info("ready");

  await shutdownRequest;
  logger.info("shutting down");
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.stop();
});
