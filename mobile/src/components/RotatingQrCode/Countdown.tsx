import {
  CODE_GENERATION_LAG_MS,
  CODE_WINDOW_MS,
} from "@hotcue/core/rules/qrCode";
import { SECOND_MS } from "@hotcue/core/time/units";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import ProgressBar from "@/src/components/ProgressBar";
import { spacing } from "@/src/constants/layout";
import { useServerTime } from "@/src/lib/time/serverTime";

function countSecondsLeft(nowMs: number): number {
  return Math.ceil(
    (CODE_WINDOW_MS - ((nowMs - CODE_GENERATION_LAG_MS) % CODE_WINDOW_MS)) /
      SECOND_MS,
  );
}

export default function Countdown(): ReactElement {
  const secondsLeft = useServerTime(countSecondsLeft);
  return (
    <View style={styles.countdown}>
      <ProgressBar
        label="Time until the next code"
        value={secondsLeft}
        max={CODE_WINDOW_MS / SECOND_MS}
      />
      <AppText
        variant="secondary"
        align="center"
        style={styles.text}
      >{`New code in ${secondsLeft} s`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: spacing.sm, paddingHorizontal: "10%" },
  text: { fontVariant: ["tabular-nums"] },
});
