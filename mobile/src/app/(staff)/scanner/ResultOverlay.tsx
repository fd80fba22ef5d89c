import type { ReactElement, ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { colors, tones, type Tone } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";
import type { TextVariant } from "@/src/constants/typography";

const SHORT_WINDOW_HEIGHT = 720;

type Props = {
  tone: Tone;
  icon: IconName;
  headline: string;
  /** A line without text is omitted. */
  lines: {
    text: string | null;
    variant: TextVariant;
    numberOfLines?: number;
  }[];
  onDismiss: () => void;
  /** A button below the text. */
  action: ReactNode;
};

export default function ResultOverlay({
  tone,
  icon,
  headline,
  lines,
  onDismiss,
  action,
}: Props): ReactElement {
  const { fill, text: textColor } = tones[tone];
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View
      role="alert"
      aria-label="Scan result"
      aria-live="assertive"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[fill] }]}
    >
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Touchable role="button" onPress={onDismiss} style={styles.result}>
          <View style={styles.message}>
            <Icon
              name={icon}
              size={isShortWindow ? 56 : 104}
              color={textColor}
            />
            <AppText
              variant="hero"
              color={textColor}
              align="center"
              style={!isShortWindow && styles.largeHeadline}
            >
              {headline}
            </AppText>
            {lines.map(({ text, ...textProps }, index) =>
              text ? (
                <AppText
                  key={index}
                  {...textProps}
                  color={textColor}
                  align="center"
                >
                  {text}
                </AppText>
              ) : null,
            )}
          </View>
          <AppText variant="secondary" color={textColor} align="center">
            Tap to dismiss
          </AppText>
        </Touchable>
      </ScrollView>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  result: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  message: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: "center",
  },
  largeHeadline: { fontSize: 36, lineHeight: 42, marginTop: spacing.xs },
  action: {
    alignSelf: "center",
    maxWidth: 400,
    padding: spacing.lg,
    paddingTop: 0,
    width: "100%",
  },
});
