import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

/** Alternates pauses and vibrations, as Android reads it. */
export const VIBRATION_PATTERN_MS = [100, 400, 150, 400];
// iOS vibrates for a fixed time, and reads each number as the delay before one vibration.
const IOS_VIBRATION_DELAYS_MS = [0, 550];

let player: AudioPlayer | undefined;

export async function playSystemAlert(): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  Vibration.vibrate(isAndroid ? VIBRATION_PATTERN_MS : IOS_VIBRATION_DELAYS_MS);

  await setAudioModeAsync({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
    // iOS rejects background playback that obeys the silent switch.
    shouldPlayInBackground: isAndroid,
  });
  player ??= createAudioPlayer(require('../../../assets/call-bell.wav'));
  await player.seekTo(0);
  player.play();
}
