import type { ScanColor } from "@hotcue/core/api/scan";
import { getScanLabel, isEarlyTicket } from "@hotcue/core/rules/scan";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import ResultOverlay from "@/src/app/(staff)/scanner/ResultOverlay";
import AppText from "@/src/components/AppText";
import Button from "@/src/components/Button";
import type { IconName } from "@/src/components/Icon";
import { colors } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";
import { SCAN_COLOR_TONES } from "@/src/constants/statusTones";
import { ConnectionError, getErrorMessage } from "@/src/lib/api/errors";
import {
  createOverrideRequest,
  type ScanRequest,
} from "@/src/lib/scanner/scanRequests";
import type { ScanAttempt } from "@/src/lib/scanner/scanSession";
import {
  describeBooking,
  describeSubject,
  NO_CONNECTION_MESSAGE,
} from "@/src/lib/scanner/scanText";
import { useVenueTime } from "@/src/lib/time/useVenueTime";

const ICONS: Record<ScanColor, IconName> = {
  green: "check-circle",
  amber: "alert-triangle",
  red: "x-octagon",
};

type Props = {
  attempt: ScanAttempt;
  onSubmit: (request: ScanRequest) => void;
  onDismiss: () => void;
};

export default function ScanOverlay({
  attempt,
  onSubmit,
  onDismiss,
}: Props): ReactElement {
  const venueTime = useVenueTime();

  if (attempt.status === "pending")
    return (
      <View style={[StyleSheet.absoluteFill, styles.pending]}>
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.textInverse}
        />
        <AppText variant="rowTitle" color="textInverse" align="center">
          Checking…
        </AppText>
      </View>
    );

  if (attempt.status === "failed") {
    const isConnectionError = attempt.error instanceof ConnectionError;
    const advice = isConnectionError
      ? "Try again, or use the printed door list."
      : getErrorMessage(attempt.error);
    return (
      <ResultOverlay
        tone="warning"
        icon={isConnectionError ? "wifi-off" : "alert-circle"}
        headline={isConnectionError ? NO_CONNECTION_MESSAGE : "Couldn't verify"}
        lines={[{ text: advice, variant: "input" }]}
        onDismiss={onDismiss}
        action={
          <Button
            label="Try again"
            icon="refresh-cw"
            variant="light"
            onPress={() => onSubmit(attempt.request)}
          />
        }
      />
    );
  }

  const { response } = attempt;
  return (
    <ResultOverlay
      tone={SCAN_COLOR_TONES[response.color]}
      icon={ICONS[response.color]}
      headline={getScanLabel(response)}
      lines={[
        { text: response.displayName, variant: "pageTitle", numberOfLines: 2 },
        { text: describeSubject(response), variant: "input", numberOfLines: 2 },
        { text: response.reason, variant: "rowTitle" },
        { text: describeBooking(response, venueTime), variant: "body" },
      ]}
      onDismiss={onDismiss}
      action={
        isEarlyTicket(response) && (
          <Button
            label="Use ticket anyway"
            variant="light"
            onPress={() => onSubmit(createOverrideRequest(response.id))}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  pending: {
    backgroundColor: colors.backdrop,
    gap: spacing.md,
    justifyContent: "center",
  },
});
