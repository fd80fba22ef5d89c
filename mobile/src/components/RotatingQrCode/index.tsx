import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Button from "@/src/components/Button";
import EmptyState from "@/src/components/EmptyState";
import Countdown from "@/src/components/RotatingQrCode/Countdown";
import { colors } from "@/src/constants/colors";
import { refreshApiQueries } from "@/src/lib/api/queryClient";
import type { CodeSubject } from "@/src/lib/codes/codeSecrets";
import { useRotatingCode } from "@/src/lib/codes/useRotatingCode";
import { useFullBrightness } from "@/src/lib/device/brightness";

const MAX_SIZE = 288;
/** The horizontal padding of the page and the cards around the code. */
const SURROUNDING_WIDTH = 88;
/** Four modules of the smallest symbol that holds a rotating code, which has 33. */
const QUIET_ZONE_RATIO = 4 / 33;

const LABELS = { member: "Membership QR code", ticket: "Ticket QR code" };

function ScannableDisplay(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFullBrightness();
  return null;
}

/** Shows the live code of a card or ticket whose secret was stored with `saveCodeSecret`. Place it on white. */
function RotatingQrCode({ kind, id }: CodeSubject): ReactElement {
  const code = useRotatingCode({ kind, id });
  const isFocused = useIsFocused();
  const size = Math.min(
    MAX_SIZE,
    useWindowDimensions().width - SURROUNDING_WIDTH,
  );

  if (code === null) {
    return (
      <EmptyState
        isInline
        icon="download-cloud"
        title="Your code isn't on this device yet"
        message="Connect once to load it. After that it works without a connection."
      >
        <Button label="Retry" variant="secondary" onPress={refreshApiQueries} />
      </EmptyState>
    );
  }

  return (
    <View style={[styles.container, { width: size }]}>
      {isFocused && <ScannableDisplay />}
      <View style={{ height: size }}>
        {code !== undefined && (
          <View accessible role="img" aria-label={LABELS[kind]}>
            <QRCode
              value={code}
              size={size}
              quietZone={size * QUIET_ZONE_RATIO}
              color={colors.qrModule}
              backgroundColor={colors.surface}
            />
          </View>
        )}
      </View>
      <Countdown />
    </View>
  );
}

export default memo(RotatingQrCode);

const styles = StyleSheet.create({ container: { alignSelf: "center" } });
