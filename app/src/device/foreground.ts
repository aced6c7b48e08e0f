import { AppState } from "react-native";

/** Calls back on each return to the app, until the returned function is called. */
export const onForeground = (listener: () => void): (() => void) => {
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active") listener();
  });
  return () => subscription.remove();
};
