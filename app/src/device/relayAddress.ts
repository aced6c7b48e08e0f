import Constants from "expo-constants";

const DEVELOPMENT_PORT = 3000;

/** Undefined in a release build that names no https relay. */
export const relayAddress = (): string | undefined => {
  const named = process.env.EXPO_PUBLIC_RELAY_URL;
  if (!__DEV__) return named?.startsWith("https://") ? named : undefined;

  const computer = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return named || (computer && `http://${computer}:${DEVELOPMENT_PORT}`);
};
