import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import { atMost } from '@/lib/async';
import chime from '../../../assets/chime.wav';
import silence from '../../../assets/silence.wav';
import speedAlert from '../../../assets/speed_alert.wav';
import { LONGEST_SOUND_MS, VIBRATION_MS, type Sound } from './soundFacts';

// Made outside React, since the background task has no screen.
let players: Record<Sound | 'silence', AudioPlayer> | undefined;

export async function prepareSounds(): Promise<void> {
  if (players) return;
  // The defaults would mute the sounds or pause the driver's music.
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
    shouldPlayInBackground: true,
  });
  players ??= {
    speedAlert: createAudioPlayer(speedAlert),
    chime: createAudioPlayer(chime),
    silence: createAudioPlayer(silence),
  };
}

async function playFromStart(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  // The library halves it at an interruption, and does not always put it back.
  player.volume = 1;
  player.play();
}

/**
 * Music stays lowered only while a player plays, and speech is no player. So a silent clip runs under it, which
 * ends by itself if nothing else ends it. Rejects when the phone will not play, as an iPhone on a call.
 */
export async function lowerOtherAudio(): Promise<void> {
  await prepareSounds();
  await setIsAudioActiveAsync(true);
  await playFromStart(players!.silence);
}

export const restoreOtherAudio = (): Promise<void> => setIsAudioActiveAsync(false);

/** After `lowerOtherAudio`. Resolves at the sound's end. */
export async function playSound(sound: Sound): Promise<void> {
  const player = players![sound];
  let listening: { remove(): void } | undefined;
  const ending = new Promise<void>((resolve) => {
    listening = player.addListener('playbackStatusUpdate', (status) => status.didJustFinish && resolve());
  });
  try {
    await playFromStart(player);
    // A call, or headphones that are pulled out, pause it with no word of an end.
    await atMost(LONGEST_SOUND_MS[sound], ending);
  } finally {
    listening?.remove();
  }
}

export const vibrate = async (): Promise<void> => Vibration.vibrate(VIBRATION_MS);
