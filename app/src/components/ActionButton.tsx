import type { FC } from "react";
import { Button, type ButtonProps } from "react-native-paper";

import { useScreenStyles } from "./styles/useScreenStyles";

/** Paper's button, tall enough for a thumb. */
export const ActionButton: FC<ButtonProps> = ({ style, ...props }) => {
  const styles = useScreenStyles();

  return (
    <Button
      style={[styles.button, style]}
      contentStyle={styles.buttonContent}
      {...props}
    />
  );
};
