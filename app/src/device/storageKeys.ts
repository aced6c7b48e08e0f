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
  /** Android's widget state, followed by the record's name. */
  widget: "paper-tape/widget/",
  widgetAcknowledgement: "paper-tape/widget-receipt",
  /** What the widget held that could not be merged, followed by its name. */
  widgetUnreadable: "paper-tape/widget-unreadable/",
} as const;
