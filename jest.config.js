const transformIgnorePatterns = [
  "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify/flash-list|sonner-native|fuzzysort|@exodus|@iconify-icons))",
  "/node_modules/react-native-reanimated/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const logicProject = {
  displayName: "logic",
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  // A global lookup is slow in Jest's sandbox, and yalps calls Math.imul for every tableau cell.
  sandboxInjectedGlobals: ["Math"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns,
};

const screenProjects = ["ios", "android"].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["**/*.test.tsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setupScreenTests.ts"],
  transformIgnorePatterns,
}));

module.exports = {
  projects: [logicProject, ...screenProjects],
  // A cold transform cache makes the first screen test load for over a minute.
  testTimeout: 180_000,
  maxWorkers: "100%",
};
