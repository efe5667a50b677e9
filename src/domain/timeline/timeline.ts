import type { IncidentAction, IncidentStatus } from '../../../contract/incidents';
import { MINUTE_MS } from '../time';
import { isFinal, rankOf, receiptActionOf, statusOf, type Progress } from './progress';

const USUAL_COURSE = ['SUBMITTED', 'ACKNOWLEDGED', 'TEAM_DISPATCHED', 'RESOLVED'] as const;
const CHASE_AFTER_MS = 15 * MINUTE_MS;

export interface TimelineStep extends Pick<IncidentAction, 'note' | 'noteHi'> {
  status: IncidentStatus | 'QUEUED';
  at: number;
  /** Absent on the first step, and where the phone's and the backend's clocks disagree on the order. */
  sincePreviousMs?: number;
}

export interface Timeline {
  happened: TimelineStep[];
  toCome: (typeof USUAL_COURSE)[number][];
}

export interface TimelineFacts {
  /** When it was saved on this phone, for an own report. */
  savedAt?: number;
  submittedAt?: number;
  progress?: Progress;
}

function stepsOnBackend(progress: Progress, submittedAt: number): TimelineStep[] {
  const steps: TimelineStep[] = progress.actions.map((action) => ({ ...action, at: Date.parse(action.at) }));
  if (!receiptActionOf(progress)) steps.unshift({ status: 'SUBMITTED', at: submittedAt });
  // A backend may give a status with no action to go with it.
  const status = statusOf(progress);
  if (!steps.some((step) => step.status === status))
    steps.push({ status, at: progress.newest.at || submittedAt });
  return steps;
}

/** One timeline of what happened on the phone and at the operator's. A skipped step is not invented. */
export function timelineOf({ savedAt, submittedAt, progress }: TimelineFacts): Timeline {
  const steps: TimelineStep[] = [
    ...(savedAt === undefined ? [] : [{ status: 'QUEUED' as const, at: savedAt }]),
    ...(progress && submittedAt !== undefined ? stepsOnBackend(progress, submittedAt) : []),
  ];
  const happened = steps.map((step, index) => {
    const gapMs = step.at - (steps[index - 1]?.at ?? Infinity);
    return { ...step, sincePreviousMs: gapMs >= 0 ? gapMs : undefined };
  });
  const reached = progress ? rankOf(progress.furthest) : -1;
  const isOver = progress && isFinal(progress.furthest);
  return { happened, toCome: isOver ? [] : USUAL_COURSE.filter((status) => rankOf(status) > reached) };
}

/** Whether it is time to phone the control centre about a report that nobody has picked up. */
export function isUnanswered({ submittedAt, progress }: TimelineFacts, now: number): boolean {
  if (!progress || submittedAt === undefined) return false;
  return statusOf(progress) === 'SUBMITTED' && now - submittedAt >= CHASE_AFTER_MS;
}
