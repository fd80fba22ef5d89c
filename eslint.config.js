import javascript from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/test-results",
    "mobile/{ios,android}",
  ]),
  {
    files: ["mobile/**/*.{ts,tsx}", "dev/app/**/*.{ts,tsx}"],
    extends: [expoConfig],
    rules: {
      // The type check covers these, and they parse every imported package.
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      // Gateways, fakes and route handlers are async to satisfy their type.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Pass the dependency from a dev/ entry." },
      ],
      "no-restricted-properties": [
        "error",
        {
          property: "NODE_ENV",
          message: "Pass the dependency from a dev/ entry.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.ts"],
    extends: [typescript.configs.disableTypeChecked],
  },
  {
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      eqeqeq: ["error", "smart"],
      "no-warning-comments": "error",
    },
  },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["\\.(png|wasm|wav)$"] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Jest's mock factories are synchronous, and fixture functions must destructure their first parameter.
      "@typescript-eslint/no-require-imports": "off",
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ["**/*.cjs", "mobile/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __dirname: "readonly", process: "readonly" },
    },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
