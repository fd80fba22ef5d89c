import { formatDateTime } from "@hotcue/core/time/format";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { FakeClock } from "../fakes/fakeClock.ts";
import { LOCK_MODES, type FakeLockGateway } from "../fakes/fakeLockGateway.ts";
import type { FakePushSender } from "../fakes/fakePushSender.ts";
import { TEST_CARDS } from "../fakes/testCards.ts";
import { TEST_LOGINS } from "../seed/testLogins.ts";
import { sendDevPage } from "./devPage.ts";
import type { SmtpInbox } from "./smtpInbox.ts";

const PAGE_ITEM_COUNT = 20;

const lockBodySchema = z.object({ mode: z.enum(LOCK_MODES) });
const clockBodySchema = z.object({
  now: z.iso
    .datetime({
      offset: true,
      error: "now must be an ISO 8601 instant or null",
    })
    .nullable(),
});

type Controls = {
  clock: FakeClock;
  lockGateway: FakeLockGateway;
  pushSender: FakePushSender;
  inbox: SmtpInbox;
  timeZone: string;
};

export function registerControlRoutes(
  app: FastifyInstance,
  { clock, lockGateway, pushSender, inbox, timeZone }: Controls,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  function getLockState(): Pick<FakeLockGateway, "mode" | "openCount"> {
    return { mode: lockGateway.mode, openCount: lockGateway.openCount };
  }

  routes.get("/dev", (_request, reply) =>
    sendDevPage(reply, {
      title: "Dev controls",
      templateName: "controls",
      data: {
        venueTime: `${formatDateTime(clock.getCurrentTime(), timeZone)} (${timeZone})`,
        testLogins: TEST_LOGINS,
        testCards: TEST_CARDS,
        lockModes: LOCK_MODES,
        lock: getLockState(),
        mails: inbox.listMessages().slice(0, PAGE_ITEM_COUNT),
        pushes: pushSender.messages.slice(-PAGE_ITEM_COUNT).reverse(),
      },
    }),
  );

  routes.get(
    "/dev/mail",
    { schema: { querystring: z.object({ to: z.string().optional() }) } },
    ({ query }) => ({ items: inbox.listMessages(query.to) }),
  );

  routes.get("/dev/push", () => ({
    items: [...pushSender.messages].reverse(),
  }));

  routes.put(
    "/dev/clock",
    { schema: { body: clockBodySchema } },
    ({ body }) => {
      clock.setTime(body.now === null ? null : new Date(body.now));
      return { now: clock.getCurrentTime() };
    },
  );

  routes.get("/dev/lock", getLockState);

  // POST is for the form on the /dev page.
  routes.route({
    method: ["PUT", "POST"],
    url: "/dev/lock",
    schema: { body: lockBodySchema },
    handler: ({ method, body }, reply) => {
      lockGateway.mode = body.mode;
      return method === "PUT" ? getLockState() : reply.redirect("/dev", 303);
    },
  });
}
