// As expo-audio is without the app's patch, so that the app is shown to cope either way.
import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';

const audio = () => phone.process.audio;

export const isMusicLowered = () => audio().isMusicLowered;

/** An iPhone obeys its mute switch, which is on here, and both phones stop behind other apps, unless told otherwise. */
export const isAudible = () =>
  (Platform.OS !== 'ios' || audio().mode.playsInSilentMode) &&
  (phone.appState !== 'background' || audio().mode.shouldPlayInBackground);

/** Notes what comes out of the speaker. Gives a function to call at its end. */
export function startSounding(sound) {
  const { playing } = audio();
  const overlaps = [...playing].some(({ clip }) => clip !== 'silence');
  if (sound.clip !== 'silence') phone.heard.push({ ...sound, overlaps, isOverMusic: !isMusicLowered() });
  playing.add(sound);
  return () => playing.delete(sound);
}

/** An iPhone on a call refuses. Android plays on, and grants the focus when the call is over. */
export function takeAudio() {
  if (!phone.isOnCall) audio().isMusicLowered = audio().mode.interruptionMode === 'duckOthers';
  else if (Platform.OS === 'ios') throw new Error('Session activation failed');
  else audio().isFocusDelayed = true;
}

export function endCall() {
  phone.isOnCall = false;
  // An iPhone's library activates its session at the end of any interruption.
  if (audio().isFocusDelayed || Platform.OS === 'ios') takeAudio();
  audio().isFocusDelayed = false;
}

export const setAudioModeAsync = nativeCall((mode) => {
  phone.audioModes.push(mode);
  audio().mode = mode;
});

export const setIsAudioActiveAsync = nativeCall((isActive) => {
  audio().isEnabled = isActive;
  if (isActive) return Platform.OS === 'ios' ? takeAudio() : undefined;
  for (const sound of audio().playing) if (sound.clip) audio().playing.delete(sound);
  audio().isMusicLowered = false;
});

/** A player stays at the end of its clip. The music comes back when the last one ends, even under speech. */
export function createAudioPlayer(clip) {
  const listeners = new Set();
  let isAtStart = true;
  const finish = nativeCall((stopSounding) => {
    if (!stopSounding()) return;
    if (![...audio().playing].some((sound) => sound.clip)) audio().isMusicLowered = false;
    listeners.forEach((listener) => listener({ didJustFinish: true }));
  });
  return {
    seekTo: nativeCall((seconds) => void (isAtStart = seconds === 0)),
    addListener: (_event, listener) => (
      listeners.add(listener),
      { remove: () => listeners.delete(listener) }
    ),
    play() {
      if (Platform.OS === 'android' && !audio().isEnabled) return;
      takeAudio();
      if (!isAtStart || !isAudible()) return;
      isAtStart = false;
      const stopSounding = startSounding({ clip });
      if (clip !== 'silence') void finish(stopSounding);
    },
  };
}
