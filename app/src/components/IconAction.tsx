import { memo } from "react";
import { Pressable } from "react-native";
import { Icon } from "react-native-paper";

import { useLook } from "@/context/LookContext";

import { useScreenStyles } from "./styles/useScreenStyles";

const ButtonIcon = memo(Icon);

type IconActionProps = {
  icon: string;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  testID?: string;
};

/** Not Paper's IconButton: Undo and Redo change with a key, and it is slow to redraw. */
export const IconAction = memo(function IconAction({
  icon,
  label,
  onPress,
  isDisabled,
  testID,
}: IconActionProps) {
  const styles = useScreenStyles();
  const { colors } = useLook();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.iconButton,
        pressed && styles.iconPressed,
        isDisabled && styles.iconDisabled,
      ]}
      testID={testID}
    >
      <ButtonIcon source={icon} size={24} color={colors.text} />
    </Pressable>
  );
});
