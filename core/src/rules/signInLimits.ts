import type { Refusal } from "../model.ts";
import { formatDuration } from "../time/format.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/units.ts";

export const SIGN_IN_ATTEMPT_KINDS = ["code_request", "wrong_code"] as const;
export type SignInAttemptKind = (typeof SIGN_IN_ATTEMPT_KINDS)[number];

export type SignInRequest = {
  kind: SignInAttemptKind;
  email: string;
  ipAddress: string;
};
export type SignInAttempt = SignInRequest & { isReset: boolean; at: string };

/** The longest window of any limit on an e-mail address. */
export const EMAIL_LIMIT_WINDOW_MS = DAY_MS;
export const IP_LIMIT_WINDOW_MS = 10 * MINUTE_MS;

const PAIR_WINDOW_MS: Record<SignInAttemptKind, number> = {
  code_request: HOUR_MS,
  wrong_code: 10 * MINUTE_MS,
};
const MESSAGE_PREFIXES: Record<SignInAttemptKind, string> = {
  code_request: "Too many codes requested.",
  wrong_code: "Too many wrong codes.",
};

/** Returns the time at which fewer than `maxCount` of `attempts` lie within the last `windowMs`. */
function getReleaseMs(
  attempts: SignInAttempt[],
  maxCount: number,
  windowMs: number,
): number {
  const descendingTimesMs = attempts
    .map(({ at }) => Date.parse(at))
    .sort((left, right) => right - left);
  return (descendingTimesMs[maxCount - 1] ?? -Infinity) + windowMs;
}

/** Returns the refusal when `previousAttempts` leave no room for `request`. */
export function validateSignInRate(
  request: SignInRequest,
  previousAttempts: readonly SignInAttempt[],
  now: Date,
): (Refusal<"too_many_attempts"> & { retryAfterMs: number }) | null {
  const attempts = previousAttempts.filter(({ kind }) => kind === request.kind);
  const emailAttempts = attempts.filter(({ email }) => email === request.email);
  const ipAttempts = attempts.filter(
    ({ ipAddress }) => ipAddress === request.ipAddress,
  );
  const pairAttempts = ipAttempts.filter(
    ({ email }) => email === request.email,
  );
  const releaseMs = Math.max(
    getReleaseMs(
      pairAttempts.filter(({ isReset }) => !isReset),
      5,
      PAIR_WINDOW_MS[request.kind],
    ),
    getReleaseMs(pairAttempts, 20, EMAIL_LIMIT_WINDOW_MS),
    getReleaseMs(emailAttempts, 60, EMAIL_LIMIT_WINDOW_MS),
    // High, because a full venue shares one IP address.
    getReleaseMs(ipAttempts, 1000, IP_LIMIT_WINDOW_MS),
  );
  const retryAfterMs = releaseMs - now.getTime();
  if (retryAfterMs <= 0) return null;
  return {
    code: "too_many_attempts",
    message: `${MESSAGE_PREFIXES[request.kind]} Try again in ${formatDuration(Math.ceil(retryAfterMs / MINUTE_MS))}.`,
    retryAfterMs,
  };
}
