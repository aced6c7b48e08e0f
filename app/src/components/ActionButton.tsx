import type { FC } from "react";
import { Button, type ButtonProps } from "react-native-paper";

import { useScreenStyles } from "./styles/useScreenStyles";

/** Paper's button, tall enough for a thumb. */
export const ActionButton: FC<ButtonProps> = (props) => (
  <Button contentStyle={useScreenStyles().buttonContent} {...props} />
);
