import { authEndpoints, SIGN_IN_CODE_LENGTH } from "@hotcue/core/api/auth";
import {
  validateSignInRate,
  type SignInAttemptKind,
} from "@hotcue/core/rules/signInLimits";
import {
  sessions,
  signInAttempts,
  signInCodes,
} from "@hotcue/server/db/schema/auth";
import { tickets } from "@hotcue/server/db/schema/ticketing";
import { users } from "@hotcue/server/db/schema/users";
import { assertNoRefusal, RefusalError } from "@hotcue/server/http/refusal";
import {
  createSession,
  hashToken,
} from "@hotcue/server/modules/auth/sessionService";
import { serializeOwnUser } from "@hotcue/server/modules/users/serializeUser";
import { generateSecret } from "@hotcue/server/secrets";
import { randomInt } from "node:crypto";
import type { MemoryDatabase } from "../memoryDatabase.ts";
import { defineRoute } from "../route.ts";

/** Returns the attempt to store, or throws the 429. */
function createAttempt(
  database: MemoryDatabase,
  kind: SignInAttemptKind,
  email: string,
  now: Date,
) {
  const attempt = {
    kind,
    email,
    ipAddress: "127.0.0.1",
    at: now.toISOString(),
  };
  assertNoRefusal(
    429,
    validateSignInRate(attempt, database.listRows(signInAttempts), now),
  );
  return attempt;
}

export const authRoutes = [
  defineRoute(
    authEndpoints.requestCode,
    ({ database, mailer, body: { email }, venueTime }) => {
      database.insertRow(
        signInAttempts,
        createAttempt(database, "code_request", email, venueTime.now),
      );
      const code = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
        randomInt(10),
      ).join("");
      database.insertRow(signInCodes, { email, codeHash: hashToken(code) });
      mailer.messages.push({
        to: { name: "", address: email },
        subject: `${code} is your Hotcue sign-in code`,
      });
    },
  ),

  defineRoute(
    authEndpoints.verifyCode,
    async ({ database, body: { email, code }, venueTime }) => {
      const attempt = createAttempt(
        database,
        "wrong_code",
        email,
        venueTime.now,
      );
      if (
        !database.findRow(signInCodes, { email, codeHash: hashToken(code) })
      ) {
        database.insertRow(signInAttempts, attempt);
        throw new RefusalError(400, {
          code: "wrong_code",
          message: "That code is wrong or has expired.",
          field: "code",
        });
      }
      database.deleteRows(signInCodes, (row) => row.email === email);
      const user =
        database.findRow(users, { email }) ??
        database.insertRow(users, {
          email,
          qrSecret: generateSecret(),
          createdAt: attempt.at,
        });
      return {
        token: await createSession(database, user.id, venueTime.now),
        user: serializeOwnUser(user, venueTime),
      };
    },
  ),

  defineRoute(authEndpoints.signOut, ({ database, sessionId }) => {
    database.deleteRows(sessions, ({ id }) => id === sessionId);
  }),

  defineRoute(
    authEndpoints.signOutOtherDevices,
    ({ database, user, sessionId }) => {
      database.deleteRows(
        sessions,
        ({ id, userId }) => userId === user.id && id !== sessionId,
      );
      user.qrSecret = generateSecret();
      for (const ticket of database.listRows(tickets, { ownerId: user.id }))
        ticket.secret = generateSecret();
    },
  ),
];
