import type { Incident, Receipt } from '../../../contract/replies/incidents';
import { MINUTE_MS, SECOND_MS } from '../time';
import { progressAt } from '../timeline/progress';
import { nextMessage, type OwnMessage } from './messages';
import { endWaits, needsSending, waitingPhotos, type OwnPhoto, type OwnReport } from './ownReport';
import { afterFailure, isSkippable, NO_FAILURES, type Retry } from './waits';

const LOOK_AGAIN_MS = 10 * SECOND_MS;
/** How long the phone may take over a POST once it has a link: a photo is about a minute on one bar. */
const ON_ITS_WAY_MS = { text: 30 * SECOND_MS, eachPhoto: MINUTE_MS };

/** One request: a report's text alone, its text with its photos, one photo, or one message. */
export type Job = { key: string } & (
  { part: 'text' | 'whole' } | { part: 'photo'; index: number } | { part: 'message'; messageKey: string }
);

export type Failure = Retry | { result: 'refused'; message?: string };

export type Outcome =
  | Failure
  | { result: 'received'; receipt: Receipt }
  /** An earlier attempt had arrived. */
  | { result: 'found'; incident: Incident }
  /** An attempt from before a kill has not arrived, and still may. */
  | { result: 'notYet'; didBackendAnswer: boolean }
  | { result: 'stored' }
  | { result: 'photosMissing'; names: string[] }
  /** The phone broke the attempt off itself, which uses no attempt. */
  | { result: 'interrupted' };

export function failureForStatus(status: number, message?: string, retryAfterMs?: number): Failure {
  const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
  return isRefusal ? { result: 'refused', message } : { result: 'retry', cause: 'server', retryAfterMs };
}

function jobsFor(report: OwnReport, canSendTextFirst: boolean): Job[] {
  const { key } = report;
  const jobs: Job[] = [];
  const message = report.receipt && nextMessage(report.messages);
  if (message && !message.wait) jobs.push({ key, part: 'message', messageKey: message.key });
  if (!needsSending(report) || report.wait) return jobs;
  const index = report.photos.findIndex((photo) => photo.state === 'waiting');
  if (report.receipt) return [...jobs, { key, part: 'photo', index }];
  const isAlone = index === -1 || canSendTextFirst || (report.isTextFirst && report.unanswered > 0);
  return [{ key, part: isAlone ? 'text' : 'whole' }];
}

const URGENCY: Record<Job['part'], number> = { text: 0, message: 1, whole: 2, photo: 3 };

/** Words go before anything that carries a photo, and older reports before newer. A waiting one blocks nobody. */
export function nextJob(reports: readonly OwnReport[], canSendTextFirst: boolean): Job | undefined {
  return [...reports]
    .sort((a, b) => a.savedAt - b.savedAt)
    .flatMap((report) => jobsFor(report, canSendTextFirst))
    .sort((a, b) => URGENCY[a.part] - URGENCY[b.part])[0];
}

/** Only a lone photo is safe to break off for a more urgent job: its PUT can always be repeated. */
export const givesWayTo = (running: Job, next: Job | undefined): boolean =>
  running.part === 'photo' && next !== undefined && next.part !== 'photo';

/** False once the user has dropped the photos that the job is carrying. */
export const isStillWanted = (report: OwnReport, job: Job): boolean =>
  job.part === 'text' || job.part === 'message' || waitingPhotos(report).length > 0;

/** What must be on disk before a POST starts. */
export function beginPost(report: OwnReport, job: Job, outlivesApp: boolean): OwnReport {
  const photoCount = job.part === 'whole' ? waitingPhotos(report).length : 0;
  return {
    ...report,
    unanswered: report.unanswered + 1,
    isTextFirst: job.part === 'text',
    onItsWayMs: outlivesApp ? ON_ITS_WAY_MS.text + photoCount * ON_ITS_WAY_MS.eachPhoto : undefined,
  };
}

function changePhotos(
  report: OwnReport,
  from: OwnPhoto['state'],
  change: Omit<OwnPhoto, 'name'>,
  isMeant: (photo: OwnPhoto, index: number) => boolean = () => true,
): OwnReport {
  if (!report.photos.some((photo) => photo.state === from)) return report;
  const photos = report.photos.map((photo, index) =>
    photo.state === from && isMeant(photo, index) ? { name: photo.name, ...change } : photo,
  );
  return { ...report, photos };
}

