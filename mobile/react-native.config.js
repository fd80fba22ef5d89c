// The Firebase packages fail to build without their config files, which app.config.ts adds under the same condition.
const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};
