process.env.TZ = "UTC";

const UNIT_TEST_DIRECTORIES = [
  "<rootDir>/src/domain/",
  "<rootDir>/src/i18n/",
  "<rootDir>/src/redux/",
  "<rootDir>/src/storage/",
  "<rootDir>/src/utils/",
  "<rootDir>/functions/",
  "<rootDir>/plugins/",
];
const EMULATOR_TEST_PATTERN = "\\.emulator\\.test\\.js$";

// These packages ship ES modules, JSX or Flow, so Babel must transform them.
const NODE_ESM_PACKAGES = ["@noble", "@scure"];
const PHONE_ESM_PACKAGES = [
  ...NODE_ESM_PACKAGES,
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "firebase",
  "@firebase",
  "@sentry/react-native",
  "@shopify/flash-list",
];

const nodeProject = {
  testEnvironment: "<rootDir>/testing/TimeZoneEnvironment.js",
  transform: { "\\.m?js$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${NODE_ESM_PACKAGES.join("|")})`],
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.js"],
    testPathIgnorePatterns: [
      "/node_modules/",
      "<rootDir>/e2e/",
      EMULATOR_TEST_PATTERN,
      ...UNIT_TEST_DIRECTORIES,
    ],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${PHONE_ESM_PACKAGES.join("|")})`,
    ],
    moduleNameMapper: {
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/testing/removeNonHermesApis.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/testing/mockNativeModules.js"],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: UNIT_TEST_DIRECTORIES.map(
        (directory) => `${directory}**/*.test.js`,
      ),
      testPathIgnorePatterns: ["/node_modules/", EMULATOR_TEST_PATTERN],
      setupFiles: ["<rootDir>/testing/removeNonHermesApis.js"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      ...nodeProject,
      displayName: "emulator",
      testMatch: ["<rootDir>/**/*.emulator.test.js"],
    },
  ],
};
