type PermissionName = "camera" | "notifications";
type PermissionStatus = "granted" | "denied" | "undetermined";

function createDeviceState() {
  return {
    secureStore: new Map<string, string>(),
    isSecureStoreFailing: false,
    permissions: { camera: "granted", notifications: "undetermined" } as Record<
      PermissionName,
      PermissionStatus
    >,
    /** The user's answer to a prompt for an undetermined permission. */
    permissionPromptResult: "granted" as PermissionStatus,
    permissionPrompts: [] as PermissionName[],
    pushToken: "device-push-token",
    brightness: 0.4,
    clipboardText: "",
    /** `startSeconds` is 0 for a sound that played from its start. */
    playedSounds: [] as { fileName: string; startSeconds: number }[],
    haptics: [] as string[],
    files: new Map<string, Uint8Array | string>(),
    sharedFiles: [] as {
      uri: string;
      mimeType?: string;
      content?: Uint8Array | string;
    }[],
    sharedMessages: [] as string[],
    printedHtml: [] as string[],
    /** The address open in the in-app browser. */
    webBrowserUrl: null as string | null,
  };
}

/** The state behind the native module mocks. Reset before each test. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export async function getPermission(name: PermissionName) {
  const status = device.permissions[name];
  return {
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
    expires: "never",
  };
}

export function requestPermission(name: PermissionName) {
  if (device.permissions[name] === "undetermined") {
    device.permissionPrompts.push(name);
    device.permissions[name] = device.permissionPromptResult;
  }
  return getPermission(name);
}
