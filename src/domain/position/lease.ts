import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS } from '../time';
import { isMoving, type Whereabouts } from './whereabouts';

/** With a minute to spare, since it is noted only so often. */
const OFF_ROAD_FOR_MS = 9 * MINUTE_MS;
/** Someone who lives beside the road never leaves it. */
const STANDING_FOR_MS = HOUR_MS;

/** What entitles GPS to run behind other apps. It holds two times by the phone's clock, and no place. */
export const LeaseSchema = v.object({ onRoadAt: v.number(), movedAt: v.number() });

export type Lease = v.InferOutput<typeof LeaseSchema>;

export const newLease = (phoneTime: number): Lease => ({ onRoadAt: phoneTime, movedAt: phoneTime });

export const isLeaseValid = (lease: Lease | undefined, phoneTime: number): boolean =>
  !!lease &&
  Math.abs(phoneTime - lease.onRoadAt) < OFF_ROAD_FOR_MS &&
  Math.abs(phoneTime - lease.movedAt) < STANDING_FOR_MS;

/** On screen, being near the road is enough. Behind other apps only the road itself renews it. */
export function renewed(lease: Lease | undefined, here: Whereabouts, isOnScreen: boolean): Lease | undefined {
  const { standing, takenAt } = here;
  if (isOnScreen) return standing === 'off' ? lease : newLease(takenAt);
  if (standing !== 'on' && !(standing === 'unsure' && isMoving(here))) return lease;
  return isMoving(here) ? newLease(takenAt) : lease && { ...lease, onRoadAt: takenAt };
}
