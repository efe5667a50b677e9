import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';
import { isAudible, startSounding, takeAudio } from './audio';

const DEFAULT_VOICE = 'en-US';

let interrupt;

export const getAvailableVoicesAsync = nativeCall(() => {
  if (phone.process.isSpeechShutDown) throw new Error('Unable to get voices');
  return phone.voices.map((language) => ({ identifier: language, language }));
});

/** Android knows a language only without its country, and iOS only with it. Neither says when it falls back. */
const voiceFor = (language) =>
  phone.voices.find((voice) => (Platform.OS === 'android' ? voice.split('-')[0] : voice) === language) ??
  DEFAULT_VOICE;

const later = nativeCall(() => undefined);

/** Android's speech does not lower the music. An iPhone's does, and never gives it back. */
export async function speak(text, { language, onStart, onDone, onStopped, onError }) {
  await later();
  const voice = voiceFor(language);
  // An engine that was shut down, or a voice that waits for a signal, gives no event at all.
  if (phone.process.isSpeechShutDown || phone.brokenVoices.includes(voice)) return;
  if (phone.voices.length === 0) return onError(new Error());
  if (Platform.OS === 'ios' && phone.isOnCall) return;
  if (Platform.OS === 'ios') takeAudio();

  const stopSounding =
    Platform.OS === 'ios' && !isAudible() ? () => undefined : startSounding({ text, voice });
  onStart();
  const stopping = new Promise((resolve) => (interrupt = () => resolve(onStopped)));
  const onEnd = await Promise.race([
    stopping,
    Promise.resolve(phone.whileSpeaking?.(text)).then(() => onDone),
  ]);
  await later();
  stopSounding();
  onEnd();
}

export const stop = nativeCall(() => interrupt?.());
