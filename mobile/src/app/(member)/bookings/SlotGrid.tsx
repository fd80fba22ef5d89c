import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import ColumnGrid from "@/src/components/ColumnGrid";
import Touchable from "@/src/components/Touchable";
import { colors, type ColorName } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii } from "@/src/constants/layout";
import { useLayout } from "@/src/lib/ui/useLayout";

const SLOT_GAP = 6;

export type Slot = {
  startsAt: string;
  label: string;
  /** Read by screen readers after the time; null for a free slot. */
  occupancy: "taken" | "closed" | "yours" | null;
  /** True for every slot that the chosen start and length cover. */
  isSelected: boolean;
};

type Appearance = { fill: ColorName; border: ColorName; text: ColorName };

function getAppearance({ occupancy, isSelected }: Slot): Appearance {
  if (isSelected)
    return occupancy
      ? { fill: "dangerSoft", border: "danger", text: "danger" }
      : { fill: "action", border: "action", text: "textInverse" };
  if (occupancy === "yours")
    return { fill: "brandSoft", border: "brandBright", text: "text" };
  return occupancy
    ? { fill: "surfaceMuted", border: "border", text: "textSecondary" }
    : { fill: "surface", border: "border", text: "text" };
}

type Props = {
  slots: readonly Slot[];
  /** The chosen start. */
  value: string | undefined;
  onChange: (startsAt: string) => void;
};

/** Occupied slots stay pressable, so that choosing one shows why it is refused. */
export default function SlotGrid({
  slots,
  value,
  onChange,
}: Props): ReactElement {
  const columnCount = useLayout().columnCount * 4;
  return (
    <View role="radiogroup" aria-label="Start time">
      <ColumnGrid columnCount={columnCount} gap={SLOT_GAP}>
        {slots.map((slot) => {
          const { startsAt, label, occupancy } = slot;
          const { fill, border, text } = getAppearance(slot);
          const isOwn = occupancy === "yours";
          return (
            <Touchable
              key={startsAt}
              role="radio"
              aria-label={occupancy ? `${label}, ${occupancy}` : label}
              aria-checked={startsAt === value}
              onPress={() => onChange(startsAt)}
              style={[
                styles.slot,
                { backgroundColor: colors[fill], borderColor: colors[border] },
              ]}
            >
              <AppText
                variant="label"
                color={text}
                align="center"
                style={occupancy && !isOwn && styles.unavailable}
              >
                {label}
              </AppText>
              {isOwn && (
                <AppText variant="badge" color={text} align="center">
                  Yours
                </AppText>
              )}
            </Touchable>
          );
        })}
      </ColumnGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    borderRadius: radii.sm,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
  },
  unavailable: { fontWeight: "400", textDecorationLine: "line-through" },
});
