import type { FC } from "react";
import { View } from "react-native";

import { SKINS } from "@/context/look/skins";
import { useSettings } from "@/state/settings";
import { t } from "@/translations/t";

import { useLookChoice } from "../hooks/useLookChoice";
import { useSettingsStyles } from "../styles/useSettingsStyles";
import { SkinPreview } from "./Previews";
import { Tile } from "./Tile";
import { Topic } from "./Topic";

export const SkinTopic: FC = () => {
  const styles = useSettingsStyles();
  const { choice, isLocked } = useLookChoice();

  return (
    <Topic icon="dialpad" title={t("settings.skin")}>
      <View
        role="radiogroup"
        aria-label={t("settings.skin")}
        style={styles.tiles}
      >
        {SKINS.map(({ id }) => (
          <Tile
            key={id}
            label={t(`settings.skins.${id}`)}
            isSelected={id === choice.skinId}
            isLocked={isLocked("skinId", id)}
            onSelect={() => useSettings.change({ skinId: id })}
            style={styles.skinTile}
            testID={`skin-${id}`}
          >
            <SkinPreview {...choice} skinId={id} />
          </Tile>
        ))}
      </View>
    </Topic>
  );
};
