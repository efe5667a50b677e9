import { Asset } from 'expo-asset';
import { atMost } from '@/lib/async';
import chime from '../../../assets/chime.wav';
import speedAlert from '../../../assets/speed_alert.wav';
import { LONGEST_SOUND_MS, VIBRATION_MS, type Sound } from './soundFacts';

// expo-audio's web player drops the browser's promise, so a blocked sound could not be caught.
let players: Record<Sound, HTMLAudioElement> | undefined;

export async function prepareSounds(): Promise<void> {
  players ??= {
    speedAlert: new Audio(Asset.fromModule(speedAlert).uri),
    chime: new Audio(Asset.fromModule(chime).uri),
  };
}

// A page has no say over other audio.
export const lowerOtherAudio = prepareSounds;
export const restoreOtherAudio = async (): Promise<void> => undefined;

export async function playSound(sound: Sound): Promise<void> {
  const player = players![sound];
  // A browser refuses until the page has been touched, which should not stop the speech that follows.
  const ending = new Promise((resolve, reject) => {
    player.onended = resolve;
    player.play().catch(reject);
  });
  await atMost(LONGEST_SOUND_MS[sound], ending);
}

export const vibrate = async (): Promise<void> => void navigator.vibrate?.(VIBRATION_MS);
