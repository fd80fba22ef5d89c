import type { ExpoConfig } from "expo/config";
import appJson from "../mobile/app.json";

// Paths in app.json are relative to mobile/.
export default JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./', '"../mobile/'),
) as ExpoConfig;
