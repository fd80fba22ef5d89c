import { CryptoDigestAlgorithm, digest } from "expo-crypto";

const BLOCK_BYTE_COUNT = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

async function computeSha256(bytes: number[]): Promise<number[]> {
  return [
    ...new Uint8Array(
      await digest(CryptoDigestAlgorithm.SHA256, Uint8Array.from(bytes)),
    ),
  ];
}

function padKey(key: number[], pad: number): number[] {
  return Array.from(
    { length: BLOCK_BYTE_COUNT },
    (_, index) => (key[index] ?? 0) ^ pad,
  );
}

/** HMAC-SHA256 (RFC 2104), which expo-crypto lacks. Implements core's `ComputeHmac`. */
export async function computeHmac(
  secretHex: string,
  message: string,
): Promise<string> {
  const secret = (secretHex.match(/../g) ?? []).map((pair) =>
    parseInt(pair, 16),
  );
  const key =
    secret.length > BLOCK_BYTE_COUNT ? await computeSha256(secret) : secret;
  const innerHash = await computeSha256([
    ...padKey(key, INNER_PAD),
    ...new TextEncoder().encode(message),
  ]);
  const outerHash = await computeSha256([
    ...padKey(key, OUTER_PAD),
    ...innerHash,
  ]);
  return outerHash.map((byte) => byte.toString(16).padStart(2, "0")).join("");
}
