import type { NumberFormat } from "@paper-tape/common/format/numberFormat";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { showNotice } from "@/state/notices";
import type { SheetStore } from "@/state/sheets/sheet";
import { t } from "@/translations/t";

import { isProblem } from "../services/linkError";
import { createLink, stopLink } from "../services/ownLink";
import { getLink, reachRelay } from "../services/relay";
import { digestOf, type LinkVersion } from "../services/snapshots";
import {
  type LinkAccess,
  type LinkStatus,
  loadFromLink,
  saveToLink,
  statusOf,
} from "../services/sync";
import { useLinkAction } from "./useLinkAction";

export type LinkAction = "create" | "update" | "load" | "stop";

type OwnLink = {
  /** Absent until there is a link, and once the relay has lost it. */
  access: LinkAccess | undefined;
  isGone: boolean;
  /** An upload got no answer, so a link may exist. */
  isUnanswered: boolean;
  /** Absent until the relay has told what the link holds. */
  status: LinkStatus | undefined;
  isChecking: boolean;
  running: LinkAction | undefined;
  problem: string | undefined;
  conflict: LinkVersion | undefined;
  run: (action: LinkAction) => void;
  dismissConflict: () => void;
};

/** A sheet's link, as its owner sees it. */
export const useOwnLink = (
  store: SheetStore,
  format: NumberFormat,
): OwnLink => {
  const sheet = useStore(store);
  const { linkId, editToken } = sheet.link ?? {};
  const access = linkId && editToken ? { linkId, editToken } : undefined;

  const check = useQuery({
    queryKey: ["check", linkId, sheet.base?.version],
    queryFn: async () => {
      if (!linkId) return reachRelay();
      const { snapshot } = await getLink(linkId);
      return { digest: digestOf(snapshot), format: snapshot.format };
    },
  });

  const action = useLinkAction(store, async (name: LinkAction) => {
    if (name === "stop") {
      await stopLink(store);
      return void showNotice(t("share.link.stopped"));
    }
    if (name === "create" || !access) return createLink(store, format);
    if (name === "update") return saveToLink(store, format, access);

    const theirs = await getLink(access.linkId);
    return void (await loadFromLink(store, format, theirs));
  });

  // After an action that went through, the check is older news.
  const hasSaved = action.isSuccess && !action.data;
  const digest =
    check.data?.digest ?? (hasSaved ? sheet.base?.digest : undefined);
  const theirFormat = check.data?.format ?? format;
  const status = useMemo(
    () =>
      digest
        ? statusOf(sheet, format, { digest, format: theirFormat })
        : undefined,
    [sheet, format, digest, theirFormat],
  );

  const error = action.isIdle ? check.error : action.error;
  const isGone =
    access !== undefined &&
    (isProblem(check.error, "gone") || isProblem(action.error, "gone"));
  const isShown = error && !(isGone && isProblem(error, "gone"));

  return {
    access: isGone ? undefined : access,
    isGone,
    isUnanswered: Boolean(sheet.link) && !access && !action.isPending,
    status,
    isChecking: check.isPending,
    running: action.isPending ? action.variables : undefined,
    problem: isShown ? error.message : undefined,
    conflict: action.data,
    run: action.mutate,
    dismissConflict: () => {
      action.reset();
      void check.refetch();
    },
  };
};
