import { createDrawerNavigator } from "@react-navigation/drawer";
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import SignInPage from "@/src/app/(auth)/signIn/page";
import DrawerMenu from "@/src/app/navigation/DrawerMenu";
import { InertWhileDrawer } from "@/src/app/navigation/InertView";
import {
  linking,
  type DrawerParamList,
  type RootParamList,
} from "@/src/app/navigation/linking";
import ProfileGate from "@/src/app/navigation/ProfileGate";
import TabNavigator from "@/src/app/navigation/TabNavigator";
import { useAllowedScreens } from "@/src/app/navigation/useAllowedScreens";
import { screens } from "@/src/app/screens";
import { colors } from "@/src/constants/colors";
import {
  ScreenPlacementsContext,
  TABS_ROUTE_NAME,
} from "@/src/lib/ui/navigation";
import { useLayout } from "@/src/lib/ui/useLayout";
import { useSessionStore } from "@/src/stores/session";

const RootStack = createNativeStackNavigator<RootParamList>();
const Drawer = createDrawerNavigator<DrawerParamList>();
const PageStack = createNativeStackNavigator();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.action,
    background: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Hotcue` : "Hotcue";
}

function PageNavigator(): ReactElement {
  const pushedScreens = useAllowedScreens().filter(
    ({ placement }) => placement !== "tab",
  );
  return (
    <PageStack.Navigator screenOptions={{ headerShown: false }}>
      <PageStack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
      {pushedScreens.map(({ name, title, component }) => (
        <PageStack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title }}
        />
      ))}
    </PageStack.Navigator>
  );
}

// The drawer wraps the whole stack, so that it stays beside pushed pages on a wide screen.
function DrawerNavigator(): ReactElement {
  const { hasPermanentDrawer } = useLayout();
  return (
    <ProfileGate>
      <Drawer.Navigator
        drawerContent={(props) => (
          <InertWhileDrawer status="closed">
            <DrawerMenu {...props} />
          </InertWhileDrawer>
        )}
        screenLayout={({ children }) => (
          <InertWhileDrawer status="open">{children}</InertWhileDrawer>
        )}
        screenOptions={{
          headerShown: false,
          drawerType: hasPermanentDrawer ? "permanent" : "front",
          drawerStyle: { width: hasPermanentDrawer ? 240 : 272 },
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: "Close menu",
          // The edge swipe belongs to the system's back gesture.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name="Pages" component={PageNavigator} />
      </Drawer.Navigator>
    </ProfileGate>
  );
}

export default function Routes(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  return (
    <ScreenPlacementsContext value={screens}>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: formatDocumentTitle }}
      >
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {isSignedIn ? (
            <RootStack.Screen name="SignedIn" component={DrawerNavigator} />
          ) : (
            <RootStack.Screen
              name="SignIn"
              component={SignInPage}
              options={{ title: "Sign in" }}
            />
          )}
        </RootStack.Navigator>
      </NavigationContainer>
    </ScreenPlacementsContext>
  );
}
