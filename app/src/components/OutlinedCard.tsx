import type { FC } from "react";
import { View, type ViewProps } from "react-native";

import { useScreenStyles } from "./styles/useScreenStyles";

export const OutlinedCard: FC<ViewProps> = ({ style, ...props }) => (
  <View style={[useScreenStyles().card, style]} {...props} />
);
