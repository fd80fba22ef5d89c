import type { KeyboardEvent, ReactElement } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { PRESSED_OPACITY } from "@/src/constants/layout";

type Props = Omit<PressableProps, "role" | "onPress" | "style"> & {
  role: "button" | "link" | "checkbox" | "radio" | "tab";
  onPress: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` that dims while it is pressed. */
export default function Touchable({
  style,
  ...pressableProps
}: Props): ReactElement {
  const { role, disabled, onPress } = pressableProps;
  // react-native-web handles the space bar only for the role "button".
  const needsKeyHandler =
    Platform.OS === "web" && role !== "button" && !disabled;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <Pressable
      {...pressableProps}
      {...(needsKeyHandler && { onKeyDown: handleKeyDown })}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
