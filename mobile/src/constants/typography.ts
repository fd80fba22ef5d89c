import type { TextStyle } from "react-native";

export const typography = {
  hero: { fontSize: 26, lineHeight: 32, fontWeight: "800" },
  pageTitle: { fontSize: 22, lineHeight: 28, fontWeight: "800" },
  price: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  input: { fontSize: 16 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "700" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  secondary: { fontSize: 14, lineHeight: 19 },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: "700",
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
