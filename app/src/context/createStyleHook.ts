import { StyleSheet } from "react-native";

import type { Look } from "./look/look";
import { useLook } from "./LookContext";
import { type Viewport, useViewport } from "./ViewportContext";

/** A style hook that builds its sheet once for all the components that call it. */
export const createStyleHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    look: Look,
    viewport: Viewport,
  ) => Styles & StyleSheet.NamedStyles<Styles>,
): (() => Styles) => {
  let built: { look: Look; viewport: Viewport; styles: Styles } | undefined;

  const stylesFor = (look: Look, viewport: Viewport): Styles => {
    if (built?.look !== look || built.viewport !== viewport) {
      built = {
        look,
        viewport,
        styles: StyleSheet.create(build(look, viewport)),
      };
    }
    return built.styles;
  };

  return function useStyles() {
    return stylesFor(useLook(), useViewport());
  };
};
