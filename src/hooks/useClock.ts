import { useSyncExternalStore } from 'react';
import { dateInIndia, SECOND_MS } from '@/domain/time';
import { stopAll, type Stop } from '@/lib/async';
import { now, onClockCorrected } from '@/services/clock';
import { onFrontChange } from '@/services/device/foreground';

const TICK_MS = 10 * SECOND_MS;

function onTick(listener: () => void): Stop {
  const timer = setInterval(listener, TICK_MS);
  return stopAll(onFrontChange(listener), onClockCorrected(listener), () => clearInterval(timer));
}

/** Something worked out from the time. It is read afresh at each render, and redraws only when it changes. */
export function useClock<Value extends string | number | boolean | undefined>(
  read: (time: number) => Value,
): Value {
  return useSyncExternalStore(onTick, () => read(now()));
}

export const useNow = (): number => useClock((time) => Math.floor(time / TICK_MS) * TICK_MS);

/** The calendar date in India. */
export const useToday = (): string => useClock(dateInIndia);

/** The phone's own clock, for the age of what only the phone has timed, such as a fix. */
export const usePhoneTime = (): number => useClock(() => Math.ceil(Date.now() / TICK_MS) * TICK_MS);
