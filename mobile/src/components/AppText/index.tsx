import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { colors, type ColorName } from "@/src/constants/colors";
import { typography, type TextVariant } from "@/src/constants/typography";

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
};

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = {
  hero: 1,
  pageTitle: 1,
  cardTitle: 2,
};

export default function AppText({
  variant = "body",
  color = variant === "secondary" ? "textSecondary" : "text",
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const headingLevel = HEADING_LEVELS[variant];
  return (
    <Text
      {...(headingLevel
        ? { role: "heading", "aria-level": headingLevel }
        : undefined)}
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: align,
          minWidth: 0,
          maxWidth: "100%",
        },
        style,
      ]}
    />
  );
}
