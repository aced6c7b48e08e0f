import { isRunningInExpoGo } from "expo";
import type * as KeyEvents from "expo-key-event";

import type { KeyboardHandlers } from "./keystroke";

/** Expo Go lacks the native module, and importing it there throws. */
const useKeyEventListener = isRunningInExpoGo()
  ? (): void => undefined
  : // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require("expo-key-event") as typeof KeyEvents).useKeyEventListener;

const keyOf = ({
  key,
  character,
}: KeyEvents.KeyReleaseEvent | KeyEvents.KeyPressEvent): string => {
  const named =
    /Enter|Backspace|Escape/.exec(key)?.[0] ??
    (character === "\n" || character === "\r" ? "Enter" : undefined);
  // With Ctrl held, a letter comes as no character, or as a control code.
  return (
    named ?? (character && character > " " ? character : key.replace("Key", ""))
  );
};

/** Listens while there are handlers. */
export const useHardwareKeyboard = (
  handlers: KeyboardHandlers | null,
): void => {
  useKeyEventListener(
    (event) =>
      handlers?.onStroke({
        key: keyOf(event),
        hasCommand: Boolean(event.ctrlKey || event.metaKey),
        hasShift: Boolean(event.shiftKey),
      }),
    {
      listenOnMount: handlers !== null,
      captureModifiers: true,
      preventReload: true,
    },
  );
};
