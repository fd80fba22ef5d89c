import CardPage from "@/src/app/(member)/card/page";
import DoorsPage from "@/src/app/(member)/doors/page";
import HomePage from "@/src/app/(member)/home/page";
import SettingsPage from "@/src/app/(member)/settings/page";
import { createLazyScreen } from "@/src/app/navigation/createLazyScreen";
import type {
  ParamsOf,
  ScreenDefinition,
} from "@/src/app/navigation/screenDefinition";

/** Every signed-in screen, in menu order. The navigators, links, drawer and route types derive from this table. */
export const screens = {
  Home: {
    path: "",
    title: "Home",
    icon: "home",
    role: "member",
    placement: "tab",
    component: HomePage,
  },
  Card: {
    path: "card",
    title: "Membership card",
    icon: "credit-card",
    role: "member",
    placement: "member",
    component: CardPage,
  },
  Doors: {
    path: "doors",
    title: "Doors",
    icon: "unlock",
    role: "member",
    placement: "member",
    component: DoorsPage,
  },
  AdminTiers: {
    path: "admin/tiers",
    title: "Tiers",
    icon: "layers",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/tiers/page")),
  },
  AdminDoors: {
    path: "admin/doors",
    title: "Doors and locks",
    icon: "key",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/doors/page")),
  },
  Settings: {
    path: "settings",
    title: "Settings",
    icon: "settings",
    role: "member",
    placement: "account",
    component: SettingsPage,
  },
} as const satisfies Record<string, ScreenDefinition>;

declare global {
  /** The parameters of each screen. Global, because a screen that imported this module would form a cycle. */
  type ScreenParams = {
    [Name in keyof typeof screens]: ParamsOf<(typeof screens)[Name]>;
  };
}
