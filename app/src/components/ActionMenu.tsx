import { useNavigation } from "@react-navigation/native";
import type { FC } from "react";
import { Pressable, ScrollView, Text, View } from "react-native";
import { Icon } from "react-native-paper";

import { useLook } from "@/context/LookContext";
import { useIsPro } from "@/state/pro";
import { t } from "@/translations/t";

import { Overlay } from "./Overlay";
import { ProBadge } from "./ProBadge";
import { useOverlayStyles } from "./styles/useOverlayStyles";

export type MenuAction = {
  label: string;
  icon: string;
  iconColor?: string;
  testID: string;
  isDestructive?: boolean;
  /** Without Pro it shows a badge and leads to the Pro screen. */
  needsPro?: boolean;
  onPress: () => void;
};

type ActionMenuProps = {
  title: string;
  actions: readonly MenuAction[];
  /** Also called just before the chosen action. */
  onDismiss: () => void;
};

export const ActionMenu: FC<ActionMenuProps> = ({
  title,
  actions,
  onDismiss,
}) => {
  const styles = useOverlayStyles();
  const { colors } = useLook();
  const navigation = useNavigation();
  const isPro = useIsPro();

  const renderAction = (action: MenuAction) => {
    const { label, icon, iconColor, testID, isDestructive } = action;
    const isLocked = action.needsPro && !isPro;
    const handlePress = (): void => {
      onDismiss();
      if (isLocked) navigation.navigate("Pro");
      else action.onPress();
    };
    return (
      <Pressable
        key={testID}
        role="menuitem"
        aria-label={isLocked ? t("general.needsPro", { label }) : label}
        onPress={handlePress}
        style={({ pressed }) => [
          styles.menuItem,
          pressed && styles.menuItemPressed,
        ]}
        testID={testID}
      >
        <Icon
          source={icon}
          size={22}
          color={
            iconColor ?? (isDestructive ? colors.negative : colors.primary)
          }
        />
        <Text style={[styles.menuLabel, isDestructive && styles.destructive]}>
          {label}
        </Text>
        {isLocked && <ProBadge />}
      </Pressable>
    );
  };

  return (
    <Overlay isAtBottom onDismiss={onDismiss}>
      <View role="dialog" aria-modal aria-label={title} style={styles.menu}>
        <ScrollView contentContainerStyle={styles.menuContent}>
          <Text style={styles.menuTitle}>{title}</Text>
          <View role="menu" aria-label={title} style={styles.menuItems}>
            {actions.map(renderAction)}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
};
