import { useWindowDimensions } from "react-native";
import { breakpoints, spacing } from "@/src/constants/layout";

type Layout = {
  isCompact: boolean;
  hasPermanentDrawer: boolean;
  sidePadding: number;
  columnCount: number;
};

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isCompact = width < breakpoints.tablet;
  return {
    isCompact,
    hasPermanentDrawer: width >= breakpoints.permanentDrawer,
    sidePadding: isCompact ? spacing.md : spacing.xl,
    columnCount: [0, breakpoints.twoColumns, breakpoints.threeColumns].filter(
      (minWidth) => width >= minWidth,
    ).length,
  };
}
