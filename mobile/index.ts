import { startCrashReporting } from "@/src/lib/startup/crashReporting";
import { startPushService } from "@/src/lib/device/pushService";
import { startApp } from "@/src/startApp";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL must be set to the server's PUBLIC_URL when the app is bundled",
  );
}

startApp({
  apiUrl,
  reportError: startCrashReporting(),
  pushService: startPushService(),
});
