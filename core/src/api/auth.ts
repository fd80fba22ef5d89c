import { z } from "zod";
import type { EndpointGroup } from "./endpoint.ts";
import { emailSchema } from "./fields.ts";
import { ownUserSchema } from "./me.ts";

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const CODE_FORMAT_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail.`;

export const authEndpoints = {
  requestCode: {
    method: "POST",
    path: "/auth/code",
    role: "public",
    summary: "Send a sign-in code by e-mail",
    body: z.object({ email: emailSchema }),
  },
  verifyCode: {
    method: "POST",
    path: "/auth/verify",
    role: "public",
    summary: "Exchange a sign-in code for a session token",
    body: z.object({
      email: emailSchema,
      code: z
        .string(CODE_FORMAT_MESSAGE)
        .trim()
        .regex(
          new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
          CODE_FORMAT_MESSAGE,
        ),
    }),
    response: z.object({ token: z.string(), user: ownUserSchema }),
  },
  signOut: {
    method: "DELETE",
    path: "/auth/session",
    role: "member",
    summary: "End the current session",
  },
  signOutOtherDevices: {
    method: "DELETE",
    path: "/auth/other-sessions",
    role: "member",
    summary: "End all other sessions and replace the card and ticket secrets",
  },
} as const satisfies EndpointGroup;
