import type { FC } from "react";
import { IconButton } from "react-native-paper";

import { useLook } from "@/context/ThemeContext";

import { useScreenStyles } from "./styles/useScreenStyles";

type IconActionProps = {
  icon: string;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  testID?: string;
};

/** An icon button with a name, 44 px across. */
export const IconAction: FC<IconActionProps> = ({
  icon,
  label,
  onPress,
  isDisabled,
  testID,
}) => {
  const styles = useScreenStyles();
  const { colors } = useLook();

  return (
    <IconButton
      icon={icon}
      iconColor={colors.text}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.iconButton}
      testID={testID}
    />
  );
};
