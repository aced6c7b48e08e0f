import { useShallow } from "zustand/react/shallow";

import { type Card, useCards } from "@/state/sheets/cards";

/** Descending: the Widget sheet, then the latest change, unreadable ones last. */
const rankOf = (card: Card): string => {
  if (card.kind === "unreadable") return "!";
  return card.kind === "widget" ? `~${card.updatedAt}` : card.updatedAt;
};

export const useListedIds = (): string[] =>
  useCards(
    useShallow(({ cards }) =>
      Object.values(cards)
        .filter((card) => card.kind !== "draft")
        .sort((a, b) => (rankOf(a) + a.id < rankOf(b) + b.id ? 1 : -1))
        .map((card) => card.id),
    ),
  );
