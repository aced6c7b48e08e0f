import { useNavigation } from "@react-navigation/native";
import type { FC, ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";

import { t } from "@/translations/t";

import { useSettingsStyles } from "../styles/useSettingsStyles";

export type OptionProps = {
  label: string;
  isSelected: boolean;
  /** Then it leads to the Pro screen. */
  isLocked?: boolean;
  canReselect?: boolean;
  onSelect: () => void;
  style: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
};

/** A radio button with a face of its own. */
export const Option: FC<OptionProps> = ({
  label,
  isSelected,
  isLocked,
  canReselect,
  onSelect,
  style,
  testID,
  children,
}) => {
  const styles = useSettingsStyles();
  const navigation = useNavigation();

  // Pressing a fallback that is already chosen keeps the Pro choice behind it.
  const handlePress = (): void => {
    if (isLocked) navigation.navigate("Pro");
    else if (!isSelected || canReselect) onSelect();
  };

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t("general.needsPro", { label }) : label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      testID={testID}
    >
      {children}
    </Pressable>
  );
};
