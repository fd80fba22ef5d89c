import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, type LayoutChangeEvent } from "react-native";
import AppText from "@/src/components/AppText";
import Row from "@/src/components/Row";
import Touchable from "@/src/components/Touchable";
import { colors } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii, spacing } from "@/src/constants/layout";
import type { Option } from "@/src/lib/ui/options";
import { useLayout } from "@/src/lib/ui/useLayout";

/** How much of the preceding chips stays visible when the initial selection is scrolled into view. */
const SCROLL_MARGIN = 160;

export type ChipGroupProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<NoInfer<Value>>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single choice. Scrolls sideways on a phone and wraps on a wider screen. */
export default function ChipGroup<
  Value extends string | number | null | undefined,
>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactElement {
  const { isCompact } = useLayout();
  const scrollerRef = useRef<ScrollView>(null);

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollerRef.current?.scrollTo({
      x: Math.max(0, layout.x - SCROLL_MARGIN),
      animated: false,
    });
  }

  const chips = (
    <Row role="radiogroup" aria-label={label} isWrapping={!isCompact}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onLayout={(event) => {
            if (option.value === value) revealChip(event);
          }}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value && styles.selected]}
        >
          <AppText
            variant="label"
            color={option.value === value ? "text" : "textSecondary"}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
  if (!isCompact) return chips;
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  scrollerContent: { paddingHorizontal: spacing.md },
  chip: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
  selected: {
    backgroundColor: colors.brandSoft,
    borderColor: colors.brandBright,
    borderWidth: 2,
    paddingHorizontal: spacing.lg - 1,
  },
});
