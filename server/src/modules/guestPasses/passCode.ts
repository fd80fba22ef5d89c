import { randomBytes } from "node:crypto";

/** Returns 128 random bits as 22 URL-safe characters. The last is always a letter, which link detection never cuts off. */
export function generatePassCode(): string {
  return randomBytes(16).toString("base64url");
}
