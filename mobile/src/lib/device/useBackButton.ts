import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onPress` is set, Android's Back button calls it instead of leaving the screen. */
export function useBackButton(onPress: (() => void) | undefined): void {
  useEffect(() => {
    if (!onPress || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}
