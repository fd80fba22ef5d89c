import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import Icon, { type IconName } from "@/src/components/Icon";
import { colors, type ColorName } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii } from "@/src/constants/layout";
import { useAsyncAction } from "@/src/lib/ui/useAsyncAction";

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  color = "action",
  fill,
  size = 20,
  isDisabled = false,
}: Props): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={runAction}
      style={({ pressed }) => [
        styles.button,
        fill && { backgroundColor: colors[fill] },
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.md,
    height: MIN_TARGET_SIZE,
    justifyContent: "center",
    width: MIN_TARGET_SIZE,
  },
  dimmed: { opacity: 0.4 },
});
