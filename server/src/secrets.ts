import { createHmac, randomBytes } from "node:crypto";

/** Returns 32 random bytes as hex: a card secret, ticket secret or session token. */
export function generateSecret(): string {
  return randomBytes(32).toString("hex");
}

export function computeHmac(secretHex: string, message: string): string {
  return createHmac("sha256", Buffer.from(secretHex, "hex"))
    .update(message)
    .digest("hex");
}
