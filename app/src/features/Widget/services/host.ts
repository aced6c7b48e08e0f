import type { WidgetHost } from "./widgetHost";

/** The web has no widget. */
export const host = undefined as WidgetHost | undefined;
