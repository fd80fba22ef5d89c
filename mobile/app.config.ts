import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds Crashlytics to app.json when the paths of both Firebase files are set; its plugins fail without them. */
export default function createAppConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const androidFilePath = process.env.GOOGLE_SERVICES_JSON;
  const iosFilePath = process.env.GOOGLE_SERVICES_PLIST;
  if (!androidFilePath && !iosFilePath) return config;
  if (!androidFilePath || !iosFilePath) {
    throw new Error(
      "GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST must be set together, received only one",
    );
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: androidFilePath },
    ios: { ...config.ios, googleServicesFile: iosFilePath },
    plugins: [
      ...(config.plugins ?? []),
      "@react-native-firebase/app",
      "@react-native-firebase/crashlytics",
      // Firebase's Swift packages support only dynamic linkage.
      ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
    ],
    extra: { ...config.extra, hasFirebase: true },
  };
}
