import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";
import RootLayout from "@/src/app/_layout";
import {
  setDependencies,
  type AppDependencies,
} from "@/src/lib/startup/dependencies";

/** Binds the app to `dependencies` and returns its root component. */
export function createApp(dependencies: AppDependencies): ComponentType {
  setDependencies(dependencies);
  return RootLayout;
}

export function startApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  registerRootComponent(createApp(dependencies));
}
