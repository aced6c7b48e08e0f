const { join } = require("node:path");

const babel = [
  "babel-jest",
  { configFile: join(__dirname, "app/babel.config.js") },
];

const nodeProject = (name) => ({
  displayName: name,
  rootDir: name,
  testEnvironment: "node",
  testMatch: ["**/*.test.ts"],
  transform: { "\\.[jt]s$": babel },
});

/** `x.ios.test.ts` and `x.android.test.ts` run under that preset alone. */
const phoneProject = (platform, otherPlatform) => ({
  displayName: platform,
  rootDir: "app",
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.test.ts?(x)"],
  testPathIgnorePatterns: ["/node_modules/", `\\.${otherPlatform}\\.test\\.`],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
  transform: {
    "\\.[jt]sx?$": [
      babel[0],
      { ...babel[1], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: [
    "/node_modules/(?!(.*react-native|@?expo|@react-navigation|@legendapp|reanimated-color-picker|standard-navigation))",
  ],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject("common"),
    nodeProject("server"),
    phoneProject("ios", "android"),
    phoneProject("android", "ios"),
  ],
};
