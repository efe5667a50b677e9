import type { Fix } from '@/domain/position/fix';
import { followFix, NO_TRACK } from '@/domain/position/track';
import { currentForMs, isCurrent } from '@/domain/position/whereabouts';
import { usePosition, type PositionState } from '@/stores/position';
import { currentRoad, lineOf } from '@/stores/reference';

const REMEMBERED_FIXES = 256;

const seen = new Set<string>();
let track = NO_TRACK;
let silenceTimer: ReturnType<typeof setTimeout> | undefined;

/** Sets the signal, and has it fall silent unless something newer comes within `forMs`. */
export function setSignal(state: Partial<PositionState>, forMs?: number): void {
  clearTimeout(silenceTimer);
  if (forMs !== undefined) silenceTimer = setTimeout(() => usePosition.setState({ signal: 'silent' }), forMs);
  usePosition.setState(state);
}

/** The phone repeats its last fix when a watch starts, and can deliver a background batch twice. */
function isRepeat({ timestamp, lat, lng }: Fix): boolean {
  const identity = `${timestamp} ${lat} ${lng}`;
  if (seen.has(identity)) return true;
  seen.add(identity);
  if (seen.size > REMEMBERED_FIXES) seen.delete(seen.values().next().value!);
  return false;
}

function publish(): void {
  const { here, rough } = track;
  const phoneTime = Date.now();
  const current = [here, rough].find((place) => place && isCurrent(place, phoneTime));
  if (current) {
    const signal = current === here ? 'live' : 'rough';
    setSignal(
      { here, rough, signal, isSwitchedOff: false },
      current.takenAt + currentForMs(current) - phoneTime,
    );
  } else {
    usePosition.setState(({ signal }) => ({
      here,
      rough,
      signal: signal === 'searching' ? signal : 'silent',
    }));
  }
}

/** The one path for fixes, from the screen's watch and from the background task alike. */
export function acceptFixes(batch: readonly Fix[]): void {
  const fixes = [...batch].sort((a, b) => a.timestamp - b.timestamp);
  const steadyOffsetMs = performance.now() - (fixes[fixes.length - 1]?.timestamp ?? 0);
  for (const fix of fixes) {
    const arrival = { fix, receivedAt: Date.now(), steadyMs: fix.timestamp + steadyOffsetMs };
    if (!isRepeat(fix)) track = followFix(track, arrival, lineOf(currentRoad()));
    publish();
  }
}

export function forgetReadings(): void {
  track = NO_TRACK;
  seen.clear();
  usePosition.setState(({ signal }) => ({
    here: undefined,
    rough: undefined,
    signal: signal === 'live' || signal === 'rough' ? 'silent' : signal,
  }));
}
