import type { FC, ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { OutlinedCard } from "@/components/OutlinedCard";
import { useLook } from "@/context/LookContext";

import { useSettingsStyles } from "../styles/useSettingsStyles";

export type TopicProps = { icon: string; title: string; children: ReactNode };

export const Topic: FC<TopicProps> = ({ icon, title, children }) => {
  const styles = useSettingsStyles();
  const { colors } = useLook();

  return (
    <OutlinedCard style={styles.topic}>
      <View style={styles.titleRow}>
        <Icon source={icon} size={22} color={colors.primary} />
        <Text role="heading" variant="titleMedium" style={styles.fill}>
          {title}
        </Text>
      </View>
      {children}
    </OutlinedCard>
  );
};
