import { readoutOf } from "@paper-tape/common/share/screen";
import { useEffect } from "react";

import { announce } from "@/device/announce";
import { t } from "@/translations/t";

import type { TapeControl } from "./useTape";

/** Tells a screen reader each new total, and a total that an edit changed. */
export const useTotalAnnouncer = ({ store, format }: TapeControl): void => {
  useEffect(
    () =>
      store.subscribe(({ state }, { state: before }) => {
        if (state.finished === before.finished) return;
        const wasEditing = before.draft?.mode === "edit";
        const { caption, subtotal } = readoutOf(
          wasEditing ? before : state,
          format,
        );
        if (caption === "total")
          announce(t("tape.announceTotal", { total: subtotal }));
      }),
    [store, format],
  );
};
