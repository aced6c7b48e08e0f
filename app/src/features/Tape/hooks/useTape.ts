import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import type { TapeAction } from "@paper-tape/common/tape/reducer";
import type { TapeState } from "@paper-tape/common/tape/state";
import { createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

/** A store rather than a value, so that a key redraws only what it changed. */
export type TapeStore = Pick<
  StoreApi<{ state: TapeState }>,
  "getState" | "getInitialState" | "subscribe"
>;

export type TapeControl = {
  store: TapeStore;
  /** Returns false if a limit refused the action. */
  dispatch: (action: TapeAction) => boolean;
  format: NumberFormat;
  isReadOnly?: boolean;
};

export const TapeContext = createContext<TapeControl | null>(null);

export const useTape = (): TapeControl => {
  const control = use(TapeContext);
  if (!control) throw new Error("Not inside a Calculator");
  return control;
};

/** Redraws when the selected value, or one of its fields, changes. */
export const useTapeValue = <Value>(
  select: (state: TapeState) => Value,
): Value =>
  useStore(
    useTape().store,
    useShallow(({ state }) => select(state)),
  );
