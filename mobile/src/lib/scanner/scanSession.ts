import type { ScanColor, ScanResponse } from "@hotcue/core/api/scan";
import { createStore, type StoreApi } from "zustand";
import { CodeTracker } from "@/src/lib/scanner/codeTracker";
import type { ScanRequest } from "@/src/lib/scanner/scanRequests";

/** No scan starts while the sound and haptic of the previous one play. */
const FEEDBACK_DURATION_MS = 600;
/** A green result that stayed on screen could be taken for the next person's. Refusals stay. */
const SUCCESS_TIMEOUT_MS = 4000;

export type ScanAttempt = { request: ScanRequest } & (
  | { status: "pending" }
  | { status: "answered"; response: ScanResponse }
  | { status: "failed"; error: unknown }
);

export type ScanSession = {
  /** What the overlay shows. */
  attempt: ScanAttempt | null;
  /** Set while feedback plays. */
  feedbackColor: ScanColor | null;
  /** Ignored while another request is pending, so that every result is shown. */
  submitRequest: (request: ScanRequest) => void;
  /** Takes the request for the code in one camera frame, and submits it if it is a new scan. */
  handleFrame: (request: ScanRequest) => void;
  /** Hides the overlay and makes a code that is still in view a new scan. */
  dismissAttempt: () => void;
  setCameraRunning: (isRunning: boolean) => void;
};

function isSuccess(attempt: ScanAttempt | null): boolean {
  return attempt?.status === "answered" && attempt.response.result === "ok";
}

export function createScanSession(): StoreApi<ScanSession> {
  const tracker = new CodeTracker();
  let feedbackTimer: ReturnType<typeof setTimeout> | undefined;
  let successTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ScanSession>((setState, getState) => {
    function restartSuccessTimer(): void {
      clearTimeout(successTimer);
      if (isSuccess(getState().attempt))
        successTimer = setTimeout(() => showAttempt(null), SUCCESS_TIMEOUT_MS);
    }

    function showAttempt(
      attempt: ScanAttempt | null,
      feedbackColor: ScanColor | null = null,
    ): void {
      setState({ attempt, feedbackColor });
      restartSuccessTimer();
      clearTimeout(feedbackTimer);
      if (feedbackColor)
        feedbackTimer = setTimeout(
          () => setState({ feedbackColor: null }),
          FEEDBACK_DURATION_MS,
        );
    }

    function submitRequest(request: ScanRequest): void {
      const { attempt, feedbackColor } = getState();
      if (attempt?.status === "pending") return;
      // The second click of a double click would otherwise use the holder's next ticket.
      if (feedbackColor === "green") return;
      showAttempt({ request, status: "pending" });
      request.sendRequest().then(
        (response) =>
          showAttempt(
            { request, status: "answered", response },
            response.color,
          ),
        (error: unknown) =>
          showAttempt({ request, status: "failed", error }, "amber"),
      );
    }

    function handleFrame(request: ScanRequest): void {
      const { subjectKey } = request;
      const { attempt, feedbackColor } = getState();
      const nowMs = Date.now();
      const isOnOverlay = attempt?.request.subjectKey === subjectKey;
      const isBusy = attempt?.status === "pending" || feedbackColor !== null;
      const isNewScan =
        !tracker.isInView(subjectKey, nowMs) && !(isBusy && isOnOverlay);
      // The frame stays unrecorded, so a later frame of this code starts its scan.
      if (isNewScan && isBusy) return;
      tracker.recordFrame(subjectKey, nowMs);
      if (isNewScan) submitRequest(request);
      else if (isOnOverlay) restartSuccessTimer();
    }

    return {
      attempt: null,
      feedbackColor: null,
      submitRequest,
      handleFrame,
      dismissAttempt: () => {
        if (getState().attempt?.status === "pending") return;
        tracker.clearSubjects();
        showAttempt(null);
      },
      setCameraRunning: (isRunning) =>
        isRunning
          ? tracker.resumeTracking(Date.now())
          : tracker.pauseTracking(Date.now()),
    };
  });
}
