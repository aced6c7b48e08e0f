import type { FC } from "react";

import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { t } from "@/translations/t";

export const SettingsScreen: FC = () => (
  <Screen>
    <Header title={t("sheets.settings")} />
  </Screen>
);
