// These hold no state, and loading them afresh would take most of a test's time.
for (const name of [
  "zod",
  "i18next",
  "react",
  "decimal.js",
  "expo-clipboard",
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

/** The app's state as a new process has it: nothing in memory, the same disk. */
const startProcess = () => {
  let modules;
  jest.isolateModules(() => {
    modules = {
      ...require("@/state/entitlement"),
      ...require("@/state/load"),
      ...require("@/state/memory"),
      ...require("@/state/notices"),
      ...require("@/state/settings"),
      ...require("@/state/sheets/actions"),
      ...require("@/state/sheets/cards"),
      ...require("@/state/sheets/library"),
      ...require("@/state/writeQueue"),
    };
  });
  return modules;
};

export const restart = async () => {
  const app = startProcess();
  await app.loadState();
  return app;
};
