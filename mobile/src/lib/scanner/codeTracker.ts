import { parseCode } from "@hotcue/core/rules/qrCode";

const OUT_OF_VIEW_TIMEOUT_MS = 1500;

/** Returns `kind:id` for a rotating code, which is stable across rotations, and any other text unchanged. */
export function getSubjectKey(codeText: string): string {
  const code = parseCode(codeText);
  return code && code.kind !== "guest" ? `${code.kind}:${code.id}` : codeText;
}

/** Tracks which subjects are in view of the camera, which reports a code on every frame. */
export class CodeTracker {
  private readonly lastSeenMsByKey = new Map<string, number>();
  private pausedAtMs: number | null = null;

  recordFrame(subjectKey: string, nowMs: number): void {
    this.lastSeenMsByKey.set(subjectKey, nowMs);
  }

  isInView(subjectKey: string, nowMs: number): boolean {
    const lastSeenMs = this.lastSeenMsByKey.get(subjectKey) ?? -Infinity;
    return (this.pausedAtMs ?? nowMs) - lastSeenMs < OUT_OF_VIEW_TIMEOUT_MS;
  }

  /** While the camera is not running, no subject leaves the view. */
  pauseTracking(nowMs: number): void {
    this.pausedAtMs ??= nowMs;
  }

  /** Restarts the timeout of each subject in view, which also covers the camera's start-up time. */
  resumeTracking(nowMs: number): void {
    for (const subjectKey of this.lastSeenMsByKey.keys()) {
      if (this.isInView(subjectKey, nowMs)) this.recordFrame(subjectKey, nowMs);
      else this.lastSeenMsByKey.delete(subjectKey);
    }
    this.pausedAtMs = null;
  }

  clearSubjects(): void {
    this.lastSeenMsByKey.clear();
  }
}
