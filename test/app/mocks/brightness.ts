import { device } from "../support/device.ts";

const SYSTEM_BRIGHTNESS = device.brightness;

export const isAvailableAsync = async () => true;
export const getBrightnessAsync = async () => device.brightness;
export const restoreSystemBrightnessAsync = () =>
  setBrightnessAsync(SYSTEM_BRIGHTNESS);

export async function setBrightnessAsync(brightness: number) {
  device.brightness = brightness;
}
