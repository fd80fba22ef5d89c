import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import AppText from "@/src/components/AppText";
import Row from "@/src/components/Row";
import { colors, shadows, tones, type Tone } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";

type Props = ViewProps & {
  title?: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** The colour of the left border. */
  tone?: Tone;
  /** Full-bleed content above the padded body. */
  media?: ReactNode;
};

export default function Card({
  title,
  action,
  tone,
  media,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        tone && {
          borderLeftWidth: 4,
          borderLeftColor: colors[tones[tone].fill],
        },
        style,
      ]}
    >
      {media}
      <View style={styles.body}>
        {title !== undefined && (
          <Row>
            <AppText variant="cardTitle" style={styles.title}>
              {title}
            </AppText>
            {action}
          </Row>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    boxShadow: shadows.card,
    overflow: "hidden",
  },
  body: { flexGrow: 1, gap: spacing.md, padding: 14 },
  title: { flex: 1 },
});
