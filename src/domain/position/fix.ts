import type { LatLng } from '../../../contract/fields';
import { SECOND_MS } from '../time';

/** One GPS reading, as the device gave it. An unknown accuracy, speed or course may be null, 0 or -1. */
export interface Fix extends LatLng {
  accuracyM: number | null;
  speedMps: number | null;
  /** Clockwise from north. */
  courseDeg?: number | null;
  /** The receiver's clock, in ms since 1970. It can disagree with the phone's. */
  timestamp: number;
}

/** No screen waits on GPS for longer. */
export const GPS_PATIENCE_MS = 8 * SECOND_MS;

// An "approximate location" grant or a cell-tower fix is kilometres out, and would name the wrong km stone.
const COARSE_ACCURACY_M = 200;
const SHARP_ACCURACY_M = 30;
const PACE_TOLERANCE_MS = 400;

export const isCoarse = ({ accuracyM }: Fix): boolean => accuracyM !== null && accuracyM > COARSE_ACCURACY_M;

/** Good enough to judge a speed by. */
export const isSharp = ({ accuracyM }: Fix): boolean =>
  accuracyM !== null && accuracyM > 0 && accuracyM <= SHARP_ACCURACY_M;

/**
 * When a fix was taken, by the phone's clock. Fixes that arrive at the pace of their own timestamps are live,
 * however wrong that clock is; any other may be an old one replayed.
 */
export function takenAtByPhone(fix: Fix, now: number, previous?: { fix: Fix; receivedAt: number }): number {
  if (previous) {
    const arrivalGapMs = now - previous.receivedAt;
    const paceErrorMs = Math.abs(arrivalGapMs - (fix.timestamp - previous.fix.timestamp));
    if (arrivalGapMs > 2 * PACE_TOLERANCE_MS && paceErrorMs < PACE_TOLERANCE_MS) return now;
  }
  return Math.min(fix.timestamp, now);
}
