export type Sound = 'speedAlert' | 'chime';

/** Each clip's length, with time for a car's Bluetooth speaker to wake. */
export const LONGEST_SOUND_MS: Record<Sound, number> = { speedAlert: 1_500, chime: 1_000 };

export const VIBRATION_MS = 600;

/** An engine that has not begun by then is dead, or is waiting for a signal. */
export const SPEECH_START_MS = 3_000;

/** For an engine that never says that it has finished. It is shorter than the silent clip under the speech. */
export const longestSpeechMs = (text: string): number => Math.min(2_000 + 100 * text.length, 14_000);
