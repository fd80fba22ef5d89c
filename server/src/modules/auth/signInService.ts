import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "@hotcue/core/api/auth";
import type { OwnUser } from "@hotcue/core/api/me";
import {
  validateSignInRate,
  type SignInRequest,
} from "@hotcue/core/rules/signInLimits";
import { MINUTE_MS, SECOND_MS } from "@hotcue/core/time/units";
import { shiftInstant } from "@hotcue/core/time/venueTime";
import { createHmac, randomInt } from "node:crypto";
import { getVenueTime, type AppContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/database.ts";
import { RefusalError } from "../../http/refusal.ts";
import { sendMail } from "../../mail.ts";
import { findOrCreateUser } from "../users/repository.ts";
import { serializeOwnUser } from "../users/serializeUser.ts";
import { createSession } from "./sessionService.ts";
import {
  deleteCodeRequest,
  deleteCodes,
  insertAttempt,
  insertCode,
  listNewestCodes,
  listRecentAttempts,
  lockEmailAddress,
  resetAttempts,
} from "./signInRepository.ts";

/** Several codes stay valid, so that a delayed e-mail still works. */
const VALID_CODE_COUNT = 3;

function hashCode({ config }: AppContext, email: string, code: string): string {
  return createHmac("sha256", config.authSecret)
    .update(`${email}|${code}`)
    .digest("hex");
}

async function enforceRateLimit(
  transaction: Transaction,
  request: SignInRequest,
  now: Date,
): Promise<void> {
  await lockEmailAddress(transaction, request.email);
  const refusal = validateSignInRate(
    request,
    await listRecentAttempts(transaction, request, now),
    now,
  );
  if (refusal)
    throw new RefusalError(429, refusal, {
      "retry-after": String(Math.ceil(refusal.retryAfterMs / SECOND_MS)),
    });
}

export async function sendSignInCode(
  context: AppContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const now = context.clock.getCurrentTime();
  const request: SignInRequest = { kind: "code_request", email, ipAddress };
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
  const storedCode = await runInTransaction(
    context.database,
    async (transaction) => {
      await enforceRateLimit(transaction, request, now);
      const codeRow = await insertCode(transaction, {
        email,
        codeHash: hashCode(context, email, code),
        expiresAt: shiftInstant(now, SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
      });
      await insertAttempt(transaction, {
        ...request,
        codeId: codeRow.id,
        at: now.toISOString(),
      });
      return codeRow;
    },
  );
  try {
    await sendMail(
      context,
      { email, displayName: "" },
      {
        subject: `${code} is your Hotcue sign-in code`,
        heading: `Sign in to ${context.config.venue.name}`,
        highlight: code,
        paragraphs: [
          `Enter this code in the Hotcue app. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this e-mail.",
        ],
      },
    );
  } catch (error) {
    context.logger.error({ err: error }, "sign-in code delivery failed");
    await deleteCodeRequest(context.database, storedCode);
    throw new RefusalError(503, {
      code: "mail_unavailable",
      message: "We couldn't send the e-mail. Check the address and try again.",
    });
  }
}

export async function verifySignInCode(
  context: AppContext,
  { email, code }: { email: string; code: string },
  ipAddress: string,
): Promise<{ token: string; user: OwnUser }> {
  const venueTime = getVenueTime(context);
  const { now } = venueTime;
  const request: SignInRequest = { kind: "wrong_code", email, ipAddress };
  const codeHash = hashCode(context, email, code);
  const session = await runInTransaction(
    context.database,
    async (transaction) => {
      await enforceRateLimit(transaction, request, now);
      const storedCodes = await listNewestCodes(
        transaction,
        email,
        VALID_CODE_COUNT,
      );
      const matchingCode = storedCodes.find(
        (stored) =>
          stored.codeHash === codeHash && stored.expiresAt > now.toISOString(),
      );
      if (!matchingCode) {
        // Returns instead of throwing, so that the attempt commits.
        await insertAttempt(transaction, { ...request, at: now.toISOString() });
        return null;
      }
      const user = await findOrCreateUser(transaction, email, now);
      await deleteCodeRequest(transaction, matchingCode);
      await deleteCodes(transaction, email);
      await resetAttempts(transaction, request);
      return {
        token: await createSession(transaction, user.id, now),
        user: serializeOwnUser(user, venueTime),
      };
    },
  );
  if (!session)
    throw new RefusalError(400, {
      code: "wrong_code",
      message: "That code is wrong or has expired.",
      field: "code",
    });
  return session;
}
