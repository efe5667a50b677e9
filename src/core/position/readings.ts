import {
  FIX_CURRENT_FOR_MS,
  isCoarse,
  isCurrent,
  showsMovement,
  takenAtByPhone,
  type Fix,
} from '@/domain/road/fix';
import { followHeading, type Heading } from '@/domain/road/heading';
import { usePosition, type PositionState, type Reading } from '@/stores/position';
import { currentRoad, lineOf } from '@/stores/reference';

const REMEMBERED_FIXES = 256;

const seen = new Set<string>();
let heading: Heading | undefined;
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

function readingOf(fix: Fix, steadyMs: number): Reading {
  const receivedAt = Date.now();
  const takenAt = takenAtByPhone(fix, receivedAt, usePosition.getState().reading);
  if (isCoarse(fix)) return { fix, takenAt, receivedAt, steadyMs };
  const snap = lineOf(currentRoad()).snap(fix);
  if (!snap) heading = undefined;
  else if (showsMovement(fix))
    heading = followHeading(heading, { chainageM: snap.chainageM, at: fix.timestamp });
  return { fix, takenAt, receivedAt, steadyMs, snap, direction: heading?.direction };
}

/** The one path for fixes, from the screen's watch and from the background task alike. */
export function acceptFixes(batch: readonly Fix[]): void {
  const fixes = [...batch].sort((a, b) => a.timestamp - b.timestamp);
  const steadyOffsetMs = performance.now() - (fixes[fixes.length - 1]?.timestamp ?? 0);
  for (const fix of fixes) {
    const held = usePosition.getState().reading;
    // A precise reading says more than a coarse one, even when all it can give is the last known km.
    const addsNothing = isRepeat(fix) || (isCoarse(fix) && held && !isCoarse(held.fix));
    const reading = addsNothing ? held : readingOf(fix, fix.timestamp + steadyOffsetMs);
    const now = Date.now();
    if (reading && isCurrent(reading.takenAt, now)) {
      setSignal(
        { reading, signal: 'live', isSwitchedOff: false },
        FIX_CURRENT_FOR_MS - (now - reading.takenAt),
      );
    } else {
      usePosition.setState(({ signal }) => ({ reading, signal: signal === 'live' ? 'silent' : signal }));
    }
  }
}

export function forgetReadings(): void {
  heading = undefined;
  seen.clear();
  usePosition.setState({ reading: undefined });
}
