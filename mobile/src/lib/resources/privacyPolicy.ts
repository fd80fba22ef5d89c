import { openURL } from "expo-linking";
import { resolveApiUrl } from "@/src/lib/api/client";

export function openPrivacyPolicy(): void {
  void openURL(resolveApiUrl("/privacy"));
}
