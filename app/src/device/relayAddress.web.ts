export const relayAddress = (): string =>
  process.env.EXPO_PUBLIC_RELAY_URL || location.origin;
