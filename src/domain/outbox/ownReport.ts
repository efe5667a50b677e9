import * as v from 'valibot';
import { NewIncidentSchema, type IncidentStatus, type NewIncident } from '../../../contract/incidents';
import { isFinal, ProgressSchema, statusOf } from '../timeline/progress';

export const MAX_UNSENT_REPORTS = 50;

const PhotoSchema = v.object({
  name: v.string(),
  /** `lost`: its file was gone. `refused`: by the backend. `skipped`: by the user. */
  state: v.picklist(['waiting', 'sent', 'lost', 'refused', 'skipped']),
});

const WaitSchema = v.object({
  /** `link`: no reply came. `server`: a reply that was no use. `asked`: Retry-After, which nothing may skip. */
  cause: v.picklist(['link', 'server', 'asked']),
  lengthMs: v.number(),
  until: v.number(),
});

/** A report made on this phone, from the moment it is saved, for good. */
export const OwnReportSchema = v.object({
  /** Sent as Idempotency-Key on every attempt. */
  key: v.string(),
  /** Its photos must go under the same ID as its text. */
  installId: v.string(),
  savedAt: v.number(),
  content: NewIncidentSchema,
  photos: v.array(PhotoSchema),
  /** Failed attempts since anything last got through. */
  failures: v.number(),
  wait: v.optional(WaitSchema),
  /** Attempts that were started and not plainly refused. After one, the report may have arrived. */
  unanswered: v.number(),
  /** Once the text has been tried alone, a repeat of the key would drop any photos sent with it. */
  isTextFirst: v.boolean(),
  refusal: v.optional(v.object({ message: v.optional(v.string()) })),
  receipt: v.optional(v.object({ id: v.string(), ref: v.string(), at: v.number() })),
  progress: v.optional(ProgressSchema),
  /** It changed since it was last opened. */
  hasNews: v.boolean(),
  isHidden: v.boolean(),
});

export type OwnReport = v.InferOutput<typeof OwnReportSchema>;
export type OwnPhoto = v.InferOutput<typeof PhotoSchema>;
export type Wait = v.InferOutput<typeof WaitSchema>;

/** NOT_SENT is the phone's word for a refusal, and never the operator's REJECTED. */
export type ShownStatus = IncidentStatus | 'QUEUED' | 'NOT_SENT';

export function queuedReport(
  identity: Pick<OwnReport, 'key' | 'installId' | 'savedAt'>,
  content: NewIncident,
  photoNames: readonly string[],
): OwnReport {
  return {
    ...identity,
    content,
    photos: photoNames.map((name) => ({ name, state: 'waiting' })),
    failures: 0,
    unanswered: 0,
    isTextFirst: false,
    hasNews: false,
    isHidden: false,
  };
}

export function shownStatusOf({ progress, refusal }: OwnReport): ShownStatus {
  if (progress) return statusOf(progress);
  return refusal ? 'NOT_SENT' : 'QUEUED';
}

export const waitingPhotos = ({ photos }: OwnReport): string[] =>
  photos.filter((photo) => photo.state === 'waiting').map((photo) => photo.name);

export const isUnsent = (report: OwnReport): boolean => !report.receipt;

/** Whether the sender still has anything to do for it. */
export const needsSending = (report: OwnReport): boolean =>
  report.receipt ? waitingPhotos(report).length > 0 : !report.refusal;

/** Whether to keep asking the backend about it. */
export const isFollowed = ({ progress, isHidden }: OwnReport): boolean =>
  progress !== undefined && !isFinal(progress.furthest) && !isHidden;

/** Unsent reports first, then newest first. */
export function inListOrder(reports: readonly OwnReport[]): OwnReport[] {
  return [...reports].sort((a, b) => Number(isUnsent(b)) - Number(isUnsent(a)) || b.savedAt - a.savedAt);
}
