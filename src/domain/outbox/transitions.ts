import type { Receipt } from '../../../contract/incidents';
import { MINUTE_MS, SECOND_MS } from '../time';
import { progressAt } from '../timeline/progress';
import { needsSending, waitingPhotos, type OwnPhoto, type OwnReport, type Wait } from './ownReport';

const BACKOFF_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
const LONGEST_WAIT_MS = 10 * MINUTE_MS;

/** One request: a report's text alone, its text with its photos, or one photo. */
export type Job = { key: string } & ({ part: 'text' | 'whole' } | { part: 'photo'; index: number });

export type Failure =
  | { result: 'retry'; cause: 'link' | 'server'; retryAfterMs?: number }
  | { result: 'refused'; message?: string };

export type Outcome =
  | Failure
  | { result: 'received'; receipt: Receipt }
  | { result: 'photoStored' }
  | { result: 'photosMissing'; names: string[] }
  /** The phone broke the attempt off itself, which uses no attempt. */
  | { result: 'interrupted' };

export function failureForStatus(status: number, message?: string, retryAfterMs?: number): Failure {
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isRefusal ? { result: 'refused', message } : { result: 'retry', cause: 'server', retryAfterMs };
}

function jobFor(report: OwnReport, canSendTextFirst: boolean): Job {
  const { key } = report;
  const index = report.photos.findIndex((photo) => photo.state === 'waiting');
  if (report.receipt) return { key, part: 'photo', index };
  return { key, part: index === -1 || report.isTextFirst || canSendTextFirst ? 'text' : 'whole' };
}

const URGENCY: Record<Job['part'], number> = { text: 0, whole: 1, photo: 2 };

/** Texts go before anything that carries a photo, and older reports before newer. A waiting one blocks nobody. */
export function nextJob(reports: readonly OwnReport[], canSendTextFirst: boolean): Job | undefined {
  return reports
    .filter((report) => needsSending(report) && !report.wait)
    .sort((a, b) => a.savedAt - b.savedAt)
    .map((report) => jobFor(report, canSendTextFirst))
    .sort((a, b) => URGENCY[a.part] - URGENCY[b.part])[0];
}

/** Only a lone photo is safe to break off for a more urgent job: its PUT can always be repeated. */
export const givesWayTo = (running: Job, next: Job): boolean =>
  running.part === 'photo' && next.part !== 'photo';

export function beginJob(report: OwnReport, job: Job): OwnReport {
  if (job.part === 'photo') return report;
  return { ...report, unanswered: report.unanswered + 1, isTextFirst: job.part === 'text' };
}

/** False once the user has dropped the photos that the job is carrying. */
export const isStillWanted = (report: OwnReport, job: Job): boolean =>
  job.part === 'text' || waitingPhotos(report).length > 0;

function settlePhotos(
  report: OwnReport,
  state: OwnPhoto['state'],
  isMeant: (photo: OwnPhoto, index: number) => boolean,
): OwnReport {
  const photos = report.photos.map((photo, index) =>
    photo.state === 'waiting' && isMeant(photo, index) ? { ...photo, state } : photo,
  );
  return { ...report, photos };
}

function waitAfter(failures: number, failure: Extract<Failure, { result: 'retry' }>, now: number): Wait {
  const { cause, retryAfterMs } = failure;
  const lengthMs = Math.min(retryAfterMs ?? BACKOFF_MS[failures] ?? Infinity, LONGEST_WAIT_MS);
  return { cause: retryAfterMs === undefined ? cause : 'asked', lengthMs, until: now + lengthMs };
}

export function finishJob(report: OwnReport, job: Job, outcome: Outcome, now: number): OwnReport {
  const isThisPhoto = (_: OwnPhoto, index: number): boolean => job.part === 'photo' && index === job.index;
  // The count as it was before this job, for outcomes that show that it delivered nothing.
  const unanswered = report.unanswered - (job.part === 'photo' ? 0 : 1);
  switch (outcome.result) {
    case 'received': {
      const { id, ref, status } = outcome.receipt;
      return {
        ...settlePhotos(report, 'sent', () => job.part === 'whole'),
        failures: 0,
        receipt: { id, ref, at: now },
        // Time 0 lets any reply about the incident count as newer, whatever the phone's clock says.
        progress: progressAt(status, 0),
      };
    }
    case 'photoStored':
      return { ...settlePhotos(report, 'sent', isThisPhoto), failures: 0 };
    case 'photosMissing':
      return { ...settlePhotos(report, 'lost', (photo) => outcome.names.includes(photo.name)), unanswered };
    case 'refused':
      if (job.part === 'photo') return settlePhotos(report, 'refused', isThisPhoto);
      return { ...report, unanswered, refusal: { message: outcome.message } };
    case 'retry':
      return { ...report, failures: report.failures + 1, wait: waitAfter(report.failures, outcome, now) };
    case 'interrupted':
      return report;
  }
}

export const endWait = (report: OwnReport): OwnReport =>
  report.wait ? { ...report, wait: undefined } : report;

export const skipWait = (report: OwnReport): OwnReport =>
  report.wait?.cause === 'asked' ? report : endWait(report);

/** However the clock has jumped, never more than the wait's own length. */
export const timeLeftMs = ({ until, lengthMs }: Wait, now: number): number =>
  Math.min(Math.max(until - now, 0), lengthMs);

export const retryRefused = (report: OwnReport): OwnReport => ({
  ...report,
  refusal: undefined,
  failures: 0,
});

export const withoutPhotos = (report: OwnReport): OwnReport => settlePhotos(report, 'skipped', () => true);
