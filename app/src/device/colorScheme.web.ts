export const applyColorScheme = (mode: "auto" | "light" | "dark"): void => {
  document.documentElement.style.colorScheme =
    mode === "auto" ? "light dark" : mode;
};
