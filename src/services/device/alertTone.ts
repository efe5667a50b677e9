import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import tone from '../../../assets/speed_alert.wav';

// Made outside React, since the background task has no screen.
let player: AudioPlayer | undefined;

/** Does its work once: each setting of the mode has Android turn the loudspeaker on, even in a call. */
export async function prepareAlertTone(): Promise<void> {
  if (player) return;
  // The defaults would mute the tone or pause the driver's music.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
  player ??= createAudioPlayer(tone);
}

/** Rejects when the phone will not play, as during a call. */
export async function playAlertTone(): Promise<void> {
  await prepareAlertTone();
  await player?.seekTo(0);
  player?.play();
}
