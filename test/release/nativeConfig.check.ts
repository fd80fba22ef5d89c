import { afterAll, beforeAll, describe, expect, test } from "vitest";
import {
  generateNativeProject,
  listAndroidPermissions,
  type NativeProject,
} from "./nativeProject.ts";

const FIREBASE_PACKAGES = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
];

describe.each([{ hasFirebase: false }, { hasFirebase: true }])(
  "prebuild with hasFirebase $hasFirebase",
  ({ hasFirebase }) => {
    let project: NativeProject;
    beforeAll(async () => {
      project = await generateNativeProject({ hasFirebase });
    });
    afterAll(() => project?.remove());

    test("sets the identifier on both platforms", async () => {
      expect(await project.readFile("android/app/build.gradle")).toContain(
        "applicationId 'app.hotcue.mobile'",
      );
      expect(
        await project.readFile("ios/Hotcue.xcodeproj/project.pbxproj"),
      ).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.hotcue\.mobile"?;/);
    });

    test("registers the hotcue scheme on both platforms", async () => {
      expect(
        await project.readFile("android/app/src/main/AndroidManifest.xml"),
      ).toContain('<data android:scheme="hotcue"/>');
      expect(await project.readFile("ios/Hotcue/Info.plist")).toMatch(
        /CFBundleURLSchemes<\/key>\s*<array>\s*<string>hotcue</,
      );
    });

    test("requests only the Android permissions in use", async () => {
      expect(await listAndroidPermissions(project)).toEqual([
        "android.permission.ACCESS_NETWORK_STATE",
        "android.permission.CAMERA",
        "android.permission.INTERNET",
        "android.permission.MODIFY_AUDIO_SETTINGS",
        "android.permission.POST_NOTIFICATIONS",
        "android.permission.VIBRATE",
      ]);
    });

    test("declares only the iOS permissions in use", async () => {
      const infoPlist = await project.readFile("ios/Hotcue/Info.plist");
      const usageEntries = [
        ...infoPlist.matchAll(
          /<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g,
        ),
      ];

      expect(
        Object.fromEntries(usageEntries.map(([, key, text]) => [key, text])),
      ).toEqual({
        NSCameraUsageDescription: expect.stringContaining(
          "scan membership cards",
        ),
        NSLocalNetworkUsageDescription:
          expect.stringContaining("Expo Dev Launcher"),
        NSPhotoLibraryUsageDescription:
          expect.stringContaining("lineup graphics"),
      });
      expect(infoPlist).not.toContain("UIBackgroundModes");
    });

    test("removes the development client's local network permission from iOS release builds", async () => {
      expect(
        await project.readFile("ios/Hotcue.xcodeproj/project.pbxproj"),
      ).toContain("Strip Local Network Keys for Release");
    });

    test.each(["android", "ios"] as const)(
      "links Firebase on %s only with its files",
      async (platform) => {
        const linkedPackages = await project.listLinkedPackages(platform);

        expect(linkedPackages).toContain("react-native-screens");
        expect(
          linkedPackages.filter((name) => name.includes("firebase")),
        ).toEqual(hasFirebase ? FIREBASE_PACKAGES : []);
      },
    );

    test("initialises Firebase only with its files", async () => {
      const appDelegate = await project.readFile(
        "ios/Hotcue/AppDelegate.swift",
      );
      const buildScript = await project.readFile("android/app/build.gradle");

      expect(appDelegate.includes("FirebaseApp.configure()")).toBe(hasFirebase);
      expect(buildScript.includes("com.google.firebase.crashlytics")).toBe(
        hasFirebase,
      );
    });
  },
);
