import { hasRole } from "@hotcue/core/rules/membership";
import type { ReactElement } from "react";
import SetupChecklist from "@/src/components/SetupChecklist";
import { useProfile } from "@/src/lib/resources/profile";

export default function SetupPromptCard(): ReactElement | null {
  const { user } = useProfile();
  return hasRole(user, "admin") ? <SetupChecklist /> : null;
}
