import type { VenueTime } from "@hotcue/core/model";
import type { Logger } from "pino";
import type { Config } from "./config.ts";
import type { Database } from "./db/database.ts";
import type { Clock } from "./gateways/clock.ts";
import type { LockGateway } from "./gateways/lock/lockGateway.ts";
import type { Mailer } from "./gateways/mail/mailer.ts";
import type { PaymentGateway } from "./gateways/payment/paymentGateway.ts";
import type { PushSender } from "./gateways/push/pushSender.ts";
import type { JobQueue } from "./jobs/jobDefinition.ts";

/** What an entry point supplies. A gateway is null when the venue has not set it up. */
export type Gateways = {
  clock: Clock;
  mailer: Mailer;
  paymentGateway: PaymentGateway | null;
  lockGateway: LockGateway | null;
  pushSender: PushSender | null;
};

/** The first parameter of every service function. */
export type AppContext = Gateways & {
  config: Config;
  database: Database;
  jobQueue: JobQueue;
  logger: Logger;
};

export function getVenueTime({ clock, config }: AppContext): VenueTime {
  return { now: clock.getCurrentTime(), timeZone: config.venue.timeZone };
}
