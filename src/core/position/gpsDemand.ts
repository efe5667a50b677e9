import { GPS_PATIENCE_MS } from '@/domain/position/fix';
import { SECOND_MS } from '@/domain/time';
import type { Stop } from '@/lib/async';
import { isInFront, onFrontChange } from '@/services/device/foreground';
import { isGpsSwitchedOn, readGpsPermission, requestGpsPermission, watchGps } from '@/services/device/gps';
import { usePosition } from '@/stores/position';
import { acceptFixes, forgetReadings, setSignal } from './readings';

const RESTART_AFTER_MS = 5 * SECOND_MS;

export interface PositionSource {
  readPermission: typeof readGpsPermission;
  requestPermission: typeof requestGpsPermission;
  watch: typeof watchGps;
}

const GPS: PositionSource = {
  readPermission: readGpsPermission,
  requestPermission: requestGpsPermission,
  watch: watchGps,
};

let source = GPS;
let holders = 0;
let stopWatch: Stop | undefined;

function openWatch(): Stop {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  const restart = (): void => {
    stop();
    stop = start();
  };
  const start = (): Stop =>
    source.watch(
      (fix) => acceptFixes([fix]),
      () => {
        clearTimeout(restartTimer);
        restartTimer = setTimeout(restart, RESTART_AFTER_MS);
        void checkLocationPermission();
      },
    );
  setSignal({ signal: 'searching' }, GPS_PATIENCE_MS);
  let stop = start();
  return () => {
    clearTimeout(restartTimer);
    stop();
    setSignal({ signal: 'off' });
  };
}

function closeWatch(): void {
  stopWatch?.();
  stopWatch = undefined;
}

function reconcile(): void {
  if (holders > 0 && isInFront() && usePosition.getState().permission === 'granted')
    stopWatch ??= openWatch();
  else closeWatch();
}

async function settlePermission(read: PositionSource['readPermission']): Promise<boolean> {
  const permission = await read().catch(() => 'denied' as const);
  const isSwitchedOff = source === GPS && !(await isGpsSwitchedOn().catch(() => true));
  usePosition.setState({ permission, isSwitchedOff });
  if (permission === 'denied') forgetReadings();
  reconcile();
  return permission === 'granted';
}

/** Never prompts. */
export const checkLocationPermission = (): Promise<boolean> => settlePermission(source.readPermission);

export function askForLocation(): Promise<boolean> {
  // A prompt that is left unanswered must not hold a screen up either.
  if (!stopWatch) setSignal({ signal: 'searching' }, GPS_PATIENCE_MS);
  return settlePermission(source.requestPermission);
}

/** Prompts only a user who has not been asked before. */
export async function askForLocationOnce(): Promise<void> {
  await checkLocationPermission();
  if (usePosition.getState().permission === 'unasked') await askForLocation();
}

/** GPS runs while anything holds it, the app is in front and location is allowed. */
export function holdGps(): Stop {
  holders += 1;
  void checkLocationPermission();
  return () => {
    holders -= 1;
    // One screen lets go just before the next takes hold, and GPS need not restart between them.
    void Promise.resolve().then(reconcile);
  };
}

/** The user may have changed the permission in the phone's settings meanwhile. */
export const followFrontForGps = (): Stop =>
  onFrontChange((inFront) => (inFront && holders > 0 ? void checkLocationPermission() : reconcile()));

/** For the demo's pretend drive. With no argument, goes back to GPS. */
export async function changePositionSource(next: PositionSource = GPS): Promise<void> {
  closeWatch();
  forgetReadings();
  source = next;
  await checkLocationPermission();
}
