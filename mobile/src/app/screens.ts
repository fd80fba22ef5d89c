import BookingsPage from "@/src/app/(member)/bookings/page";
import CardPage from "@/src/app/(member)/card/page";
import DoorsPage from "@/src/app/(member)/doors/page";
import EventDetailPage from "@/src/app/(member)/eventDetail/page";
import EventsPage from "@/src/app/(member)/events/page";
import GuestsPage from "@/src/app/(member)/guests/page";
import HomePage from "@/src/app/(member)/home/page";
import OrderPage from "@/src/app/(member)/order/page";
import SchedulePage from "@/src/app/(member)/schedule/page";
import SettingsPage from "@/src/app/(member)/settings/page";
import TicketsPage from "@/src/app/(member)/tickets/page";
import { createLazyScreen } from "@/src/app/navigation/createLazyScreen";
import type {
  ParamsOf,
  ScreenDefinition,
} from "@/src/app/navigation/screenDefinition";
import { getDependencies } from "@/src/lib/startup/dependencies";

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
  Guests: {
    path: "guests",
    title: "Guests",
    icon: "users",
    role: "member",
    placement: "tab",
    component: GuestsPage,
  },
  Events: {
    path: "events",
    title: "Events",
    icon: "music",
    role: "member",
    placement: "tab",
    component: EventsPage,
  },
  Schedule: {
    path: "schedule",
    title: "Schedule",
    icon: "calendar",
    role: "member",
    placement: "tab",
    component: SchedulePage,
  },
  Card: {
    path: "card",
    title: "Membership card",
    icon: "credit-card",
    role: "member",
    placement: "member",
    component: CardPage,
  },
  Tickets: {
    path: "tickets",
    queryParams: ["eventId"],
    title: "My tickets",
    icon: "tag",
    role: "member",
    placement: "member",
    component: TicketsPage,
  },
  Bookings: {
    path: "bookings",
    queryParams: ["tab"],
    title: "Bookings",
    icon: "headphones",
    role: "member",
    placement: "member",
    component: BookingsPage,
  },
  Doors: {
    path: "doors",
    title: "Doors",
    icon: "unlock",
    role: "member",
    placement: "member",
    component: DoorsPage,
  },
  EventDetail: {
    path: "events/:eventId",
    title: "Event",
    icon: "music",
    role: "member",
    placement: "hidden",
    component: EventDetailPage,
  },
  Order: {
    path: "orders/:orderId",
    title: "Your order",
    icon: "shopping-bag",
    role: "member",
    placement: "hidden",
    component: OrderPage,
  },
  Scanner: {
    path: "scanner",
    title: "Scanner",
    icon: "maximize",
    role: "staff",
    placement: "manage",
    component: createLazyScreen(async () => {
      await getDependencies().loadQrDecoder?.();
      return import("@/src/app/(staff)/scanner/page");
    }),
  },
  AdminDashboard: {
    path: "admin/dashboard",
    title: "Dashboard",
    icon: "activity",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(
      () => import("@/src/app/(admin)/dashboard/page"),
    ),
  },
  AdminMembers: {
    path: "admin/members",
    queryParams: ["filter"],
    title: "Members",
    icon: "users",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/members/page")),
  },
  AdminMemberDetail: {
    path: "admin/members/:userId",
    title: "Member",
    icon: "user",
    role: "admin",
    placement: "hidden",
    component: createLazyScreen(
      () => import("@/src/app/(admin)/memberDetail/page"),
    ),
  },
  AdminAgenda: {
    path: "admin/bookings",
    title: "Studio agenda",
    icon: "clock",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/agenda/page")),
  },
  AdminEvents: {
    path: "admin/events",
    title: "Events and sales",
    icon: "music",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/events/page")),
  },
  AdminEventDetail: {
    path: "admin/events/:eventId",
    queryParams: ["tab"],
    title: "Event sales",
    icon: "music",
    role: "admin",
    placement: "hidden",
    component: createLazyScreen(
      () => import("@/src/app/(admin)/eventDetail/page"),
    ),
  },
  AdminSchedule: {
    path: "admin/schedule",
    title: "Schedule editor",
    icon: "calendar",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(
      () => import("@/src/app/(admin)/schedule/page"),
    ),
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
  AdminStudios: {
    path: "admin/studios",
    title: "Studios",
    icon: "mic",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/studios/page")),
  },
  AdminLogs: {
    path: "admin/logs",
    queryParams: ["tab"],
    title: "Logs",
    icon: "list",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/logs/page")),
  },
  AdminStatus: {
    path: "admin/status",
    title: "System status",
    icon: "server",
    role: "admin",
    placement: "manage",
    component: createLazyScreen(() => import("@/src/app/(admin)/status/page")),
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
