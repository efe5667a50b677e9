import * as v from 'valibot';
import { MINUTE_MS, SECOND_MS } from '../time';

const BACKOFF_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LONGEST_WAIT_MS = 10 * MINUTE_MS;

const WaitSchema = v.object({
  /**
   * - `link`: no reply came
   * - `server`: a reply that was no use
   * - `asked`: Retry-After, which nothing may skip
   * - `earlierTry`: the phone may still be delivering one from before a kill, and the app keeps looking for it
   */
  cause: v.picklist(['link', 'server', 'asked', 'earlierTry']),
  lengthMs: v.number(),
  until: v.number(),
});

/** What a report and each of its messages keep of their attempts. */
export const TriesSchema = v.object({
  /** Failed attempts since anything last got through. */
  failures: v.number(),
  /** What the last of them failed on. It outlasts the wait. */
  failedOn: v.optional(v.picklist(['link', 'server'])),
  wait: v.optional(WaitSchema),
});

export const RefusalSchema = v.object({ message: v.optional(v.string()) });

export type Wait = v.InferOutput<typeof WaitSchema>;
export type Tries = v.InferOutput<typeof TriesSchema>;

export interface Retry {
  result: 'retry';
  cause: 'link' | 'server';
  retryAfterMs?: number;
  /** The phone says that it is offline, which uses no attempt. */
  isOffline?: boolean;
}

export const NO_FAILURES: Tries = { failures: 0, failedOn: undefined, wait: undefined };

export function afterFailure(
  { failures }: Tries,
  { cause, retryAfterMs, isOffline }: Retry,
  now: number,
): Tries {
  const lengthMs = Math.min(
    retryAfterMs ?? BACKOFF_MS[isOffline ? 0 : failures] ?? Infinity,
    LONGEST_WAIT_MS,
  );
  return {
    failures: failures + (isOffline ? 0 : 1),
    failedOn: cause,
    wait: { cause: retryAfterMs === undefined ? cause : 'asked', lengthMs, until: now + lengthMs },
  };
}

/** Whether a reconnect, a launch, a return to the app or "Send now" ends it. */
export const isSkippable = ({ cause }: Wait): boolean => cause === 'link' || cause === 'server';

export const isForLink = ({ cause }: Wait): boolean => cause === 'link';

/** However the clock has jumped, never more than the wait's own length. */
export const timeLeftMs = ({ until, lengthMs }: Wait, now: number): number =>
  Math.min(Math.max(until - now, 0), lengthMs);
