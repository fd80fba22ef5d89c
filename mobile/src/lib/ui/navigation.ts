import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { createContext, use, useMemo } from "react";

/** The stack route that holds the tab navigator. */
export const TABS_ROUTE_NAME = "Tabs";

/** The tab bar, a section of the drawer, or no menu at all. */
export type ScreenPlacement =
  "tab" | "member" | "manage" | "account" | "hidden";

/** Provided by the navigator, because importing the screen table from a screen would be a cycle. */
export const ScreenPlacementsContext = createContext<
  Record<string, { placement: ScreenPlacement }>
>({});

type ScreenName = keyof ScreenParams;
type ScreenTarget = {
  [Name in ScreenName]: object extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

type AppNavigation = {
  /** Switches to a tab, returns to a screen that is already in the stack, or pushes a new one. */
  openScreen: (...target: ScreenTarget) => void;
  /** Like `openScreen`, but a new screen takes the position of the current one. */
  replaceScreen: (...target: ScreenTarget) => void;
  goBack: () => void;
};

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const screens = use(ScreenPlacementsContext);
  return useMemo(() => {
    function resolveRoute([name, params]: ScreenTarget): [
      string,
      object | undefined,
    ] {
      return screens[name]?.placement === "tab"
        ? [TABS_ROUTE_NAME, { screen: name, params }]
        : [name, params];
    }
    return {
      openScreen: (...target) =>
        navigation.dispatch(
          CommonActions.navigate(...resolveRoute(target), { pop: true }),
        ),
      replaceScreen: (...target) =>
        navigation.dispatch(StackActions.popTo(...resolveRoute(target))),
      goBack: () => navigation.goBack(),
    };
  }, [navigation, screens]);
}

/** Returns the path and query parameters of the current screen. They come from a URL, so any text is possible. */
export function useScreenParams<Name extends ScreenName>(): ScreenParams[Name] {
  return (useRoute().params ?? {}) as ScreenParams[Name];
}

export function useScreenPlacement(): ScreenPlacement | undefined {
  const { name } = useRoute();
  return use(ScreenPlacementsContext)[name]?.placement;
}
