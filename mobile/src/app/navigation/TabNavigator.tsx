import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { InertUnlessFocused } from "@/src/app/navigation/InertView";
import { useAllowedScreens } from "@/src/app/navigation/useAllowedScreens";
import Icon from "@/src/components/Icon";
import { colors } from "@/src/constants/colors";
import { typography } from "@/src/constants/typography";
import { useLayout } from "@/src/lib/ui/useLayout";

const TAB_BAR_HEIGHT = 62;

const Tabs = createBottomTabNavigator();

export default function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasPermanentDrawer } = useLayout();
  const tabScreens = useAllowedScreens().filter(
    ({ placement }) => placement === "tab",
  );
  return (
    <Tabs.Navigator
      tabBar={hasPermanentDrawer ? (): null => null : undefined}
      screenLayout={({ children }) => (
        <InertUnlessFocused>{children}</InertUnlessFocused>
      )}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          ...typography.badge,
          fontFamily: "System",
          fontWeight: "600",
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
    >
      {tabScreens.map(({ name, title, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={icon}
                size={22}
                color={focused ? "action" : "textSecondary"}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
