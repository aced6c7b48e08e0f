import type { FC, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Icon, Text } from "react-native-paper";

import { useLook } from "@/context/LookContext";

import { OutlinedCard } from "./OutlinedCard";
import { useScreenStyles } from "./styles/useScreenStyles";

type MessageCardProps = {
  icon: string;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
};

/** An empty or failed state. */
export const MessageCard: FC<MessageCardProps> = ({
  icon,
  title,
  hint,
  children,
}) => {
  const styles = useScreenStyles();
  const { colors } = useLook();

  return (
    <ScrollView>
      <OutlinedCard style={styles.messageCard}>
        <Icon source={icon} size={56} color={colors.primary} />
        <Text variant="titleLarge" style={styles.messageTitle}>
          {title}
        </Text>
        {hint && (
          <Text variant="bodyLarge" style={styles.messageHint}>
            {hint}
          </Text>
        )}
        {children}
      </OutlinedCard>
    </ScrollView>
  );
};
