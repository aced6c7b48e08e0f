import type { FC } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { OutlinedCard } from "@/components/OutlinedCard";
import { useLook } from "@/context/LookContext";
import { t } from "@/translations/t";

import { useProStyles } from "../styles/useProStyles";

const FEATURES = [
  ["sheets", "infinity"],
  ["comments", "comment-text-outline"],
  ["highlights", "marker"],
  ["exports", "file-export-outline"],
  ["links", "link-variant"],
  ["looks", "palette-outline"],
  ["formats", "numeric"],
] as const;

export const FeatureList: FC = () => {
  const styles = useProStyles();
  const { colors } = useLook();

  return (
    <OutlinedCard role="list" style={styles.features}>
      {FEATURES.map(([feature, icon]) => (
        <View key={feature} role="listitem" style={styles.feature}>
          <Icon source={icon} size={26} color={colors.primary} />
          <View style={styles.fill}>
            <Text variant="titleMedium">
              {t(`pro.features.${feature}.name`)}
            </Text>
            <Text variant="bodyMedium" style={styles.muted}>
              {t(`pro.features.${feature}.hint`)}
            </Text>
          </View>
        </View>
      ))}
    </OutlinedCard>
  );
};
