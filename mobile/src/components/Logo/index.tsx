import type { ReactElement } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import AppText from "@/src/components/AppText";
import Row from "@/src/components/Row";
import { colors, type ColorName } from "@/src/constants/colors";

type Props = { size?: number; color?: ColorName };

export default function Logo({
  size = 26,
  color = "text",
}: Props): ReactElement {
  return (
    <Row>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.brand} />
        <G fill="none" stroke={colors.surfaceDark} strokeOpacity={0.18}>
          <Circle cx={50} cy={50} r={43} />
          <Circle
            cx={50}
            cy={50}
            r={36.5}
            strokeWidth={3}
            strokeOpacity={0.3}
          />
          <Circle cx={50} cy={50} r={30} />
        </G>
        <Path
          fill={colors.surfaceDark}
          d="M44 52.4a12 12 0 1 1 12 0L59 71H41z"
        />
      </Svg>
      <AppText
        color={color}
        allowFontScaling={false}
        style={{
          fontSize: size * 0.78,
          fontWeight: "800",
          letterSpacing: -0.3,
          lineHeight: size,
        }}
      >
        Hotcue
      </AppText>
    </Row>
  );
}
