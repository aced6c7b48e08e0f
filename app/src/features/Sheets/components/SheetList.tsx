import { LegendList } from "@legendapp/list/react-native";
import { type FC, memo, useEffect } from "react";

import { type ReadableCard, useCards } from "@/state/sheets/cards";
import { checkCard } from "@/state/sheets/library";

import { useSheetsStyles } from "../styles/useSheetsStyles";
import { SheetCard } from "./SheetCard";
import { UnreadableCard } from "./UnreadableCard";

type CardHandlers = {
  onOpen: (card: ReadableCard) => void;
  onMenu: (card: ReadableCard) => void;
  onDeleteUnreadable: (id: string) => void;
};

type ListedSheetProps = CardHandlers & { id: string };

const ListedSheet: FC<ListedSheetProps> = ({
  id,
  onDeleteUnreadable,
  ...handlers
}) => {
  const card = useCards((state) => state.cards[id]);

  useEffect(() => {
    void checkCard(id);
  }, [id]);

  if (!card) return null;
  if (card.kind === "unreadable")
    return <UnreadableCard onDelete={() => onDeleteUnreadable(id)} />;
  return <SheetCard card={card} {...handlers} />;
};

type SheetListProps = CardHandlers & { ids: string[] };

export const SheetList = memo(function SheetList({
  ids,
  ...handlers
}: SheetListProps) {
  const styles = useSheetsStyles();

  return (
    <LegendList
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item }) => <ListedSheet id={item} {...handlers} />}
      estimatedItemSize={136}
      recycleItems
      style={styles.list}
      contentContainerStyle={styles.listContent}
      testID="sheets"
      data-testid="sheets"
    />
  );
});
