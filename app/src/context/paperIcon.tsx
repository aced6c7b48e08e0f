import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactNode } from "react";

type PaperIconProps = { name: string; color?: string; size: number };

type GlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

/** Paper's own icon reaches a browser's screen reader as a nameless image. */
export const paperIcon = ({ name, color, size }: PaperIconProps): ReactNode => (
  <MaterialCommunityIcons
    aria-hidden
    name={name as GlyphName}
    color={color}
    size={size}
    style={{ lineHeight: size }}
  />
);
