import { startPushService } from "@/src/lib/device/pushService";
import { startApp } from "@/src/startApp";
import { apiUrl } from "./apiUrl.ts";

startApp({ apiUrl, pushService: startPushService() });
