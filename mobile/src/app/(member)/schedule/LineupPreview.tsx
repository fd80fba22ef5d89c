import type { Schedule } from "@hotcue/core/api/schedule";
import {
  findUploadedGraphicUrl,
  listDateSlots,
} from "@hotcue/core/rules/schedule";
import { formatDate } from "@hotcue/core/time/format";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/src/components/AppText";
import GrooveArtwork from "@/src/components/GrooveArtwork";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";
import { typography } from "@/src/constants/typography";
import { resolveApiUrl } from "@/src/lib/api/client";

const MAX_NAME_COUNT = 4;
const DEFAULT_ASPECT_RATIO = 16 / 10;
/** A taller image is letterboxed. */
const MIN_ASPECT_RATIO = 4 / 5;

type Props = { schedule: Schedule; date: string };

/** Shows the uploaded graphic, otherwise a summary in the style of the generated one. */
export default function LineupPreview({ schedule, date }: Props): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [failedUrl, setFailedUrl] = useState<string>();
  const uploadedUrl = findUploadedGraphicUrl(schedule.items, date);
  if (uploadedUrl && uploadedUrl !== failedUrl)
    return (
      <Image
        source={resolveApiUrl(uploadedUrl)}
        accessibilityLabel={`Lineup graphic for ${formatDate(date, "long")}`}
        contentFit="contain"
        onLoad={({ source }) =>
          setAspectRatio(
            Math.max(MIN_ASPECT_RATIO, source.width / source.height),
          )
        }
        onError={() => setFailedUrl(uploadedUrl)}
        style={[styles.frame, { aspectRatio }]}
      />
    );

  // Reversed, so that the performer of the last slot is listed first.
  const names = [
    ...new Set(
      listDateSlots(schedule.items, date)
        .map(({ performerName }) => performerName)
        .reverse(),
    ),
  ];
  return (
    <GrooveArtwork style={[styles.frame, styles.artwork]}>
      <AppText
        aria-hidden
        variant="overline"
        color="brandBright"
      >{`${formatDate(date)} · Lineup`}</AppText>
      {names.slice(0, MAX_NAME_COUNT).map((name) => (
        <AppText
          key={name}
          aria-hidden
          color="textInverse"
          numberOfLines={2}
          style={typography.hero}
        >
          {name}
        </AppText>
      ))}
      {names.length > MAX_NAME_COUNT && (
        <AppText
          aria-hidden
          variant="bodyStrong"
          color="textInverse"
        >{`+ ${names.length - MAX_NAME_COUNT} more`}</AppText>
      )}
    </GrooveArtwork>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.surfaceDark, borderRadius: radii.lg },
  artwork: {
    gap: spacing.xs,
    justifyContent: "center",
    minHeight: 216,
    padding: 18,
  },
});
