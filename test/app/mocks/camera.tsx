import { act, screen } from "@testing-library/react-native";
import { createPermissionHook } from "expo";
import { useEffect, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { getPermission, requestPermission } from "../support/device.ts";

const CAMERA_TEST_ID = "camera";

export const useCameraPermissions = createPermissionHook({
  getMethod: () => getPermission("camera"),
  requestMethod: () => requestPermission("camera"),
});

export function CameraView({ ref, onCameraReady, active = true, ...props }) {
  const [isPreviewPaused, setIsPreviewPaused] = useState(false);
  useImperativeHandle(ref, () => ({
    pausePreview: async () => setIsPreviewPaused(true),
    resumePreview: async () => setIsPreviewPaused(false),
  }));
  useEffect(() => void onCameraReady?.(), []);
  return (
    <View
      {...props}
      testID={CAMERA_TEST_ID}
      isRunning={active && !isPreviewPaused}
    />
  );
}

/** Returns the props of the mounted `CameraView`, and `isRunning`. */
export async function findCameraProps() {
  return (
    await screen.findByTestId(CAMERA_TEST_ID, { includeHiddenElements: true })
  ).props;
}

/** Delivers one camera frame that holds a QR code of `text`. A paused camera ignores it. */
export async function showCodeToCamera(text: string) {
  const { isRunning, onBarcodeScanned } = await findCameraProps();
  if (isRunning) act(() => void onBarcodeScanned?.({ type: "qr", data: text }));
}
