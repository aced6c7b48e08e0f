import { Appearance } from "react-native";

/** Makes the system's own parts, like the keyboard and share sheet, follow. */
export const applyColorScheme = (mode: "auto" | "light" | "dark"): void =>
  Appearance.setColorScheme(mode === "auto" ? "unspecified" : mode);
