/**
 * Fills its parent. `contain` keeps a browser from laying out every ancestor
 * again when a figure inside changes; phones ignore it.
 */
export const LAYOUT_BOUNDARY = {
  position: "absolute",
  inset: 0,
  contain: "size layout",
} as const;
