import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds Crashlytics to app.json when the paths of both Firebase files are set; its plugins fail without them. */
export default function createAppConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;
  if (!GOOGLE_SERVICES_JSON && !GOOGLE_SERVICES_PLIST) return config;
  if (!GOOGLE_SERVICES_JSON || !GOOGLE_SERVICES_PLIST) {
    throw new Error(
      "GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST must be set together, received only one",
    );
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
    ios: { ...config.ios, googleServicesFile: GOOGLE_SERVICES_PLIST },
    plugins: [
      ...(config.plugins ?? []),
      "@react-native-firebase/app",
      "@react-native-firebase/crashlytics",
    ],
    extra: { ...config.extra, hasFirebase: true },
  };
}
