/** Every key that the app stores under. */
export const STORAGE_KEYS = {
  settings: "paper-tape/settings",
  memory: "paper-tape/memory",
  entitlement: "paper-tape/entitlement",
  place: "paper-tape/place",
  /** Followed by the sheet's id. */
  sheet: "paper-tape/sheet/",
  /** A sheet's entry in the list's index, followed by its id. */
  card: "paper-tape/card/",
} as const;
