import type { FC } from "react";
import { View } from "react-native";

import { useSettingsStyles } from "../styles/useSettingsStyles";
import { Topic, type TopicProps } from "./Topic";

/** A topic that is one choice among tiles. */
export const TileTopic: FC<TopicProps> = ({ icon, title, children }) => {
  const styles = useSettingsStyles();

  return (
    <Topic icon={icon} title={title}>
      <View role="radiogroup" aria-label={title} style={styles.tiles}>
        {children}
      </View>
    </Topic>
  );
};
