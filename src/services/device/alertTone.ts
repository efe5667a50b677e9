import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import tone from '../../../assets/speed_alert.wav';

let player: AudioPlayer | undefined;

/** Made outside React, since the background task has no screen. */
export async function prepareAlertTone(): Promise<void> {
  player ??= createAudioPlayer(tone);
  // Each call replaces the whole mode, and the defaults would mute the tone or pause the driver's music.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
}

/** Rejects when the phone will not play, as during a call. */
export async function playAlertTone(): Promise<void> {
  await prepareAlertTone();
  await player?.seekTo(0);
  player?.play();
}
