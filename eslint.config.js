const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const globals = require("globals");

const PRODUCTION_FILES = ["index.js", "src/**", "components/**", "modules/**"];
const TEST_FILES = ["**/*.test.js", "testing/**"];

const PACKAGE_ROOT_IMPORTS = [
  "date-fns",
  "date-fns/locale",
  "@expo/vector-icons",
].map((name) => ({
  name,
  message: "Import by subpath: Metro does not tree-shake.",
}));
const DEVELOPMENT_IMPORTS = {
  group: ["**/dev/**", "**/testing/**"],
  message: "Production code must not import development or test code.",
};
const IMPURE_IMPORTS = {
  regex:
    "^(react|expo|@expo|@react|@reduxjs|redux|firebase|i18next)|/(redux|services|features|components|hooks|storage|i18n)/",
  message: "src/domain must not import UI, state or device code.",
};

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "ios/",
    "android/",
    "dev/ios/",
    "dev/android/",
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "import/named": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-console": "error",
      "no-restricted-imports": [
        "error",
        { paths: PACKAGE_ROOT_IMPORTS, patterns: [DEVELOPMENT_IMPORTS] },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: PACKAGE_ROOT_IMPORTS,
          patterns: [DEVELOPMENT_IMPORTS, IMPURE_IMPORTS],
        },
      ],
      "no-restricted-properties": [
        "error",
        {
          object: "Date",
          property: "now",
          message: "Take `now` as a parameter.",
        },
        {
          object: "Math",
          property: "random",
          message: "Take random values as a parameter.",
        },
      ],
    },
  },
  {
    files: ["components/**", "src/features/**", "src/navigation/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
          message: "Use a colour token from src/theme.",
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: { ...globals.jest, ...globals.node, setTimeZone: "readonly" },
    },
  },
  {
    files: [
      "*.config.js",
      ".ci/**",
      "benchmarks/**",
      "dev/**",
      "e2e/**",
      "functions/**",
      "plugins/**",
    ],
    languageOptions: { globals: globals.node },
  },
]);
