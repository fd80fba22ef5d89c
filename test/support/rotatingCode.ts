import { parseCode, verifyRotatingCode } from "@hotcue/core/rules/qrCode";
import type { Clock } from "@hotcue/server/gateways/clock";
import { computeHmac } from "@hotcue/server/secrets";

/** Verifies the text of a card's or ticket's QR code at the server's current time. */
export function verifyCodeText(
  { clock }: { clock: Clock },
  codeText: string,
  secret: string,
) {
  return verifyRotatingCode(
    parseCode(codeText),
    secret,
    clock.getCurrentTime(),
    computeHmac,
  );
}
