import { SECOND_MS } from "../time/units.ts";

export const CODE_WINDOW_MS = 30 * SECOND_MS;

/** The server accepts no future window, so devices generate codes this far behind server time. */
export const CODE_GENERATION_LAG_MS = 2 * SECOND_MS;

const SIGNATURE_LENGTH = 16;
const ROTATING_CODE_PATTERN =
  /^(member|ticket):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}):(0|[1-9]\d{0,11}):([0-9a-f]{16})$/;
const GUEST_CODE_PATTERN = /^guest:([\w-]{22})$/;

export type RotatingCodeKind = "member" | "ticket";
export type RotatingCode = {
  kind: RotatingCodeKind;
  id: string;
  windowIndex: number;
  signature: string;
};
export type ParsedCode = RotatingCode | { kind: "guest"; passCode: string };

/** Returns the hex HMAC-SHA256 of the UTF-8 `message`, keyed with the raw bytes of `secretHex`. */
export type ComputeHmac = (
  secretHex: string,
  message: string,
) => string | Promise<string>;

export function getWindowIndex(epochMs: number): number {
  return Math.floor(epochMs / CODE_WINDOW_MS);
}

async function computeSignature(
  { id, windowIndex }: Pick<RotatingCode, "id" | "windowIndex">,
  secret: string,
  computeHmac: ComputeHmac,
): Promise<string> {
  return (await computeHmac(secret, `${id}|${windowIndex}`)).slice(
    0,
    SIGNATURE_LENGTH,
  );
}

export async function generateRotatingCode(
  fields: Omit<RotatingCode, "signature">,
  secret: string,
  computeHmac: ComputeHmac,
): Promise<string> {
  const signature = await computeSignature(fields, secret, computeHmac);
  return `${fields.kind}:${fields.id}:${fields.windowIndex}:${signature}`;
}

export function formatGuestCode(passCode: string): string {
  return `guest:${passCode}`;
}

/** Parses the text of a QR code. Returns null when it has no Hotcue format. */
export function parseCode(text: string): ParsedCode | null {
  const [, passCode] = GUEST_CODE_PATTERN.exec(text) ?? [];
  if (passCode) return { kind: "guest", passCode };
  const [, kind, id, windowIndex, signature] =
    ROTATING_CODE_PATTERN.exec(text) ?? [];
  if (!id || !signature) return null;
  return {
    kind: kind as RotatingCodeKind,
    id,
    windowIndex: Number(windowIndex),
    signature,
  };
}

function isEqualInConstantTime(left: string, right: string): boolean {
  let difference = left.length ^ right.length;
  for (let index = 0; index < left.length; index += 1) {
    difference |= left.charCodeAt(index) ^ right.charCodeAt(index);
  }
  return difference === 0;
}

export type CodeVerification = "valid" | "outside_window" | "invalid_signature";

/** Accepts the window that contains `now` and the one before it. */
export async function verifyRotatingCode(
  code: RotatingCode,
  secret: string,
  now: Date,
  computeHmac: ComputeHmac,
): Promise<CodeVerification> {
  const expectedSignature = await computeSignature(code, secret, computeHmac);
  if (!isEqualInConstantTime(code.signature, expectedSignature))
    return "invalid_signature";
  const windowAge = getWindowIndex(now.getTime()) - code.windowIndex;
  return windowAge === 0 || windowAge === 1 ? "valid" : "outside_window";
}
