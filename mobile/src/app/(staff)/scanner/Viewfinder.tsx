import { CameraView, type BarcodeSettings } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "@/src/components/AppText";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { NO_CONNECTION_MESSAGE } from "@/src/lib/scanner/scanText";
import { useIsOffline } from "@/src/stores/connectivity";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };
const GUIDE_SIZE = 220;
const GUIDE_PATH =
  "M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78";

type Props = {
  isRunning: boolean;
  isTorchOn: boolean;
  isGuideVisible: boolean;
  /** Called for every frame that holds a code. The browser's camera keeps the first function that it is given. */
  onCode: (codeText: string) => void;
  onMountError: () => void;
};

export default function Viewfinder({
  isRunning,
  isTorchOn,
  isGuideVisible,
  onCode,
  onMountError,
}: Props): ReactElement {
  const isOffline = useIsOffline();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.viewfinder}>
      <CameraView
        facing="back"
        active={isRunning}
        enableTorch={isTorchOn && isRunning}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      {isGuideVisible && (
        <View style={styles.guide}>
          <Svg
            aria-hidden
            width={GUIDE_SIZE}
            height={GUIDE_SIZE}
            viewBox="0 0 100 100"
          >
            <Path
              d={GUIDE_PATH}
              fill="none"
              stroke={colors.brandBright}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
          <View style={styles.hint}>
            <AppText
              variant="label"
              color={isOffline ? "warning" : "textInverse"}
              align="center"
            >
              {isOffline
                ? NO_CONNECTION_MESSAGE
                : "Scan a card, guest pass or ticket"}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: "center" },
  guide: { alignItems: "center", gap: spacing.xl, padding: spacing.md },
  hint: {
    backgroundColor: colors.surfaceDark,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
