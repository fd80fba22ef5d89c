import { createHmac, timingSafeEqual } from "node:crypto";

/** Returns the hex HMAC-SHA512 of `rawBody`, keyed with `secret` as text. */
export function signWebhookBody(
  rawBody: Buffer | string,
  secret: string,
): string {
  return createHmac("sha512", secret).update(rawBody).digest("hex");
}

export function verifyWebhookSignature(
  rawBody: Buffer,
  signatureHeader: string | string[] | undefined,
  secret: string,
): boolean {
  if (typeof signatureHeader !== "string") return false;
  const actualSignature = Buffer.from(signatureHeader);
  const expectedSignature = Buffer.from(signWebhookBody(rawBody, secret));
  return (
    actualSignature.length === expectedSignature.length &&
    timingSafeEqual(actualSignature, expectedSignature)
  );
}
