import { nativeCall, phone } from '../phone';

export const setAudioModeAsync = nativeCall((mode) => void phone.audioModes.push(mode));

/** A player stays at the end of its clip, and is silent behind other apps unless the mode allows it. */
export function createAudioPlayer() {
  let isAtStart = true;
  return {
    seekTo: nativeCall((seconds) => void (isAtStart = seconds === 0)),
    play() {
      const mayPlay = phone.appState !== 'background' || phone.audioModes.at(-1)?.shouldPlayInBackground;
      if (isAtStart && mayPlay) phone.tones += 1;
      isAtStart = false;
    },
  };
}
