import { create } from 'zustand';
import type { Direction } from '@contract/fields';
import { isCoarse, type Fix } from '@/domain/road/fix';
import type { Snap } from '@/domain/road/roadLine';
import type { Permission } from '@/services/device/permission';

export interface Reading {
  fix: Fix;
  /** By the phone's clock. */
  takenAt: number;
  receivedAt: number;
  /** When it was taken, on a clock that cannot be set. */
  steadyMs: number;
  /** Absent off the expressway, and for a coarse fix. */
  snap?: Snap;
  direction?: Direction;
}

export interface PositionState {
  /** Absent until the phone has been asked. */
  permission?: Permission;
  /** The phone's own Location switch, which Android keeps apart from the permission. */
  isSwitchedOff?: boolean;
  /** `silent`: GPS is on, and has given nothing current in good time. */
  signal: 'off' | 'searching' | 'live' | 'silent';
  reading?: Reading;
}

/** In memory only. Read it by selector, so that a fix redraws only what shows it. */
export const usePosition = create<PositionState>(() => ({ signal: 'off' }));

export type PositionStatus =
  'unasked' | 'denied' | 'switchedOff' | 'searching' | 'noFix' | 'coarse' | 'offRoad' | 'onRoad';

export function selectPositionStatus({
  permission,
  isSwitchedOff,
  signal,
  reading,
}: PositionState): PositionStatus {
  if (permission === 'denied') return 'denied';
  if (permission === 'unasked' && signal !== 'searching') return 'unasked';
  if (isSwitchedOff) return 'switchedOff';
  if (signal === 'off' || signal === 'searching') return 'searching';
  if (signal === 'silent' || !reading) return 'noFix';
  if (isCoarse(reading.fix)) return 'coarse';
  return reading.snap ? 'onRoad' : 'offRoad';
}

/** The reading, only while it is current and precise enough to name a km. */
export function selectUsableReading(state: PositionState): Reading | undefined {
  const status = selectPositionStatus(state);
  return status === 'onRoad' || status === 'offRoad' ? state.reading : undefined;
}
