import { DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import IconButton from "@/src/components/IconButton";
import Logo from "@/src/components/Logo";
import BackButton from "@/src/components/Screen/BackButton";
import Touchable from "@/src/components/Touchable";
import { colors } from "@/src/constants/colors";
import { MIN_TARGET_SIZE, radii, spacing } from "@/src/constants/layout";
import { useProfile } from "@/src/lib/resources/profile";
import { useAppNavigation, useScreenPlacement } from "@/src/lib/ui/navigation";

export default function HeaderBar(): ReactElement {
  const navigation = useNavigation();
  const { openScreen } = useAppNavigation();
  const placement = useScreenPlacement();
  const { displayName } = useProfile().user;

  return (
    <View role="banner" style={styles.bar}>
      {placement === "tab" || placement === "manage" ? (
        <IconButton
          icon="menu"
          label="Open menu"
          color="purple"
          size={24}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <BackButton />
      )}
      <Logo />
      <Touchable
        role="button"
        aria-label={`Account ${displayName}`.trim()}
        onPress={() => openScreen("Settings")}
        style={styles.user}
      >
        <AppText
          variant="label"
          color="purple"
          numberOfLines={1}
          style={styles.userName}
        >
          {displayName}
        </AppText>
        <Icon name="user" size={24} color="purple" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
    flexDirection: "row",
    padding: 3,
  },
  user: {
    alignItems: "center",
    flexDirection: "row",
    flexShrink: 1,
    gap: spacing.sm,
    marginLeft: "auto",
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  userName: { flexShrink: 1 },
});
