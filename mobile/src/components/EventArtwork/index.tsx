import type { EventSummary } from "@hotcue/core/api/events";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import GrooveArtwork from "@/src/components/GrooveArtwork";
import { spacing } from "@/src/constants/layout";
import { resolveApiUrl } from "@/src/lib/api/client";

type Props = {
  event: EventSummary;
  /** Shows grey artwork instead of the event's image or colours. */
  isMuted?: boolean;
  /** Replaces the default 16:10 size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
};

export default function EventArtwork({
  event,
  isMuted = false,
  style = styles.poster,
  children,
}: Props): ReactElement {
  return (
    <GrooveArtwork
      seed={event.title}
      palette={isMuted ? "muted" : undefined}
      style={[styles.artwork, style]}
    >
      {event.imageUrl !== null && !isMuted && (
        <Image
          source={resolveApiUrl(event.imageUrl)}
          recyclingKey={event.imageUrl}
          accessibilityLabel={`Poster for ${event.title}`}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </GrooveArtwork>
  );
}

const styles = StyleSheet.create({
  artwork: { padding: spacing.md },
  poster: { aspectRatio: 16 / 10 },
});
