import { longestSpeechMs } from './soundFacts';

// expo-speech's web version waits for ever on an empty list of voices, and cannot keep to local ones.
const allVoices = (): SpeechSynthesisVoice[] => window.speechSynthesis?.getVoices() ?? [];

/** Any other would send each sentence, and so the driver's place, to the browser's maker. */
const localVoices = (): SpeechSynthesisVoice[] => allVoices().filter((voice) => voice.localService !== false);

export const listVoices = async (): Promise<string[]> => localVoices().map(({ lang }) => lang);

export const stopSpeaking = async (): Promise<void> => window.speechSynthesis?.cancel();

export async function speak(text: string, voice: string): Promise<boolean> {
  const local = localVoices().find(({ lang }) => lang === voice);
  const hasRemoteVoices = localVoices().length < allVoices().length;
  if (!window.speechSynthesis || (hasRemoteVoices && !local)) return false;

  const utterance = Object.assign(new SpeechSynthesisUtterance(text), { lang: voice });
  if (hasRemoteVoices) utterance.voice = local!;
  return new Promise((resolve) => {
    // Chrome can lose an utterance's events.
    const timer = setTimeout(() => resolve(local !== undefined), longestSpeechMs(text));
    function end(wasHeard: boolean): void {
      clearTimeout(timer);
      resolve(wasHeard);
    }
    utterance.onend = () => end(true);
    utterance.onerror = ({ error }) => end(error === 'interrupted' || error === 'canceled');
    speechSynthesis.speak(utterance);
  });
}
