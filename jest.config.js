const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/**/*.test.tsx"],
  modulePathIgnorePatterns: ["<rootDir>/dist/"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/jest.setup.js"],
  moduleNameMapper: { "^@built/(.*)$": "<rootDir>/build/test/$1", "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@lodev09|@noble))",
    "/node_modules/react-native-reanimated/plugin/",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 180_000 };
