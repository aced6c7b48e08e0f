export const general = {
  appName: "Paper Tape",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  save: "Save",
  retry: "Retry",
  undo: "Undo",
  copied: "Copied",
  copyFailed: "Couldn't copy to the clipboard.",
  loading: "Loading",
  proBadge: "Pro",
  needsPro: "{{label}}, needs Pro",
  characterCount: "{{length}} of {{limit}}",
  writeFailed:
    "Couldn't save: storage is full or unavailable. Keep the app open; it keeps trying.",
  startFailed: "Couldn't read this device's storage",
  startFailedHint: "Nothing was changed.",
} as const;
