import { formatUserName, USER_STATUS_LABELS } from "@hotcue/core/labels";
import { formatDate } from "@hotcue/core/time/format";
import type { UserStatus } from "@hotcue/core/model";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { INACTIVE_MEMBERSHIP_MESSAGES } from "@hotcue/core/rules/membership";
import AppText from "@/src/components/AppText";
import Badge from "@/src/components/Badge";
import GrooveArtwork from "@/src/components/GrooveArtwork";
import Row from "@/src/components/Row";
import { radii, spacing } from "@/src/constants/layout";
import { USER_STATUS_TONES } from "@/src/constants/statusTones";
import { useProfile } from "@/src/lib/resources/profile";
import { useMembershipStatus } from "@/src/lib/resources/useMembershipStatus";

type Props = { children: ReactNode };

function describeExpiry(
  status: UserStatus,
  expiresAt: string | null,
): string | null {
  if (expiresAt === null) return status === "active" ? "No expiry date" : null;
  return `${status === "active" ? "Valid through" : "Expiry date"} ${formatDate(expiresAt, "withYear")}`;
}

/** The signed-in user's tier, status, name and expiry above `children`. Red when suspended or expired. */
export default function MembershipCard({ children }: Props): ReactElement {
  const { user, tier, venue } = useProfile();
  const status = useMembershipStatus();
  const isBlocked = status === "suspended" || status === "expired";
  const expiryText = describeExpiry(status, user.expiresAt);

  return (
    <GrooveArtwork
      palette={isBlocked ? "danger" : "membership"}
      style={styles.card}
    >
      <View style={styles.details}>
        <Row>
          <AppText
            variant="overline"
            color={isBlocked ? "textInverse" : "brandBright"}
            style={styles.tier}
          >
            {tier?.name ?? venue.name}
          </AppText>
          <Badge
            label={USER_STATUS_LABELS[status]}
            tone={isBlocked ? "dark" : USER_STATUS_TONES[status]}
          />
        </Row>
        <AppText
          variant={user.displayName ? "hero" : "pageTitle"}
          color="textInverse"
        >
          {formatUserName(user)}
        </AppText>
        {expiryText !== null && (
          <AppText variant="secondary" color="textInverse">
            {expiryText}
          </AppText>
        )}
        {isBlocked && (
          <AppText variant="bodyStrong" color="textInverse">
            {INACTIVE_MEMBERSHIP_MESSAGES[status]}
          </AppText>
        )}
      </View>
      {children}
    </GrooveArtwork>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl, gap: spacing.md, padding: spacing.lg },
  details: { gap: spacing.xs },
  tier: { flex: 1 },
});
