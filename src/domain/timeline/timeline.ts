import type { IncidentAction, IncidentStatus } from '../../../contract/replies/incidents';
import { MINUTE_MS } from '../time';
import {
  isFinal,
  operatorActionsOf,
  rankOf,
  receiptActionOf,
  statusOf,
  timeOf,
  type Progress,
} from './progress';

const USUAL_COURSE = ['SUBMITTED', 'ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED'] as const;
/** A team that has set out needs longer to arrive than a control centre does to answer. */
const CHASE_AFTER_MS = { waiting: 15 * MINUTE_MS, dispatched: 40 * MINUTE_MS };

export interface TimelineStep extends Pick<IncidentAction, 'note' | 'noteHi'> {
  /** `NOTE`: the operator wrote, and left the status as it was. */
  status: IncidentStatus | 'QUEUED' | 'NOTE';
  /** By the backend's clock, but for `QUEUED`. Absent where it is not known. */
  at?: number;
  sincePreviousMs?: number;
}

export interface Timeline {
  happened: TimelineStep[];
  toCome: (typeof USUAL_COURSE)[number][];
}

export interface TimelineFacts {
  /** When it was saved on this phone, for an own report. */
  savedAt?: number;
  /** When this phone got its receipt, which may be long after the backend got the report. */
  receiptAt?: number;
  progress?: Progress;
}

function stepsOnBackend(progress: Progress): TimelineStep[] {
  const receipt = receiptActionOf(progress);
  const at = progress.createdAt ?? (receipt && timeOf(receipt));
  const steps: TimelineStep[] = [{ status: 'SUBMITTED', at, note: receipt?.note, noteHi: receipt?.noteHi }];
  let reached: IncidentStatus = 'SUBMITTED';
  for (const action of operatorActionsOf(progress)) {
    const { note, noteHi } = action;
    const status: IncidentStatus = action.status ?? reached;
    if (status !== reached || note)
      steps.push({ status: status === reached ? 'NOTE' : status, at: timeOf(action), note, noteHi });
    reached = status;
  }
  // A backend may give a status with no action to say when it was set.
  const status = statusOf(progress);
  return steps.some((step) => step.status === status) ? steps : [...steps, { status }];
}

/** One timeline of what happened on the phone and at the operator's. No step or time is invented. */
export function timelineOf({ savedAt, progress }: TimelineFacts): Timeline {
  const steps = progress ? stepsOnBackend(progress) : [];
  if (savedAt !== undefined) {
    // Saved after it was received, by a phone whose clock is fast.
    const isPossible = steps.every(({ at = Infinity }) => savedAt < at + MINUTE_MS - (at % MINUTE_MS || 0));
    steps.unshift({ status: 'QUEUED', at: isPossible ? savedAt : undefined });
  }
  const happened = steps.map((step, index) => {
    const gapMs = (step.at ?? NaN) - (steps[index - 1]?.at ?? NaN);
    return { ...step, sincePreviousMs: gapMs >= 0 ? gapMs : undefined };
  });
  const reached = progress ? rankOf(progress.furthest) : -1;
  const isOver = progress && isFinal(progress.furthest);
  return { happened, toCome: isOver ? [] : USUAL_COURSE.filter((status) => rankOf(status) > reached) };
}

/** How long an open report has had no news, once that is long enough to phone the control centre. */
export function longSilenceOf(
  { receiptAt, progress }: TimelineFacts,
  now: number,
): { forMs: number; wasEverAnswered: boolean } | undefined {
  if (!progress || receiptAt === undefined || isFinal(progress.furthest)) return undefined;
  const steps = stepsOnBackend(progress);
  // A time in the future is a slip of the backend's, and must not put the call off.
  const times = steps
    .map(({ at }, index) => at ?? (index === 0 ? receiptAt : progress.newest.at))
    .filter((at) => at <= now);
  const forMs = now - Math.max(Math.min(receiptAt, progress.createdAt ?? Infinity), ...times);
  const isLong = forMs >= CHASE_AFTER_MS[progress.furthest === 'TEAM_DISPATCHED' ? 'dispatched' : 'waiting'];
  return isLong ? { forMs, wasEverAnswered: steps.length > 1 } : undefined;
}
