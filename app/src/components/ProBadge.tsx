import type { FC } from "react";
import { Text } from "react-native";

import { t } from "@/translations/t";

import { useScreenStyles } from "./styles/useScreenStyles";

export const ProBadge: FC = () => (
  <Text style={useScreenStyles().badge}>{t("general.proBadge")}</Text>
);
