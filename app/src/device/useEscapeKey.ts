import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Android's back button or gesture; Escape in a browser. */
export const useEscapeKey = (onEscape: () => void): void => {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onEscape();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onEscape]);
};
