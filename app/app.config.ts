import type { ExpoConfig } from "expo/config";

const APP_ID = "app.papertape.calculator";

const config: ExpoConfig = {
  name: "Paper Tape",
  slug: "paper-tape",
  scheme: "papertape",
  version: "1.0.0",
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundColor: "#7c3aed",
    },
  },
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
  ],
};

export default config;
