import { NativeModules, Platform } from "react-native";

import { fakeStorage } from "@/testing/fakeStorage";

/** Modules that keep no state, and are slow to load again. */
const SHARED = [
  "react",
  "expo",
  "expo-widgets",
  "react-native-android-widget",
  "../services/layoutSource",
  "expo-modules-core",
  "zod",
  "zustand",
  "colord",
  "@/translations/t",
  "@/context/look/look",
  "@/device/clipboard",
  "@paper-tape/common/tape/saved",
  "@paper-tape/common/tape/schema",
  "decimal.js",
  "date-fns/format",
];
for (const name of SHARED) {
  const library = require(name);
  jest.doMock(name, () => library);
}
jest.doMock("react-native", () => ({ NativeModules, Platform }));

/**
 * Starts the app's logic in a new process, with no screens. `intercept` wraps
 * each of that process's storage calls.
 */
export const startProcess = (intercept = (call) => call()) => {
  const storage = Object.fromEntries(
    Object.entries(fakeStorage).map(([name, call]) => [
      name,
      (...args) => intercept(() => call(...args), name, args),
    ]),
  );
  jest.doMock("@/device/storage", () => ({ storage }));
  let app;
  jest.isolateModules(() => {
    app = {
      ...require("../services/host"),
      ...require("../services/sync"),
      ...require("@/state/load"),
      ...require("@/state/notices"),
      ...require("@/state/sheets/actions"),
      ...require("@/state/sheets/cards"),
      ...require("@/state/sheets/library"),
      ...require("@/state/writeQueue"),
    };
  });
  return app;
};
