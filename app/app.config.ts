import type { ExpoConfig } from "expo/config";

const APP_ID = "app.papertape.calculator";

const WIDGET = {
  name: "Calculator",
  description: "Add up figures here. Every total goes to the Widget sheet.",
};

const config: ExpoConfig = {
  name: "Paper Tape",
  slug: "paper-tape",
  scheme: "papertape",
  version: "1.0.2",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Android would otherwise upload every sheet to the user's Google account.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundColor: "#7c3aed",
    },
  },
  updates: { enabled: false },
  web: { favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-audio",
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    // The app is in English, and a keypad must never mirror.
    ["expo-localization", { supportsRTL: false }],
    "./plugins/withLargeStorage",
    "./plugins/withoutPush",
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APP_ID}.widget`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          {
            ...WIDGET,
            displayName: "Paper Tape",
            ios: {
              supportedFamilies: ["systemLarge"],
              contentMarginsDisabled: true,
            },
          },
        ],
      },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            ...WIDGET,
            label: "Paper Tape",
            minWidth: "250dp",
            minHeight: "250dp",
            targetCellWidth: 4,
            targetCellHeight: 4,
            resizeMode: "horizontal|vertical",
          },
        ],
      },
    ],
  ],
};

export default config;
