const preset = require("jest-expo/jest-preset");

const { compilerOptions } = require("./tsconfig.json");

const SOURCE_PATTERN = "\\.[jt]sx?$";
const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];

const aliasMappings = Object.entries(compilerOptions.paths).map(
  ([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    target.replace("./", "<rootDir>/").replace("*", "$$1"),
  ],
);

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  testMatch: ["**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  moduleNameMapper: {
    ...Object.fromEntries(aliasMappings),
    // Unlike a jest.mock factory, a mapped module is loaded once per isolated device.
    "^@react-native-async-storage/async-storage$":
      "<rootDir>/test/fakes/asyncStorage",
    "^@react-native-community/netinfo$": "<rootDir>/test/fakes/netInfo",
    // Worklets in the CommonJS builds capture whole modules, so tests use the sources, as Metro does.
    "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
    "^react-native-reorderable-list$":
      "<rootDir>/node_modules/react-native-reorderable-list/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transform: {
    // Tests run the React Compiler's output, as the app does.
    [SOURCE_PATTERN]: [
      transformer,
      {
        ...babelOptions,
        caller: { ...babelOptions.caller, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@reduxjs|immer|react-redux|react-error-boundary))",
  ],
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ["nextTick", "queueMicrotask"],
  },
  // The first test of a file also pays for transforming React Native on a cold cache.
  testTimeout: 120_000,
};
