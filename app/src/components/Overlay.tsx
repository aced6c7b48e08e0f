import { type FC, type ReactNode, useEffect } from "react";
import { Pressable, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";

import { useEscapeKey } from "@/device/useEscapeKey";
import { countOverlay } from "@/state/overlays";
import { t } from "@/translations/t";

import { useOverlayStyles } from "./styles/useOverlayStyles";

const FADE = FadeIn.duration(200);

type OverlayProps = {
  isAtBottom?: boolean;
  onDismiss: () => void;
  /** False where a stray tap outside would lose what was typed. */
  isDismissedByScrim?: boolean;
  children: ReactNode;
};

/**
 * A layer above the screen and the keyboard, open while it is mounted. It is no
 * native modal, as iOS can't present the share sheet from one that is closing.
 * Its children are drawn outside the navigator, so they can't use its hooks.
 */
export const Overlay: FC<OverlayProps> = ({
  isAtBottom = false,
  onDismiss,
  isDismissedByScrim = true,
  children,
}) => {
  const styles = useOverlayStyles();

  useEscapeKey(onDismiss);
  useEffect(() => countOverlay(), []);

  return (
    <Portal>
      <Animated.View entering={FADE} style={styles.scrim} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onDismiss}
          style={[styles.stage, isAtBottom && styles.bottomStage]}
        >
          <Pressable
            role="button"
            tabIndex={-1}
            aria-label={t("general.close")}
            disabled={!isDismissedByScrim}
            onPress={onDismiss}
            style={styles.outside}
            testID="scrim"
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};
