import { GUEST_PAGE_PATH } from "@hotcue/core/api/guestPasses";
import { GUEST_PASS_STATE_LABELS } from "@hotcue/core/labels";
import type { GuestPassState } from "@hotcue/core/model";
import { getGuestPassState } from "@hotcue/core/rules/guestPasses";
import { formatGuestCode, parseCode } from "@hotcue/core/rules/qrCode";
import { formatDate } from "@hotcue/core/time/format";
import { getWallClockTime } from "@hotcue/core/time/venueTime";
import type { FastifyInstance } from "fastify";
import QRCode from "qrcode";
import { getVenueTime, type AppContext } from "../../context.ts";
import { PAGE_ROUTE_OPTIONS, sendPage } from "../../http/page.ts";
import { renderTemplate } from "../../templates.ts";
import { findPublicPass, type PublicGuestPass } from "./repository.ts";

const STATE_MESSAGES: Record<GuestPassState, string> = {
  active: "Show this code at the door. It works once.",
  checked_in:
    "This pass has been used, and it works only once. If that wasn't you, tell staff at the door.",
  revoked:
    "This pass was revoked and no longer gets you in. Ask your host for a new one.",
  expired:
    "This pass has expired because its day has ended. Ask your host for a new one.",
};

async function renderPass(
  context: AppContext,
  pass: PublicGuestPass,
  qrText: string,
): Promise<string> {
  const venueTime = getVenueTime(context);
  const state = getGuestPassState(pass, venueTime);
  return renderTemplate("guestPass", {
    venue: context.config.venue,
    guestName: pass.guestName,
    hostName: pass.hostName,
    state,
    stateLabel: GUEST_PASS_STATE_LABELS[state],
    message: STATE_MESSAGES[state],
    dateText: formatDate(pass.visitDate, "long"),
    arrivalTime:
      pass.checkedInAt &&
      getWallClockTime(pass.checkedInAt, venueTime.timeZone),
    // A PNG, which a guest can save and whose colours a browser's dark mode does not restyle as it does an SVG's.
    qrImageUrl:
      state === "active" &&
      (await QRCode.toDataURL(qrText, { margin: 4, scale: 8 })),
  });
}

export function registerGuestPage(
  app: FastifyInstance,
  context: AppContext,
): void {
  app.get<{ Params: { code: string } }>(
    GUEST_PAGE_PATH,
    PAGE_ROUTE_OPTIONS,
    async ({ params }, reply) => {
      const { venue } = context.config;
      const qrText = formatGuestCode(params.code);
      const pass =
        parseCode(qrText) &&
        (await findPublicPass(context.database, params.code));
      if (!pass)
        return sendPage(reply.code(404), {
          title: "Guest pass not found",
          contentHtml: renderTemplate("guestPassNotFound", { venue }),
        });
      return sendPage(reply, {
        title: `Guest pass for ${venue.name}`,
        contentHtml: await renderPass(context, pass, qrText),
      });
    },
  );
}
