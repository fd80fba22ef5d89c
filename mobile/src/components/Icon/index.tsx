import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { colors, type ColorName } from "@/src/constants/colors";

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

export default function Icon({
  name,
  size = 18,
  color = "text",
}: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
