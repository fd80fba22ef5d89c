const path = require("node:path");

const rootDir = path.join(__dirname, "../..");
const SOURCE_FILE_PATTERN = "\\.[jt]sx?$";

function createProject(preset) {
  // Jest rejects `watchPlugins` inside a project.
  const { watchPlugins, ...projectPreset } = preset;
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  return {
    ...projectPreset,
    rootDir,
    roots: ["<rootDir>/mobile/src", "<rootDir>/test/app"],
    testMatch: ["**/*.test.ts?(x)"],
    transform: {
      "\\.wav$": "<rootDir>/test/app/support/soundTransformer.cjs",
      ...preset.transform,
      [SOURCE_FILE_PATTERN]: [
        transformer,
        {
          ...babelOptions,
          configFile: path.join(rootDir, "mobile/babel.config.js"),
          plugins: [require.resolve("@babel/plugin-transform-dynamic-import")],
        },
      ],
    },
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/mobile/$1",
      // The React Native build needs XMLHttpRequest, which Jest's environment lacks.
      "^axios$": require.resolve("axios"),
    },
    setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.ts"],
    clearMocks: true,
  };
}

module.exports = {
  rootDir,
  projects: [
    createProject(require("jest-expo/ios/jest-preset")),
    createProject(require("jest-expo/android/jest-preset")),
  ],
  maxWorkers: 2,
  testTimeout: 180_000,
};
