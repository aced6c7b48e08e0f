import { LinearGradient } from "expo-linear-gradient";
import type { FC } from "react";
import type { ViewProps } from "react-native";

import type { Look } from "@/context/look/look";

type WashProps = ViewProps & { look: Look };

/** The colours behind a skin's keys. */
export const Wash: FC<WashProps> = ({ look, ...props }) => (
  <LinearGradient
    colors={look.keypad.wash}
    start={[0, 1]}
    end={[1, 0.3]}
    {...props}
  />
);
