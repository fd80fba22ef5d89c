import { hasRole } from "@hotcue/core/rules/membership";
import type { DrawerContentComponentProps } from "@react-navigation/drawer";
import { findFocusedRoute } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import DrawerItem from "@/src/app/navigation/DrawerItem";
import {
  useAllowedScreens,
  type NamedScreen,
} from "@/src/app/navigation/useAllowedScreens";
import AppText from "@/src/components/AppText";
import Logo from "@/src/components/Logo";
import { colors } from "@/src/constants/colors";
import { spacing } from "@/src/constants/layout";
import { TABS_ROUTE_NAME, type ScreenPlacement } from "@/src/lib/ui/navigation";
import { useProfile } from "@/src/lib/resources/profile";

/** A screen without a menu item activates the item whose path is a prefix of its own. */
function findActiveScreen(
  allowedScreens: NamedScreen[],
  focusedName: string | undefined,
): NamedScreen | undefined {
  const focusedScreen =
    allowedScreens.find(({ name }) => name === focusedName) ??
    allowedScreens[0];
  if (focusedScreen?.placement !== "hidden") return focusedScreen;
  return allowedScreens.findLast(
    ({ path, placement }) =>
      placement !== "hidden" && focusedScreen.path.startsWith(`${path}/`),
  );
}

export default function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const allowedScreens = useAllowedScreens();
  const activeScreen = findActiveScreen(
    allowedScreens,
    findFocusedRoute(state)?.name,
  );
  const isAdmin = hasRole(useProfile().user, "admin");
  const [isExpanded, setIsExpanded] = useState<boolean>();

  function openMenuScreen({ name, placement }: NamedScreen): void {
    const target =
      placement === "tab"
        ? { screen: TABS_ROUTE_NAME, params: { screen: name } }
        : { screen: name };
    navigation.navigate("Pages", { ...target, pop: true });
    navigation.closeDrawer();
  }

  function renderItems(placement: ScreenPlacement): ReactElement[] {
    return allowedScreens
      .filter((screen) => screen.placement === placement)
      .map((screen) => (
        <DrawerItem
          key={screen.name}
          title={screen.title}
          icon={screen.icon}
          isActive={screen === activeScreen}
          onPress={() => openMenuScreen(screen)}
        />
      ));
  }

  const [homeItem, ...memberItems] = [
    ...renderItems("tab"),
    ...renderItems("member"),
  ];
  const manageItems = renderItems("manage");
  // An admin's whole menu is taller than a laptop screen, so the member pages collapse.
  const areMemberItemsVisible =
    !isAdmin ||
    (isExpanded ?? memberItems.some(({ key }) => key === activeScreen?.name));
  return (
    <View
      role="navigation"
      aria-label="Menu"
      style={[
        styles.menu,
        { paddingBottom: insets.bottom, paddingTop: insets.top },
      ]}
    >
      <View style={styles.logo}>
        <Logo size={28} />
      </View>
      <ScrollView contentContainerStyle={styles.items}>
        {homeItem}
        {isAdmin && (
          <DrawerItem
            title="Member pages"
            icon="user"
            isExpanded={areMemberItemsVisible}
            onPress={() => setIsExpanded(!areMemberItemsVisible)}
          />
        )}
        {areMemberItemsVisible && (
          <View style={isAdmin && styles.nestedItems}>{memberItems}</View>
        )}
        {manageItems.length > 0 && (
          <View role="group" aria-label="Manage">
            <AppText
              variant="overline"
              color="textSecondary"
              style={styles.sectionTitle}
            >
              Manage
            </AppText>
            {manageItems}
          </View>
        )}
      </ScrollView>
      <View style={styles.account}>{renderItems("account")}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  logo: { padding: spacing.xl, paddingBottom: spacing.lg },
  items: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  nestedItems: { paddingLeft: spacing.md },
  sectionTitle: {
    fontSize: 12,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
  },
  account: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
