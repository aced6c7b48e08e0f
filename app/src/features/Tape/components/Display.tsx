import type { FC } from "react";
import { Pressable } from "react-native";

import { rightClickProps } from "@/device/rightClick";
import { useMemory } from "@/state/memory";
import { t } from "@/translations/t";

import { useCalculatorStyles } from "../styles/useCalculatorStyles";
import { Readout } from "./Readout";

const SPOKEN_ACTIONS = [{ name: "activate", label: t("tape.actions.paste") }];

type DisplayProps = { onMenu: () => void };

/** Takes its name from its figures, so that a key redraws only those. */
export const Display: FC<DisplayProps> = ({ onMenu }) => {
  const styles = useCalculatorStyles();
  const hasMemory = useMemory((state) => state.value !== "0");

  return (
    <Pressable
      role="button"
      accessibilityHint={hasMemory ? t("tape.memoryLabel") : undefined}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={onMenu}
      onLongPress={onMenu}
      style={styles.display}
      {...rightClickProps(onMenu)}
    >
      <Readout hasMemory={hasMemory} />
    </Pressable>
  );
};
