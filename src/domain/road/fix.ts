import type { LatLng } from '../../../contract/fields';
import { SECOND_MS } from '../time';

/** One GPS reading, as the device gave it. An unknown accuracy or speed may be null, 0 or -1. */
export interface Fix extends LatLng {
  accuracyM: number | null;
  speedMps: number | null;
  /** The receiver's clock, in ms since 1970. It can disagree with the phone's. */
  timestamp: number;
}

export const FIX_CURRENT_FOR_MS = 60 * SECOND_MS;
/** No screen waits on GPS for longer. */
export const GPS_PATIENCE_MS = 8 * SECOND_MS;

// An "approximate location" grant or a cell-tower fix is kilometres out, and would name the wrong km stone.
const COARSE_ACCURACY_M = 200;
// Two fixes that are each further out than this can lie 100 m apart while the vehicle stands still.
const MOVEMENT_ACCURACY_M = 50;
const PACE_TOLERANCE_MS = 400;

export const isCoarse = ({ accuracyM }: Fix): boolean => accuracyM !== null && accuracyM > COARSE_ACCURACY_M;

export const showsMovement = ({ accuracyM }: Fix): boolean => (accuracyM ?? 0) < MOVEMENT_ACCURACY_M;

export const isCurrent = (takenAt: number, now: number): boolean =>
  Math.abs(now - takenAt) <= FIX_CURRENT_FOR_MS;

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
