import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";

import keySound from "../../assets/key.wav";

let player: AudioPlayer | undefined;

export const playKeySound = async (): Promise<void> => {
  if (!player) {
    player = createAudioPlayer(keySound, { keepAudioSessionActive: true });
    // A key click must not stop the user's music or sound on a silenced phone.
    await setAudioModeAsync({
      interruptionMode: "mixWithOthers",
      playsInSilentMode: false,
    });
  }
  await player.seekTo(0);
  player.play();
};
