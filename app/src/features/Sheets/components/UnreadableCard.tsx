import type { FC } from "react";
import { Text, View } from "react-native";
import { Icon } from "react-native-paper";

import { OutlinedCard } from "@/components/OutlinedCard";
import { useLook } from "@/context/ThemeContext";
import { t } from "@/translations/t";

import { useSheetsStyles } from "../styles/useSheetsStyles";

export const UnreadableCard: FC = () => {
  const styles = useSheetsStyles();
  const { colors } = useLook();

  return (
    <View style={styles.slot}>
      <OutlinedCard testID="sheet-card">
        <View style={styles.titleRow}>
          <Icon
            source="alert-circle-outline"
            size={20}
            color={colors.negative}
          />
          <Text style={styles.name}>{t("sheets.unreadable")}</Text>
        </View>
        <Text style={styles.detail}>{t("sheets.unreadableHint")}</Text>
      </OutlinedCard>
    </View>
  );
};
