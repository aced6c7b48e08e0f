import { useNavigation } from "@react-navigation/native";
import type { FC, ReactNode } from "react";
import { Pressable } from "react-native";
import { Icon } from "react-native-paper";

import { useSettingsStyles } from "../styles/useSettingsStyles";

type ProLinkProps = { label: string; testID: string; children: ReactNode };

/** A row that leads to the Pro screen. */
export const ProLink: FC<ProLinkProps> = ({ label, testID, children }) => {
  const styles = useSettingsStyles();
  const navigation = useNavigation();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate("Pro")}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID={testID}
    >
      {children}
      <Icon source="chevron-right" size={24} />
    </Pressable>
  );
};
