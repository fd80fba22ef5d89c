import { buildPath } from "@hotcue/core/api/endpoint";
import {
  GUEST_PAGE_PATH,
  type GuestPass,
  type GuestPassAllowance,
  type GuestPassInput,
  type GuestPassList,
} from "@hotcue/core/api/guestPasses";
import type { PageQuery } from "@hotcue/core/api/paging";
import type { VenueTime } from "@hotcue/core/model";
import {
  getAllowancePeriod,
  getGuestPassState,
  validateAllowance,
  validateRevocation,
  validateVisitDate,
} from "@hotcue/core/rules/guestPasses";
import { validateActiveMembership } from "@hotcue/core/rules/membership";
import { getToday } from "@hotcue/core/time/venueTime";
import { getVenueTime, type AppContext } from "../../context.ts";
import { runInTransaction, type Executor } from "../../db/database.ts";
import { mapPage } from "../../db/paging.ts";
import { assertNoRefusal, requireRecord } from "../../http/refusal.ts";
import { findUserWithTier, lockUser } from "../users/repository.ts";
import { generatePassCode } from "./passCode.ts";
import {
  countCreatedPasses,
  findPassByIdempotencyKey,
  insertPass,
  listHostPasses,
  lockHostPass,
  markPassRevoked,
  type GuestPassRow,
} from "./repository.ts";

export function serializePass(
  { publicUrl }: { publicUrl: string },
  pass: GuestPassRow,
  venueTime: VenueTime,
): GuestPass {
  return {
    ...pass,
    state: getGuestPassState(pass, venueTime),
    url: publicUrl + buildPath(GUEST_PAGE_PATH, pass),
  };
}

async function loadAllowance(
  executor: Executor,
  hostId: string,
  venueTime: VenueTime,
): Promise<GuestPassAllowance> {
  const period = getAllowancePeriod(venueTime);
  const host = await findUserWithTier(executor, hostId);
  return {
    limit: host?.tier?.guestPassesPerMonth ?? 0,
    usedCount: await countCreatedPasses(executor, hostId, period),
    resetDate: period.resetDate,
  };
}

export async function listGuestPasses(
  context: AppContext,
  hostId: string,
  query: PageQuery,
): Promise<GuestPassList> {
  const venueTime = getVenueTime(context);
  const page = await listHostPasses(
    context.database,
    hostId,
    getToday(venueTime),
    query,
  );
  return {
    ...mapPage(page, (pass) => serializePass(context.config, pass, venueTime)),
    allowance: await loadAllowance(context.database, hostId, venueTime),
  };
}

export async function createGuestPass(
  context: AppContext,
  hostId: string,
  { guestName, visitDate, note }: GuestPassInput,
  idempotencyKey: string | null,
): Promise<GuestPass> {
  const venueTime = getVenueTime(context);
  const pass = await runInTransaction(context.database, async (transaction) => {
    const host = requireRecord(await lockUser(transaction, hostId), "account");
    const existingPass =
      idempotencyKey &&
      (await findPassByIdempotencyKey(transaction, hostId, idempotencyKey));
    if (existingPass) return existingPass;

    assertNoRefusal(403, validateActiveMembership(host, venueTime));
    assertNoRefusal(400, validateVisitDate(visitDate, host, venueTime));
    assertNoRefusal(
      409,
      validateAllowance(await loadAllowance(transaction, hostId, venueTime)),
    );
    return insertPass(transaction, {
      hostId,
      guestName,
      visitDate,
      note: note || null,
      code: generatePassCode(),
      idempotencyKey,
      createdAt: venueTime.now.toISOString(),
    });
  });
  return serializePass(context.config, pass, venueTime);
}

export function revokeGuestPass(
  context: AppContext,
  hostId: string,
  passId: string,
): Promise<GuestPass> {
  const venueTime = getVenueTime(context);
  return runInTransaction(context.database, async (transaction) => {
    const pass = requireRecord(
      await lockHostPass(transaction, hostId, passId),
      "guest pass",
    );
    assertNoRefusal(409, validateRevocation(pass, venueTime));
    return serializePass(
      context.config,
      await markPassRevoked(transaction, passId),
      venueTime,
    );
  });
}
