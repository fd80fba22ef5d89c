import { act, screen } from "@testing-library/react-native";
import { createPermissionHook } from "expo";
import { useEffect } from "react";
import { View } from "react-native";
import { getPermission, requestPermission } from "../support/device.ts";

const CAMERA_TEST_ID = "camera";

/** Each value that `isRunning` has had since the camera was mounted. */
export const cameraRunningHistory: boolean[] = [];

export const useCameraPermissions = createPermissionHook({
  getMethod: () => getPermission("camera"),
  requestMethod: () => requestPermission("camera"),
});

export function CameraView({ active = true, ...props }) {
  useEffect(() => void cameraRunningHistory.splice(0), []);
  useEffect(() => void cameraRunningHistory.push(active), [active]);
  return <View {...props} testID={CAMERA_TEST_ID} isRunning={active} />;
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
  if (isRunning) act(() => void onBarcodeScanned({ type: "qr", data: text }));
}
