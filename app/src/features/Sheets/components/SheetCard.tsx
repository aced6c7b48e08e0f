import {
  formatResult,
  isAlarmingResult,
} from "@paper-tape/common/format/formatNumber";
import { format as formatDate } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import type { FC } from "react";
import { Pressable, Text, View } from "react-native";
import { Icon } from "react-native-paper";

import { IconAction } from "@/components/IconAction";
import { OutlinedCard } from "@/components/OutlinedCard";
import { useLook } from "@/context/LookContext";
import { rightClickProps } from "@/device/rightClick";
import { useNumberFormat } from "@/state/pro";
import type { ReadableCard } from "@/state/sheets/cards";
import { t } from "@/translations/t";

import { lineCountText } from "../services/lineCountText";
import { useSheetsStyles } from "../styles/useSheetsStyles";

const LONG_TOTAL = 15;

const dateText = (date: string): string => {
  if (isToday(date)) return t("sheets.today");
  if (isYesterday(date)) return t("sheets.yesterday");
  return formatDate(date, isThisYear(date) ? "d MMM" : "d MMM yyyy");
};

type SheetCardProps = {
  card: ReadableCard;
  onOpen: (card: ReadableCard) => void;
  onMenu: (card: ReadableCard) => void;
};

export const SheetCard: FC<SheetCardProps> = ({ card, onOpen, onMenu }) => {
  const styles = useSheetsStyles();
  const { colors } = useLook();
  const format = useNumberFormat();

  const { name, lineCount } = card;
  const total = formatResult(card.total, format);
  const lines = lineCountText(lineCount, format);
  const date = dateText(card.updatedAt);
  const isPinned = card.kind === "widget";
  const label = [
    t("sheets.card", { name, total, lines, date }),
    isPinned && t("sheets.pinned"),
    card.hasLink && t("sheets.linked"),
  ];

  return (
    <View style={styles.slot}>
      <Pressable
        role="button"
        aria-label={label.filter(Boolean).join(". ")}
        onPress={() => onOpen(card)}
        onLongPress={() => onMenu(card)}
        style={({ pressed }) => pressed && styles.pressed}
        testID="sheet-card"
        {...rightClickProps(() => onMenu(card))}
      >
        <OutlinedCard>
          <View style={styles.titleRow}>
            <Text numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            {isPinned && <Icon source="pin" size={20} color={colors.muted} />}
            {card.hasLink && (
              <Icon source="link-variant" size={20} color={colors.muted} />
            )}
          </View>
          <Text
            style={[
              styles.total,
              total.length > LONG_TOTAL && styles.longTotal,
              isAlarmingResult(total) && styles.alarming,
            ]}
          >
            {total}
          </Text>
          <View style={styles.footer}>
            <Text style={styles.detail}>{lines}</Text>
            <Text style={styles.detail}>{date}</Text>
          </View>
        </OutlinedCard>
      </Pressable>
      <View style={styles.more}>
        <IconAction
          icon="dots-vertical"
          label={t("sheets.more", { name })}
          onPress={() => onMenu(card)}
          testID="sheet-menu"
        />
      </View>
    </View>
  );
};
