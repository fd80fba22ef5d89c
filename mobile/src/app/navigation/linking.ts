import type {
  LinkingOptions,
  NavigatorScreenParams,
} from "@react-navigation/native";
import type { ScreenDefinition } from "@/src/app/navigation/screenDefinition";
import { screens } from "@/src/app/screens";
import { LINK_BASE_PATH } from "@/src/lib/device/appLocation";
import { TABS_ROUTE_NAME } from "@/src/lib/ui/navigation";

type PageParamList = { [TABS_ROUTE_NAME]: NavigatorScreenParams<ScreenParams> };
export type DrawerParamList = { Pages: NavigatorScreenParams<PageParamList> };
export type RootParamList = {
  SignIn: undefined;
  SignedIn: NavigatorScreenParams<DrawerParamList>;
};

function mapScreenPaths(
  isIncluded: (screen: ScreenDefinition) => boolean,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(screens)
      .filter(([, screen]) => isIncluded(screen))
      .map(([name, { path }]) => [name, path]),
  );
}

export const linking: LinkingOptions<RootParamList> = {
  prefixes: ["hotcue://"],
  config: {
    path: LINK_BASE_PATH,
    screens: {
      SignIn: "sign-in",
      SignedIn: {
        screens: {
          Pages: {
            // A deep link opens above the tabs, so that it has a screen to go back to.
            initialRouteName: TABS_ROUTE_NAME,
            screens: {
              [TABS_ROUTE_NAME]: {
                screens: mapScreenPaths(({ placement }) => placement === "tab"),
              },
              ...mapScreenPaths(({ placement }) => placement !== "tab"),
            },
          },
        },
      },
    },
  },
};
