import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import {
  createScanSession,
  type ScanSession,
} from "@/src/lib/scanner/scanSession";
import {
  IS_CAMERA_PAUSED_FOR_FEEDBACK,
  useScanFeedback,
} from "@/src/lib/scanner/useScanFeedback";

/** Lets the overlay paint before the lists are refetched. */
const REFRESH_DELAY_MS = 50;

/** Runs a scan session for the lifetime of the screen, with feedback and fresh lists after each result. */
export function useScanSession(
  isCameraVisible: boolean,
): ScanSession & { isCameraRunning: boolean } {
  const [store] = useState(createScanSession);
  const session = useStore(store);
  const { feedbackColor, setCameraRunning } = session;
  const playFeedback = useEffectEvent(useScanFeedback());
  const isCameraRunning =
    isCameraVisible && !(IS_CAMERA_PAUSED_FOR_FEEDBACK && feedbackColor);

  useEffect(
    () => setCameraRunning(isCameraRunning),
    [isCameraRunning, setCameraRunning],
  );

  useEffect(() => {
    if (!feedbackColor) return;
    playFeedback(feedbackColor);
    setTimeout(() => void refreshApiQueries(), REFRESH_DELAY_MS);
  }, [feedbackColor]);

  return { ...session, isCameraRunning };
}
