import type { Arrivals } from "@hotcue/core/api/checkIn";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import IconButton from "@/src/components/IconButton";
import Row from "@/src/components/Row";
import { MIN_TARGET_SIZE, spacing } from "@/src/constants/layout";
import { summarizeArrivals } from "@/src/lib/scanner/scanText";
import { useAppNavigation } from "@/src/lib/ui/navigation";

type Props = {
  arrivals: Arrivals | undefined;
  isLookUpOpen: boolean;
  onToggleLookUp: () => void;
  isTorchOn: boolean;
  /** Undefined hides the torch button. */
  onToggleTorch: (() => void) | undefined;
};

export default function ScannerHeader({
  arrivals,
  isLookUpOpen,
  onToggleLookUp,
  isTorchOn,
  onToggleTorch,
}: Props): ReactElement {
  const { goBack } = useAppNavigation();
  const summary = arrivals && summarizeArrivals(arrivals);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={isLookUpOpen ? "arrow-left" : "x"}
        label={isLookUpOpen ? "Back to scanning" : "Close scanner"}
        color="textInverse"
        size={24}
        onPress={isLookUpOpen ? onToggleLookUp : goBack}
      />
      <View style={styles.summary}>
        <AppText
          role="heading"
          variant="rowTitle"
          color="textInverse"
          align="center"
          numberOfLines={1}
        >
          {summary?.title ?? "Scanner"}
        </AppText>
        {summary?.counts ? (
          <AppText variant="secondary" color="textInverse" align="center">
            {summary.counts}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailingActions}>
        {!isLookUpOpen && (
          <IconButton
            icon="search"
            label="Look up by name"
            color="textInverse"
            size={24}
            onPress={onToggleLookUp}
          />
        )}
        {onToggleTorch && (
          <IconButton
            icon="zap"
            label={isTorchOn ? "Turn torch off" : "Turn torch on"}
            color={isTorchOn ? "text" : "textInverse"}
            fill={isTorchOn ? "brandBright" : undefined}
            size={24}
            onPress={onToggleTorch}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.sm },
  summary: { flex: 1 },
  trailingActions: {
    flexDirection: "row",
    justifyContent: "flex-end",
    width: 2 * MIN_TARGET_SIZE,
  },
});
