import { useEffect } from "react";

export const useEscapeKey = (onEscape: () => void): void => {
  useEffect(() => {
    const handleKeyUp = ({ key }: KeyboardEvent): void => {
      if (key === "Escape") onEscape();
    };
    // On release, so that the same press can't also reach the keypad as C.
    document.addEventListener("keyup", handleKeyUp, true);
    return () => document.removeEventListener("keyup", handleKeyUp, true);
  }, [onEscape]);
};
