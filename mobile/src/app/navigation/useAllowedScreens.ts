import { hasRole } from "@hotcue/core/rules/membership";
import type { ScreenDefinition } from "@/src/app/navigation/screenDefinition";
import { screens } from "@/src/app/screens";
import { useProfile } from "@/src/lib/resources/profile";

export type NamedScreen = ScreenDefinition & { name: string };

export function useAllowedScreens(): NamedScreen[] {
  const { user } = useProfile();
  return Object.entries(screens)
    .map(([name, definition]) => ({ name, ...definition }))
    .filter(({ role }) => hasRole(user, role));
}
