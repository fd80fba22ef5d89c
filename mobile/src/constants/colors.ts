export const colors = {
  brand: "#FF8A00",
  brandBright: "#FFA500",
  brandSoft: "#FFF4E6",
  action: "#0073E6",
  actionSoft: "#E8F2FD",
  purple: "#4E3975",
  price: "#C25400",
  success: "#027A3A",
  successSoft: "#E7F5EC",
  warning: "#F5B301",
  warningSoft: "#FEF6DC",
  danger: "#C0392B",
  dangerSoft: "#FCEEEC",
  text: "#0F172A",
  /** Meets 4.5:1 on `surface` and `surfaceMuted` only. */
  textSecondary: "#64748B",
  textInverse: "#FFFFFF",
  surface: "#FFFFFF",
  surfaceMuted: "#F8FAFC",
  surfaceDark: "#0C0C1B",
  surfaceTranslucent: "rgba(255, 255, 255, 0.16)",
  border: "#E3E3E5",
  inputBorder: "#C3CAD5",
  backdrop: "rgba(12, 12, 27, 0.6)",
  qrModule: "#000000",
} as const;
export type ColorName = keyof typeof colors;

export const pageGradient = [colors.surface, colors.brandBright] as const;

export const shadows = {
  card: "0 4px 12px rgba(15, 23, 42, 0.08)",
  raised: "0 6px 18px rgba(15, 23, 42, 0.22)",
} as const;

/** Status colours, each with a text colour that meets 4.5:1 on it. */
export const tones = {
  success: { fill: "success", text: "textInverse" },
  info: { fill: "action", text: "textInverse" },
  warning: { fill: "warning", text: "text" },
  danger: { fill: "danger", text: "textInverse" },
  neutral: { fill: "textSecondary", text: "textInverse" },
  purple: { fill: "purple", text: "textInverse" },
  dark: { fill: "surfaceDark", text: "textInverse" },
} as const satisfies Record<string, { fill: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;

/** Gradient stops from the top left to the bottom right. */
export type ArtworkPalette = readonly [string, string, string];

export const artworkPalettes = {
  membership: [colors.surfaceDark, "#2A2046", colors.purple],
  danger: ["#7A1B12", "#A32B1F", colors.danger],
  muted: ["#1E293B", "#475569", "#94A3B8"],
} as const satisfies Record<string, ArtworkPalette>;

export const seededArtworkPalettes = [
  [colors.surfaceDark, colors.purple, colors.brand],
  [colors.surfaceDark, "#5C4408", "#00B8E6"],
  [colors.surfaceDark, "#5B1A4A", "#FF5C7A"],
  [colors.surfaceDark, "#123F6B", "#2DD4BF"],
  [colors.surfaceDark, "#14503C", colors.warning],
  [colors.surfaceDark, "#2F2A8C", "#C77DFF"],
] as const satisfies readonly ArtworkPalette[];
