import { create } from 'zustand';
import { isCurrent, type RoughPlace, type Whereabouts } from '@/domain/position/whereabouts';
import type { Permission } from '@/services/device/permission';

export interface PositionState {
  /** Absent until the phone has been asked. */
  permission?: Permission;
  /** The phone's own Location switch, which Android keeps apart from the permission. */
  isSwitchedOff?: boolean;
  /** `rough`: only a coarse fix is current. `silent`: GPS is on, and has given nothing current in good time. */
  signal: 'off' | 'searching' | 'live' | 'rough' | 'silent';
  /** The "always" permission; absent where the platform has none. */
  always?: Permission;
  /** Whether the phone is giving fixes behind other apps too. */
  runsBehind?: boolean;
  /** The last known, however old. */
  here?: Whereabouts;
  rough?: RoughPlace;
}

/** In memory only. Read it by selector, so that a fix redraws only what shows it. */
export const usePosition = create<PositionState>(() => ({ signal: 'off' }));

export type PositionStatus =
  'unasked' | 'denied' | 'switchedOff' | 'searching' | 'noFix' | 'coarse' | 'located';

const STATUS_OF_SIGNAL = {
  off: 'searching',
  searching: 'searching',
  live: 'located',
  rough: 'coarse',
  silent: 'noFix',
} as const;

export function selectPositionStatus({ permission, isSwitchedOff, signal }: PositionState): PositionStatus {
  if (permission === 'denied') return 'denied';
  if (permission === 'unasked' && signal !== 'searching') return 'unasked';
  return isSwitchedOff ? 'switchedOff' : STATUS_OF_SIGNAL[signal];
}

/** Where the vehicle is, only while that is current. */
export const selectHere = (state: PositionState): Whereabouts | undefined =>
  selectPositionStatus(state) === 'located' ? state.here : undefined;

/** For work outside React. It goes by the clock, since the timer that ends a signal stops behind other apps. */
export function currentHere(): Whereabouts | undefined {
  const { here } = usePosition.getState();
  return here && isCurrent(here, Date.now()) ? here : undefined;
}
