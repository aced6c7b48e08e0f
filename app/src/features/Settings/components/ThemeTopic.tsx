import type { FC } from "react";
import { View } from "react-native";

import { themeOf, THEMES } from "@/context/look/themes";
import { useSettings } from "@/state/settings";
import { t } from "@/translations/t";

import { useLookChoice } from "../hooks/useLookChoice";
import { useSettingsStyles } from "../styles/useSettingsStyles";
import { ThemePreview } from "./Previews";
import { Tile } from "./Tile";
import { Topic } from "./Topic";

const THEME_IDS = [undefined, ...THEMES.map(({ id }) => id)];

export const ThemeTopic: FC = () => {
  const styles = useSettingsStyles();
  const { choice, isLocked } = useLookChoice();

  // A theme brings its own accent, unless the user has chosen another.
  const accentWith = (themeId: string | undefined): string =>
    choice.accent === themeOf(choice.themeId).accent
      ? themeOf(themeId).accent
      : choice.accent;

  return (
    <Topic icon="palette-swatch-outline" title={t("settings.theme")}>
      <View
        role="radiogroup"
        aria-label={t("settings.theme")}
        style={styles.tiles}
      >
        {THEME_IDS.map((id) => (
          <Tile
            key={id ?? "standard"}
            label={t(`settings.themes.${id ?? "standard"}`)}
            isSelected={id === choice.themeId}
            isLocked={isLocked("themeId", id)}
            onSelect={() =>
              useSettings.change({ themeId: id, accent: accentWith(id) })
            }
            style={styles.themeTile}
            testID={`theme-${id ?? "standard"}`}
          >
            <ThemePreview skinId="glass" themeId={id} accent={accentWith(id)} />
          </Tile>
        ))}
      </View>
    </Topic>
  );
};
