import { PermissionStatus } from "expo";
import { useCameraPermissions } from "expo-camera";
import { useEffect, useState, type ReactNode } from "react";
import { Linking, Platform } from "react-native";
import CameraMessage from "@/src/app/(staff)/scanner/CameraMessage";
import Button from "@/src/components/Button";
import { useIsAppActive } from "@/src/lib/device/useIsAppActive";

type Props = {
  onLookUp: () => void;
  children: (onMountError: () => void) => ReactNode;
};

// A page cannot open the browser's settings.
const CAN_OPEN_SETTINGS = Platform.OS !== "web";
const DENIED_MESSAGE = CAN_OPEN_SETTINGS
  ? "Hotcue needs the camera to read QR codes. Allow it in your phone's settings."
  : "Hotcue needs the camera to read QR codes. Select the icon beside the address bar, allow the camera for this site, then try again.";

/** Renders `children` when the camera is permitted and working, and otherwise says what to do. */
export default function CameraGate({ onLookUp, children }: Props): ReactNode {
  const [permission, requestPermission, refreshPermission] =
    useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) void refreshPermission();
  }, [isAppActive, refreshPermission]);

  if (!permission) return null;
  if (permission.granted && !hasMountError)
    return children(() => setHasMountError(true));

  const lookUpButton = (
    <Button
      label="Check in by name"
      icon="search"
      variant="translucent"
      onPress={onLookUp}
    />
  );
  if (permission.granted)
    return (
      <CameraMessage
        icon="camera-off"
        title="No camera available"
        message="Check that this device has a camera and that no other app is using it."
      >
        <Button label="Try again" onPress={() => setHasMountError(false)} />
        {lookUpButton}
      </CameraMessage>
    );
  if (permission.status === PermissionStatus.UNDETERMINED)
    return (
      <CameraMessage
        icon="camera"
        title="Scan with your camera"
        message="Hotcue uses it to read cards, guest passes and tickets. Nothing is recorded."
      >
        <Button label="Allow camera" onPress={requestPermission} />
        {lookUpButton}
      </CameraMessage>
    );
  return (
    <CameraMessage
      icon="camera-off"
      title="Camera access is off"
      message={DENIED_MESSAGE}
    >
      {CAN_OPEN_SETTINGS ? (
        <Button label="Open settings" onPress={() => Linking.openSettings()} />
      ) : (
        <Button label="Try again" onPress={requestPermission} />
      )}
      {lookUpButton}
    </CameraMessage>
  );
}
