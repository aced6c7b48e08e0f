/** What followed `#` in the link that opened a screen. Phones pass it along. */
export const useFragment = (fromRoute = ""): string => fromRoute;
