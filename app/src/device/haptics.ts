import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export const tapHaptic = (): Promise<void> =>
  Platform.OS === "android"
    ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap)
    : impactAsync(ImpactFeedbackStyle.Light);
