/**
 * The device's storage. It is global so that it outlives `jest.resetModules`,
 * which is how a test restarts the app. `intercept` wraps every call.
 */
export const disk = (globalThis.paperTapeDisk ??= {
  records: new Map(),
  intercept: undefined,
});

const calls = {
  getItem: (key) => disk.records.get(key) ?? null,
  setItem: (key, text) => void disk.records.set(key, text),
  removeItem: (key) => void disk.records.delete(key),
  getAllKeys: () => [...disk.records.keys()],
  multiGet: (keys) => keys.map((key) => [key, disk.records.get(key) ?? null]),
};

export const fakeStorage = Object.fromEntries(
  Object.entries(calls).map(([name, call]) => [
    name,
    async (...args) =>
      disk.intercept
        ? disk.intercept(() => call(...args), name, args)
        : call(...args),
  ]),
);
