import type { FC } from "react";

import { themeOf, THEMES } from "@/context/look/themes";
import { useSettings } from "@/state/settings";
import { t } from "@/translations/t";

import { useLookChoice } from "../hooks/useLookChoice";
import { useSettingsStyles } from "../styles/useSettingsStyles";
import { ThemePreview } from "./Previews";
import { Tile } from "./Tile";
import { TileTopic } from "./TileTopic";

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
    <TileTopic icon="palette-swatch-outline" title={t("settings.theme")}>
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
    </TileTopic>
  );
};
