import { MINUTE_MS } from '@/domain/time';
import type { Language } from '@/i18n';
import { atMost, orElse, succeeds } from '@/lib/async';
import { SPEECH_START_MS } from '@/services/device/soundFacts';
import { playSound, prepareSounds } from '@/services/device/sounds';
import { listVoices, speak } from '@/services/device/speech';

/** A listed voice may need a signal, and each try holds a warning up. */
const REST_AFTER_FAILURE_MS = 5 * MINUTE_MS;
/** Some engines speak and list nothing, so English is always tried. */
const LAST_RESORT = 'en-IN';

let voices: string[] = [];
let hindiFailedAt = -Infinity;

const learnVoices = (): Promise<void> =>
  atMost(
    SPEECH_START_MS,
    listVoices().then((listed) => (voices = listed)),
  );

/** An Indian voice makes the best of the names of places. */
function voiceFor(language: Language): string | undefined {
  const fitting = voices.filter((voice) => voice.split(/[-_]/)[0] === language);
  return fitting.find((voice) => voice.endsWith('IN')) ?? fitting[0];
}

/** The engine takes a second or two to start, which the first warning should not wait for. */
export const prepareVoice = (): Promise<unknown> => Promise.all([succeeds(prepareSounds()), learnVoices()]);

/**
 * A chime and a sentence, in the caller's turn at the audio. The sentence is asked for at the last moment, and may
 * by then be gone. False if there was one, and no voice said it.
 */
export async function chimeAndSay(
  language: Language,
  sentenceIn: (language: Language) => string | undefined,
): Promise<boolean> {
  await Promise.all([playSound('chime'), voiceFor(language) ?? learnVoices()]);
  async function sayIn(spoken: Language, voice: string): Promise<boolean> {
    const sentence = sentenceIn(spoken);
    return sentence === undefined || orElse(speak(sentence, voice), false);
  }

  const hindi = language === 'hi' && voiceFor('hi');
  if (hindi && performance.now() - hindiFailedAt >= REST_AFTER_FAILURE_MS) {
    if (await sayIn('hi', hindi)) return true;
    hindiFailedAt = performance.now();
  }
  return sayIn('en', voiceFor('en') ?? LAST_RESORT);
}