function withReceipt(
  report: OwnReport,
  { id, ref, status }: Receipt,
  tookPhotos: boolean,
  now: number,
): OwnReport {
  return {
    ...changePhotos(report, 'waiting', { state: 'sent' }, () => tookPhotos),
    ...NO_FAILURES,
    refusal: undefined,
    onItsWayMs: undefined,
    receipt: { id, ref, at: now },
    // Time 0 lets any reply about the incident count as newer, whatever the phone's clock says.
    progress: progressAt(status, 0),
  };
}

/** Its photos came with it if the backend lists them, or if it is known that every try carried them. */
export function withFound(report: OwnReport, incident: Incident, now: number): OwnReport {
  const tookPhotos =
    incident.photoUrls.length >= waitingPhotos(report).length ||
    (report.unanswered > 0 && !report.isTextFirst);
  // Whatever the operator has done since is then news.
  return withReceipt(report, { ...incident, status: 'SUBMITTED' }, tookPhotos, now);
}

function afterLookingInVain(report: OwnReport, didBackendAnswer: boolean, now: number): OwnReport {
  // With no link the earlier try is waiting too, so such a look counts for little.
  const leftMs = (report.onItsWayMs ?? 0) - (didBackendAnswer ? LOOK_AGAIN_MS : LOOK_AGAIN_MS / 10);
  const wait = { cause: 'earlierTry', lengthMs: LOOK_AGAIN_MS, until: now + LOOK_AGAIN_MS } as const;
  return { ...report, wait, onItsWayMs: leftMs > 0 ? leftMs : undefined };
}

function finishMessage(message: OwnMessage, outcome: Outcome, now: number): OwnMessage {
  if (outcome.result === 'stored') return { ...message, ...NO_FAILURES, state: 'sent' };
  if (outcome.result === 'refused')
    return { ...message, ...NO_FAILURES, state: 'refused', refusal: { message: outcome.message } };
  return outcome.result === 'retry' ? { ...message, ...afterFailure(message, outcome, now) } : message;
}

export function finishJob(report: OwnReport, job: Job, outcome: Outcome, now: number): OwnReport {
  if (job.part === 'message') {
    const messages = report.messages.map((each) =>
      each.key === job.messageKey ? finishMessage(each, outcome, now) : each,
    );
    return { ...report, messages };
  }
  const isThisPhoto = (_: OwnPhoto, index: number): boolean => job.part === 'photo' && index === job.index;
  const ended = { ...report, onItsWayMs: undefined };
  switch (outcome.result) {
    case 'received':
      return withReceipt(report, outcome.receipt, !report.isTextFirst, now);
    case 'found':
      return withFound(report, outcome.incident, now);
    case 'notYet':
      return afterLookingInVain(report, outcome.didBackendAnswer, now);
    case 'stored':
      return { ...changePhotos(report, 'waiting', { state: 'sent' }, isThisPhoto), ...NO_FAILURES };
    case 'photosMissing':
      return changePhotos(report, 'waiting', { state: 'lost' }, (photo) =>
        outcome.names.includes(photo.name),
      );
    case 'refused': {
      const refusal = { message: outcome.message };
      if (job.part === 'photo')
        return changePhotos(report, 'waiting', { state: 'refused', refusal }, isThisPhoto);
      return { ...ended, ...NO_FAILURES, unanswered: report.unanswered - 1, refusal };
    }
    case 'retry':
      return { ...ended, ...afterFailure(report, outcome, now) };
    case 'interrupted':
      return ended;
  }
}

export function retryRefusedPhotos(report: OwnReport): OwnReport {
  const again = changePhotos(report, 'refused', { state: 'waiting' });
  return again === report ? report : changePhotos(again, 'waiting', { state: 'waiting', isRepeat: true });
}

export const dropRefusedPhotos = (report: OwnReport): OwnReport =>
  changePhotos(report, 'refused', { state: 'skipped' });

/** The user's word ends the wait, and has a refused report or photo tried again. */
export const urged = (report: OwnReport): OwnReport => ({
  ...endWaits(retryRefusedPhotos(report), isSkippable),
  refusal: undefined,
});

export const withoutPhotos = (report: OwnReport): OwnReport =>
  changePhotos(report, 'waiting', { state: 'skipped' });
