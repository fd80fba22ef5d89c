export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

/** Minimum window widths. */
export const breakpoints = {
  twoColumns: 700,
  tablet: 768,
  permanentDrawer: 1024,
  threeColumns: 1200,
} as const;

export const contentWidths = { narrow: 640, wide: 1280 } as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const PRESSED_OPACITY = 0.7;
