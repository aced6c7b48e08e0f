import type { FC } from "react";
import { Pressable } from "react-native";

import type { KeyButtonProps } from "./keyButtonProps";

export const KeyButton: FC<KeyButtonProps> = ({
  label,
  onHoldChange,
  ...props
}) => <Pressable role="button" aria-label={label} {...props} />;
