import { MINUTE_MS } from "@hotcue/core/time/units";

const RETENTION_MS = MINUTE_MS;

/** Holds the idempotency key of each scan that got no reply, so that a retry returns the first result. */
export class IdempotencyKeyStore {
  private readonly entries = new Map<
    string,
    { idempotencyKey: string; expiresAtMs: number }
  >();

  retainKey(subjectKey: string, idempotencyKey: string, nowMs: number): void {
    this.entries.set(subjectKey, {
      idempotencyKey,
      expiresAtMs: nowMs + RETENTION_MS,
    });
  }

  /** Removes and returns the unexpired key of `subjectKey`. */
  takeKey(subjectKey: string, nowMs: number): string | undefined {
    const entry = this.entries.get(subjectKey);
    this.entries.delete(subjectKey);
    return entry && nowMs < entry.expiresAtMs
      ? entry.idempotencyKey
      : undefined;
  }
}
