import { create } from "zustand";

/** While a dialog or menu is open, the screen below takes no keys or focus. */
export const useOverlays = create(() => ({ count: 0 }));

const add = (change: number): void =>
  useOverlays.setState(({ count }) => ({ count: count + change }));

/** Counts an overlay as open until the returned function is called. */
export const countOverlay = (): (() => void) => {
  add(1);
  return () => add(-1);
};
