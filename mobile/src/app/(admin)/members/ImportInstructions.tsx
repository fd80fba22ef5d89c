import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import IconRow from "@/src/components/IconRow";
import Row from "@/src/components/Row";
import { colors } from "@/src/constants/colors";
import { radii, spacing } from "@/src/constants/layout";

const COLUMN_DESCRIPTIONS = {
  "E-mail": "Required. It identifies the member.",
  Name: "Or First name and Last name.",
  Tier: "The name of one of your tiers.",
  Expiry: "The last valid day, like 30 Jun 2027.",
};

export default function ImportInstructions(): ReactElement {
  return (
    <>
      <AppText>
        Choose a CSV or Excel (.xlsx) file with one member a row, under these
        column names.
      </AppText>
      <View style={[styles.list, styles.columns]}>
        {Object.entries(COLUMN_DESCRIPTIONS).map(([title, description]) => (
          <Row key={title} style={styles.column}>
            <AppText variant="label" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="secondary" style={styles.description}>
              {description}
            </AppText>
          </Row>
        ))}
      </View>
      <View style={styles.list}>
        <IconRow
          icon="eye"
          text="You see a preview before anything is saved."
        />
        <IconRow
          icon="refresh-cw"
          text="Known addresses are updated. A blank cell keeps what is stored."
        />
        <IconRow
          icon="shield"
          text="Nobody gets an e-mail. Roles and suspensions stay as they are."
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  columns: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.md,
    padding: spacing.md,
  },
  column: { alignItems: "baseline" },
  title: { minWidth: 56 },
  description: { flex: 1 },
});
