import { LinearGradient } from "expo-linear-gradient";
import { type FC, useState } from "react";
import { View } from "react-native";

import { ActionMenu } from "@/components/ActionMenu";
import { Wash } from "@/components/Wash";
import { useLook } from "@/context/LookContext";
import { useViewport } from "@/context/ViewportContext";
import { t } from "@/translations/t";

import { useTape } from "../hooks/useTape";
import { useTapeKeyboard } from "../hooks/useTapeKeyboard";
import { useTotalAnnouncer } from "../hooks/useTotalAnnouncer";
import { pasteFromClipboard } from "../services/paste";
import { useCalculatorStyles } from "../styles/useCalculatorStyles";
import { Display } from "./Display";
import { Keypad } from "./Keypad";

/** Everything that types: the display and the keys, over the skin's wash. */
export const KeyPanel: FC = () => {
  const styles = useCalculatorStyles();
  const look = useLook();
  const { colors, keypad } = look;
  const { isLandscape } = useViewport();
  const control = useTape();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useTapeKeyboard(control);
  useTotalAnnouncer(control);

  return (
    <View style={[styles.panel, !keypad.isFaded && styles.edgedPanel]}>
      <Wash look={look} style={styles.wash} />
      {keypad.isFaded && (
        <LinearGradient
          colors={[colors.page, `${colors.page}00`]}
          start={[0, 0]}
          end={isLandscape ? [1, 0] : [0, 1]}
          style={styles.fade}
        />
      )}
      <Display onMenu={() => setIsMenuOpen(true)} />
      <Keypad />
      {isMenuOpen && (
        <ActionMenu
          title={t("tape.display")}
          actions={[
            {
              label: t("tape.actions.paste"),
              icon: "content-paste",
              testID: "action-paste",
              onPress: () => pasteFromClipboard(control),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
};
