import * as v from 'valibot';
import { NewIncidentSchema, type NewIncident } from '../../../contract/incidents';
import { FEED_DAYS } from '../../../contract/limits';
import type { IncidentStatus } from '../../../contract/replies/incidents';
import { DAY_MS } from '../time';
import { ActionSchema, isFinal, operatorActionsOf, ProgressSchema, statusOf } from '../timeline/progress';
import { nextMessage, OwnMessageSchema } from './messages';
import { RefusalSchema, TriesSchema, type Tries, type Wait } from './waits';

export const MAX_UNSENT_REPORTS = 50;

const PhotoSchema = v.object({
  name: v.string(),
  /** `lost`: its file was gone. `refused`: by the backend, and still kept. `skipped`: by the user. */
  state: v.picklist(['waiting', 'sent', 'lost', 'refused', 'skipped']),
  refusal: v.optional(RefusalSchema),
  /** The photos are being tried again from the first, so this one may be there before its turn. */
  isRepeat: v.optional(v.boolean()),
});

/** A report made on this phone, from the moment it is saved, for good. */
export const OwnReportSchema = v.object({
  /** Sent as Idempotency-Key on every attempt. */
  key: v.string(),
  /** Its photos and messages must go under the same ID as its text. */
  installId: v.string(),
  savedAt: v.number(),
  /** Its times were taken before any reply had shown whether the phone's clock is right. */
  isClockUnchecked: v.optional(v.boolean()),
  content: NewIncidentSchema,
  photos: v.array(PhotoSchema),
  /** Files that were picked for it and could not be used, by name. */
  leftOut: v.optional(v.array(v.string())),
  messages: v.array(OwnMessageSchema),
  ...TriesSchema.entries,
  /** Attempts that were started and not plainly refused. After one, the report may have arrived. */
  unanswered: v.number(),
  /** Set during a POST that would outlive the app. Found at launch, it is how long that may yet take. */
  onItsWayMs: v.optional(v.number()),
  /** Once the text has been tried alone, a repeat of the key would drop any photos sent with it. */
  isTextFirst: v.boolean(),
  refusal: v.optional(RefusalSchema),
  receipt: v.optional(v.object({ id: v.string(), ref: v.string(), at: v.number() })),
  progress: v.optional(ProgressSchema),
  /** Since when the backend has answered 404 about it. */
  missingSince: v.optional(v.number()),
  /** News not yet told. `receipt`: the backend took or refused it while the app was out of sight. */
  untold: v.optional(v.object({ kind: v.picklist(['receipt', 'change']), notes: v.array(ActionSchema) })),
  /** It changed since it was last opened. */
  hasNews: v.boolean(),
  isHidden: v.boolean(),
});

export type OwnReport = v.InferOutput<typeof OwnReportSchema>;
export type OwnPhoto = v.InferOutput<typeof PhotoSchema>;

/** NOT_SENT is the phone's word for a refusal, and never the operator's REJECTED. */
export type ShownStatus = IncidentStatus | 'QUEUED' | 'NOT_SENT';

export function queuedReport(
  identity: Pick<OwnReport, 'key' | 'installId' | 'savedAt'>,
  content: NewIncident,
  photoNames: readonly string[],
): OwnReport {
  return {
    ...identity,
    isClockUnchecked: true,
    content,
    photos: photoNames.map((name) => ({ name, state: 'waiting' })),
    messages: [],
    failures: 0,
    unanswered: 0,
    isTextFirst: false,
    hasNews: false,
    isHidden: false,
  };
}

/** Puts its times on the backend's clock, once it is known how far out the phone's is. */
export function withClockChecked(report: OwnReport, correctionMs: number | undefined): OwnReport {
  if (!report.isClockUnchecked || correctionMs === undefined) return report;
  const { observedAt } = report.content;
  return {
    ...report,
    isClockUnchecked: undefined,
    savedAt: report.savedAt + correctionMs,
    content: {
      ...report.content,
      observedAt: observedAt && new Date(Date.parse(observedAt) + correctionMs).toISOString(),
    },
    messages: report.messages.map((message) => ({ ...message, writtenAt: message.writtenAt + correctionMs })),
  };
}

export function shownStatusOf({ progress, refusal }: OwnReport): ShownStatus {
  if (progress) return statusOf(progress);
  return refusal ? 'NOT_SENT' : 'QUEUED';
}

export const photosThatAre = ({ photos }: OwnReport, ...states: OwnPhoto['state'][]): string[] =>
  photos.filter((photo) => states.includes(photo.state)).map((photo) => photo.name);

export const waitingPhotos = (report: OwnReport): string[] => photosThatAre(report, 'waiting');

/** How many photos the backend must list to prove that it has this one: it, and every other that may be there. */
export const listingThatProves = ({ photos }: OwnReport, index: number): number =>
  photos.filter(
    ({ state, isRepeat }, other) => state !== 'lost' && (other <= index || state !== 'waiting' || isRepeat),
  ).length;

export const isUnsent = (report: OwnReport): boolean => !report.receipt;

/** Whether the sender still has to deliver its text or a photo. */
export const needsSending = (report: OwnReport): boolean =>
  report.receipt ? waitingPhotos(report).length > 0 : !report.refusal;

/** Whether the sender still has anything to do for it, its messages included. */
export const hasWorkLeft = (report: OwnReport): boolean =>
  needsSending(report) || (!!report.receipt && nextMessage(report.messages) !== undefined);

/** Whether the phone holds the only copy of any of it. */
export const isPartlyUnsent = (report: OwnReport): boolean =>
  isUnsent(report) ||
  photosThatAre(report, 'waiting', 'refused').length > 0 ||
  report.messages.some(({ state }) => state !== 'sent');

export const waitsOf = (report: OwnReport): Wait[] =>
  [report, ...report.messages].flatMap(({ wait }) => wait ?? []);

/** Gives the report itself if it has no such wait. */
export function endWaits(report: OwnReport, isMeant: (wait: Wait) => boolean): OwnReport {
  if (!waitsOf(report).some(isMeant)) return report;
  const end = <Job extends Tries>(job: Job): Job =>
    job.wait && isMeant(job.wait) ? { ...job, wait: undefined } : job;
  return { ...end(report), messages: report.messages.map(end) };
}

/** It is queued, or the control centre has not yet done anything about it. */
export const awaitsFirstAnswer = ({ progress, refusal }: OwnReport): boolean =>
  progress ? statusOf(progress) === 'SUBMITTED' && operatorActionsOf(progress).length === 0 : !refusal;

/** Whether to keep asking the backend about it. */
export const isFollowed = (
  { progress, isHidden, missingSince = Infinity }: OwnReport,
  now: number,
): boolean =>
  progress !== undefined &&
  !isFinal(progress.furthest) &&
  !isHidden &&
  now - missingSince < FEED_DAYS * DAY_MS;

/** Unsent reports first, then newest first. */
export function inListOrder(reports: readonly OwnReport[]): OwnReport[] {
  return [...reports].sort((a, b) => Number(isUnsent(b)) - Number(isUnsent(a)) || b.savedAt - a.savedAt);
}
