import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";

const STEPS = ["Tickets", "Payment", "Done"] as const;

type Props = { currentStep: (typeof STEPS)[number] };

export default function CheckoutSteps({ currentStep }: Props): ReactElement {
  const currentIndex = STEPS.indexOf(currentStep);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${STEPS.length}: ${currentStep}`}
      style={styles.bar}
    >
      {STEPS.map((step, index) => {
        const isCurrent = index === currentIndex;
        const isComplete = index < currentIndex || currentStep === "Done";
        return (
          <Fragment key={step}>
            {index > 0 && <View style={styles.connector} />}
            <View
              style={[
                styles.marker,
                isCurrent && styles.currentMarker,
                isComplete && styles.completeMarker,
              ]}
            >
              {isComplete ? (
                <Icon name="check" size={15} color="textInverse" />
              ) : (
                <AppText
                  variant="badge"
                  color={isCurrent ? "textInverse" : "text"}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText variant="label" numberOfLines={1} style={styles.label}>
              {step}
            </AppText>
          </Fragment>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.lg,
    borderWidth: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  connector: { backgroundColor: colors.border, flex: 1, height: 1 },
  marker: {
    alignItems: "center",
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    justifyContent: "center",
    minHeight: 24,
    minWidth: 24,
  },
  currentMarker: { backgroundColor: colors.action },
  completeMarker: { backgroundColor: colors.success },
  label: { flexShrink: 1 },
});
