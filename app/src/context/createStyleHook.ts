import { StyleSheet } from "react-native";

import { type Layout, useLayout } from "./LayoutContext";
import type { Look } from "./look/look";
import { useLook } from "./ThemeContext";

/** A style hook that builds its sheet once for all the components that call it. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    look: Look,
    layout: Layout,
  ) => Styles & StyleSheet.NamedStyles<Styles>,
): (() => Styles) => {
  let built: { look: Look; layout: Layout; styles: Styles } | undefined;

  const stylesFor = (look: Look, layout: Layout): Styles => {
    if (built?.look !== look || built.layout !== layout) {
      built = { look, layout, styles: StyleSheet.create(build(look, layout)) };
    }
    return built.styles;
  };

  return function useStyles() {
    return stylesFor(useLook(), useLayout());
  };
};
