import type {
  FoundState,
  Acknowledgement,
} from "@paper-tape/common/widget/state";

/** The app's way to the platform's widget. It can't write the widget's state. */
export type WidgetHost = {
  read: () => Promise<FoundState>;
  /** Draws the widget in the current look, with the acknowledgement applied. */
  show: (acknowledgement: Acknowledgement) => Promise<void>;
  /** Where keys run in the app's own process: starts taking them. */
  register?: () => void;
  /** Tells of those keys, until the returned function is called. */
  watchKeys?: (onKey: () => void) => () => void;
};
