import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { longestSpeechMs, SPEECH_START_MS } from './soundFacts';

/** Each voice's language, such as `hi-IN`. Android never answers if its engine fails to start. */
export const listVoices = async (): Promise<string[]> =>
  (await Speech.getAvailableVoicesAsync()).map(({ language }) => language);

export const stopSpeaking = (): Promise<void> => Speech.stop();

/** Resolves when it is over, and tells whether it was heard. */
export function speak(text: string, voice: string): Promise<boolean> {
  return new Promise((resolve) => {
    let timer: ReturnType<typeof setTimeout>;
    function end(wasHeard: boolean): void {
      clearTimeout(timer);
      resolve(wasHeard);
    }
    // Left in the engine's queue, it would be said late.
    function giveUpAfter(ms: number, wasHeard: boolean): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        end(wasHeard);
        void stopSpeaking().catch(() => undefined);
      }, ms);
    }
    giveUpAfter(SPEECH_START_MS, false);
    Speech.speak(text, {
      // Android takes the whole of "hi-IN" for a language's name, and then speaks in its default voice.
      language: Platform.OS === 'android' ? voice.split('-')[0] : voice,
      onStart: () => giveUpAfter(longestSpeechMs(text), true),
      onDone: () => end(true),
      onStopped: () => end(true),
      onError: () => end(false),
    });
  });
}
