import { device } from "../support/device.ts";

export const getStringAsync = async () => device.clipboardText;

export async function setStringAsync(text: string) {
  device.clipboardText = text;
  return true;
}
