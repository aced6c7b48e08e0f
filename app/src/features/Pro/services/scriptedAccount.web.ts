const PREFIX = "paper-tape-scripted-account=";
const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** A cookie, which outlives the app's storage as a store account does. */
export const scriptedAccount = {
  read: async (): Promise<string> =>
    document.cookie
      .split("; ")
      .find((cookie) => cookie.startsWith(PREFIX))
      ?.slice(PREFIX.length) ?? "",
  write: async (purchasedAt: string): Promise<void> => {
    document.cookie = `${PREFIX}${purchasedAt}; path=/; max-age=${YEAR_SECONDS}; samesite=strict`;
  },
};
