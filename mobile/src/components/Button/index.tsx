import type { ReactElement } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import Row from "@/src/components/Row";
import Touchable from "@/src/components/Touchable";
import { colors, type ColorName } from "@/src/constants/colors";
import {
  CONTROL_HEIGHT,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from "@/src/constants/layout";
import { useAsyncAction } from "@/src/lib/ui/useAsyncAction";
import { useIsOffline } from "@/src/stores/connectivity";

type Appearance = { fill?: ColorName; border?: ColorName; text: ColorName };

const VARIANTS = {
  primary: { fill: "action", text: "textInverse" },
  secondary: { fill: "surface", border: "action", text: "action" },
  danger: { fill: "danger", text: "textInverse" },
  dangerOutline: { fill: "surface", border: "danger", text: "danger" },
  brand: { fill: "brandBright", text: "text" },
  light: { fill: "surface", text: "text" },
  translucent: { fill: "surfaceTranslucent", text: "textInverse" },
  link: { text: "action" },
} satisfies Record<string, Appearance>;

const DISABLED_APPEARANCE: Appearance = {
  fill: "surfaceMuted",
  border: "border",
  text: "textSecondary",
};
const DISABLED_LINK_APPEARANCE: Appearance = { text: "textSecondary" };

type Props = {
  label: string;
  /** A returned promise shows the spinner and blocks presses until it settles; a rejection is shown as a toast. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows a lock icon with this text. */
  blockedReason?: string | null;
  /** Blocks the button while the app is offline. */
  isOnlineOnly?: boolean;
  /** Replaces `label` for screen readers, to tell repeated buttons apart. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  blockedReason,
  isOnlineOnly = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const isOffline = useIsOffline();
  const reason =
    isOnlineOnly && isOffline ? "Needs a connection" : blockedReason;
  const isInactive = isDisabled || Boolean(reason);
  const isBusy = isLoading || isRunning;
  const isLink = variant === "link";
  const disabledAppearance = isLink
    ? DISABLED_LINK_APPEARANCE
    : DISABLED_APPEARANCE;
  const { fill, border, text }: Appearance = isInactive
    ? disabledAppearance
    : VARIANTS[variant];
  const iconName = reason ? "lock" : icon;

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isInactive}
      onPress={isBusy ? undefined : runAction}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        isLink && styles.link,
        style,
      ]}
    >
      <Row justify="center">
        {isBusy ? (
          <ActivityIndicator aria-hidden size={18} color={colors[text]} />
        ) : (
          iconName && <Icon name={iconName} color={text} />
        )}
        <AppText
          variant="bodyStrong"
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
      {reason ? (
        <AppText variant="secondary" align="center">
          {reason}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderColor: "transparent",
    borderRadius: radii.md,
    borderWidth: 1,
    justifyContent: "center",
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The negative margin keeps the full touch target without making its row taller than the text.
  link: {
    marginVertical: -10,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
  },
  label: { flexShrink: 1 },
});
