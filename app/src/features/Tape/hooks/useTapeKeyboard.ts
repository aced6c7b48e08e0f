import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";

import type { KeyboardHandlers } from "@/device/keystroke";
import { useHardwareKeyboard } from "@/device/useHardwareKeyboard";
import { useOverlays } from "@/state/overlays";

import { actionOfStroke } from "../services/keystrokes";
import { pasteText } from "../services/paste";
import type { TapeControl } from "./useTape";

/** Gives the hardware keyboard to the tape while nothing covers it. */
export const useTapeKeyboard = (control: TapeControl): void => {
  const isCovered = useOverlays((state) => state.count > 0);
  const isListening = useIsFocused() && !isCovered;

  const handlers = useMemo(
    (): KeyboardHandlers => ({
      onStroke: (stroke) => {
        const action = actionOfStroke(stroke);
        if (action) control.dispatch(action);
        return action !== undefined;
      },
      onPaste: (text) => pasteText(control, text),
    }),
    [control],
  );

  useHardwareKeyboard(isListening ? handlers : null);
};
