import { formatNumber } from "@hotcue/core/labels";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon, { type IconName } from "@/src/components/Icon";
import { colors, type ColorName } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { typography } from "@/src/constants/typography";

type Props = {
  tiles: {
    label: string;
    count: number;
    icon: IconName;
    iconColor: ColorName;
  }[];
};

/** A row of labelled counts, for use inside a card. */
export default function CountTiles({ tiles }: Props): ReactElement {
  return (
    <View role="list" style={styles.tiles}>
      {tiles.map(({ label, count, icon, iconColor }) => (
        <View
          key={label}
          accessible
          role="listitem"
          aria-label={`${label}: ${count}`}
          style={styles.tile}
        >
          <Icon name={icon} size={20} color={iconColor} />
          <View>
            <AppText style={typography.hero}>{formatNumber(count)}</AppText>
            <AppText variant="secondary">{label}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexGrow: 1, gap: spacing.sm },
  tile: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.md,
    flex: 1,
    gap: spacing.sm,
    justifyContent: "space-between",
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
});
