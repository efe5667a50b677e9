import { createStore } from 'zustand/vanilla';
import { TOLERATED_CLOCK_ERROR_MS } from '@contract/limits';
import { MINUTE_MS } from '@/domain/time';
import type { Stop } from '@/lib/async';

/** A reply's Date is only to the second, and late by however long it took to come. */
const MEASURING_ERROR_MS = MINUTE_MS;

/** Undefined until a reply has told the time. It lasts until the app closes. */
const correction = createStore<number | undefined>(() => undefined);

/** What to add to a time from the phone's clock; undefined while the backend has not been heard. */
export const clockCorrectionMs = (): number | undefined => correction.getState();

/** The app's one "now": the phone's, unless the backend has shown that to be over 10 minutes out. */
export const now = (): number => Date.now() + (clockCorrectionMs() ?? 0);

export const onClockCorrected = (listener: () => void): Stop => correction.subscribe(listener);

export const forgetClockError = (): void => correction.setState(undefined, true);

/** `errorMs` is the backend's time less the phone's. */
export function learnClockError(errorMs: number): void {
  const known = clockCorrectionMs();
  const next = Math.abs(errorMs) > TOLERATED_CLOCK_ERROR_MS ? errorMs : 0;
  if (known === undefined || Math.abs(next - known) > MEASURING_ERROR_MS) correction.setState(next, true);
}

/** For a request that holds a time. If its reply shows the clock to have been out, it is made again. */
export async function onBackendTime<Result>(ask: () => Promise<Result>): Promise<Result> {
  const assumed = clockCorrectionMs() ?? 0;
  const result = await ask();
  return (clockCorrectionMs() ?? 0) === assumed ? result : ask();
}
