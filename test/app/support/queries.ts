import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { verifyCodeText } from "../../support/rotatingCode.ts";
import { server } from "./appTest.tsx";

/** Presses through `Pressable`. `fireEvent.press` on a busy button would call the `onPress` prop of an ancestor. */
export function pressElement(element: ReturnType<typeof screen.getByRole>) {
  fireEvent(element, "click", {});
}

/** Waits until a button named `name` is enabled and idle, and presses it. Of several, the last is topmost. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", {
    name,
    disabled: false,
    busy: false,
  });
  pressElement(buttons.at(-1));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Returns the text encoded in the QR code on screen. */
export async function readQrCode(): Promise<string> {
  const image = await screen.findByRole("img", { name: /QR code/ });
  return within(image).UNSAFE_getByType(QRCode).props.value;
}

/** Waits until the server would accept the code on screen as signed with `secret`. */
export function waitForValidCode(secret: string) {
  return waitFor(async () =>
    expect(await verifyCodeText(server, await readQrCode(), secret)).toBe(
      "valid",
    ),
  );
}

/** Returns all of AsyncStorage as one string. */
export async function readAsyncStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

/** Waits for the delayed write that puts `text` in the offline cache. */
export function waitUntilCached(text: string) {
  return waitFor(async () => expect(await readAsyncStorage()).toContain(text));
}

/** Waits for the screen reader announcement of a toast, which outlasts the toast itself. */
export function waitForToast(message: string) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      message,
    ),
  );
}
