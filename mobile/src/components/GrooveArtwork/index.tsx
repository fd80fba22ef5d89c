import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import {
  artworkPalettes,
  colors,
  seededArtworkPalettes,
  type ArtworkPalette,
} from "@/src/constants/colors";

type Props = {
  /** Any text, such as an event id. Equal seeds get equal colours. */
  seed?: string;
  /** A fixed palette with faint grooves, which overrides `seed`. */
  palette?: keyof typeof artworkPalettes;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const GROOVE_RADII = Array.from({ length: 44 }, (_, index) => 10 + index * 12);

function selectPalette(seed: string): ArtworkPalette {
  const checksum = new TextEncoder()
    .encode(seed)
    .reduce((sum, byte) => sum + byte, 0);
  return (
    seededArtworkPalettes[checksum % seededArtworkPalettes.length] ??
    seededArtworkPalettes[0]
  );
}

export default function GrooveArtwork({
  seed = "",
  palette,
  style,
  children,
}: Props): ReactElement {
  return (
    <LinearGradient
      colors={palette ? artworkPalettes[palette] : selectPalette(seed)}
      locations={[0, 0.55, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.artwork, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <G
            fill="none"
            stroke={colors.surface}
            strokeOpacity={palette ? 0.07 : 0.18}
          >
            {GROOVE_RADII.map((radius) => (
              <Circle
                key={radius}
                cx={palette ? "100%" : "72%"}
                cy="58%"
                r={radius}
              />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: { backgroundColor: colors.surfaceDark, overflow: "hidden" },
});
