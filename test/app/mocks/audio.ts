import { useMemo } from "react";
import { device } from "../support/device.ts";

export const setAudioModeAsync = jest.fn(async () => undefined);

/** Like the native player, this one stays at the end of the sound until `seekTo` is called. */
function createAudioPlayer(fileName: string) {
  let positionSeconds = 0;
  return {
    play() {
      device.playedSounds.push({ fileName, startSeconds: positionSeconds });
      positionSeconds = Infinity;
    },
    async seekTo(seconds: number) {
      positionSeconds = seconds;
    },
  };
}

export function useAudioPlayer(fileName: string) {
  return useMemo(() => createAudioPlayer(fileName), [fileName]);
}
