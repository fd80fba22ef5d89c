import { checkInEndpoints } from "@hotcue/core/api/checkIn";
import { SECOND_MS } from "@hotcue/core/time/units";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import {
  SafeAreaView,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import ArrivalsSummary from "@/src/app/(staff)/scanner/ArrivalsSummary";
import CameraGate from "@/src/app/(staff)/scanner/CameraGate";
import LookUpPanel from "@/src/app/(staff)/scanner/LookUpPanel";
import PanelScrollView from "@/src/app/(staff)/scanner/PanelScrollView";
import RecentScans from "@/src/app/(staff)/scanner/RecentScans";
import ScannerHeader from "@/src/app/(staff)/scanner/ScannerHeader";
import ScanOverlay from "@/src/app/(staff)/scanner/ScanOverlay";
import Viewfinder from "@/src/app/(staff)/scanner/Viewfinder";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { useEndpointQuery } from "@/src/lib/api/useEndpointQuery";
import {
  createCodeRequest,
  createManualRequest,
} from "@/src/lib/scanner/scanRequests";
import { useScanSession } from "@/src/lib/scanner/useScanSession";
import { useBackButton } from "@/src/lib/device/useBackButton";
import { useIsAppActive } from "@/src/lib/device/useIsAppActive";
import { useLayout } from "@/src/lib/ui/useLayout";

const ARRIVALS_POLL_INTERVAL_MS = 5 * SECOND_MS;

export default function ScannerPage(): ReactElement {
  const { isCompact } = useLayout();
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom };
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isLookUpOpen, setIsLookUpOpen] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasCameraArea = !(isCompact && isLookUpOpen);
  const session = useScanSession(hasCameraArea && isFocused && isAppActive);
  const arrivalsQuery = useEndpointQuery(
    checkInEndpoints.getArrivals,
    {},
    { refetchInterval: ARRIVALS_POLL_INTERVAL_MS },
  );
  useBackButton(
    isFocused && isLookUpOpen ? () => setIsLookUpOpen(false) : undefined,
  );

  const overlay = session.attempt && (
    <ScanOverlay
      attempt={session.attempt}
      onSubmit={session.submitRequest}
      onDismiss={session.dismissAttempt}
    />
  );
  const arrivalsSummary = <ArrivalsSummary query={arrivalsQuery} />;

  return (
    <SafeAreaView
      role="main"
      edges={["top", "left", "right"]}
      style={styles.page}
    >
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScannerHeader
          arrivals={arrivalsQuery.data}
          isLookUpOpen={isLookUpOpen}
          onToggleLookUp={() => setIsLookUpOpen(!isLookUpOpen)}
          isTorchOn={isTorchOn}
          onToggleTorch={
            hasCameraArea ? () => setIsTorchOn(!isTorchOn) : undefined
          }
        />
        <View
          style={[styles.body, !isCompact && [styles.wideBody, bottomInset]]}
        >
          {hasCameraArea && (
            <View
              style={[styles.cameraArea, isCompact && styles.compactCameraArea]}
            >
              {isFocused && (
                <CameraGate onLookUp={() => setIsLookUpOpen(true)}>
                  {(onMountError) => (
                    <Viewfinder
                      isRunning={session.isCameraRunning}
                      isTorchOn={isTorchOn}
                      isGuideVisible={!overlay}
                      onCode={(code) =>
                        session.handleFrame(createCodeRequest(code))
                      }
                      onMountError={onMountError}
                    />
                  )}
                </CameraGate>
              )}
              {overlay}
            </View>
          )}
          <View
            style={[
              styles.panel,
              isCompact ? [styles.bottomPanel, bottomInset] : styles.sidePanel,
            ]}
          >
            {isLookUpOpen ? (
              <LookUpPanel
                onCheckIn={(entry) =>
                  session.submitRequest(createManualRequest(entry))
                }
              >
                {arrivalsSummary}
              </LookUpPanel>
            ) : (
              <PanelScrollView>
                {!isCompact && arrivalsSummary}
                <RecentScans />
              </PanelScrollView>
            )}
            {!hasCameraArea && overlay}
          </View>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surfaceDark, flex: 1 },
  fill: { flex: 1 },
  body: { flex: 1, gap: spacing.md },
  wideBody: {
    flexDirection: "row",
    gap: spacing.lg,
    marginBottom: spacing.lg,
    marginHorizontal: spacing.lg,
  },
  cameraArea: {
    backgroundColor: colors.surfaceTranslucent,
    borderRadius: radii.xl,
    flex: 2.1,
    overflow: "hidden",
  },
  compactCameraArea: { marginHorizontal: spacing.md },
  panel: { backgroundColor: colors.surface, overflow: "hidden" },
  bottomPanel: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    flex: 1,
  },
  sidePanel: { borderRadius: radii.xl, width: 380 },
});
