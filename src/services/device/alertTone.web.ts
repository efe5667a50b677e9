import { Asset } from 'expo-asset';
import tone from '../../../assets/speed_alert.wav';

// expo-audio's web player drops the browser's promise, so a blocked sound could not be caught.
let player: HTMLAudioElement | undefined;

export async function prepareAlertTone(): Promise<void> {
  player ??= new Audio(Asset.fromModule(tone).uri);
}

export async function playAlertTone(): Promise<void> {
  await prepareAlertTone();
  await player?.play();
}
