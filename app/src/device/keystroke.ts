export type Keystroke = {
  /** As `KeyboardEvent.key`: a character, `Enter`, `Backspace`, `Escape`. */
  key: string;
  /** Ctrl, or ⌘. */
  hasCommand: boolean;
  hasShift: boolean;
};

export type KeyboardHandlers = {
  /** Returns whether the stroke was used. */
  onStroke: (stroke: Keystroke) => boolean;
  onPaste: (text: string) => void;
};
