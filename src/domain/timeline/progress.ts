import * as v from 'valibot';
import {
  ActionReplySchema,
  SERVER_STATUSES,
  type Incident,
  type IncidentAction,
  type IncidentStatus,
} from '../../../contract/incidents';

/** All that has been heard of one incident. Replies merge into it in any order, to the same result. */
export const ProgressSchema = v.object({
  furthest: v.picklist(SERVER_STATUSES),
  /** The newest reply's status, which may be one that this release does not know. */
  newest: v.object({ status: v.picklist([...SERVER_STATUSES, 'UNKNOWN']), at: v.number() }),
  actions: v.array(ActionReplySchema),
  photoUrls: v.array(v.string()),
});

export type Progress = v.InferOutput<typeof ProgressSchema>;

/** An unknown status ranks below every known one. */
export const rankOf = (status: IncidentStatus): number =>
  (SERVER_STATUSES as readonly string[]).indexOf(status);

export const isFinal = (status: string): boolean => status === 'RESOLVED' || status === 'REJECTED';

export function statusOf({ furthest, newest }: Progress): IncidentStatus {
  return newest.status === 'UNKNOWN' && !isFinal(furthest) ? 'UNKNOWN' : furthest;
}

export function progressAt(status: IncidentStatus, at: number): Progress {
  const furthest = status === 'UNKNOWN' ? 'SUBMITTED' : status;
  return { furthest, newest: { status, at }, actions: [], photoUrls: [] };
}

const identityOf = ({ at, status, note = '' }: IncidentAction): string =>
  `${Date.parse(at)} ${status} ${note}`;

function inTimeOrder(actions: IncidentAction[]): IncidentAction[] {
  const distinct = new Map<string, IncidentAction>();
  for (const action of actions) {
    const identity = identityOf(action);
    if (!distinct.get(identity)?.noteHi) distinct.set(identity, action);
  }
  return [...distinct.values()].sort(
    (a, b) =>
      Date.parse(a.at) - Date.parse(b.at) ||
      rankOf(a.status) - rankOf(b.status) ||
      (identityOf(a) < identityOf(b) ? -1 : 1),
  );
}

export function progressOf({ status, updatedAt, actions, photoUrls }: Incident): Progress {
  return { ...progressAt(status, Date.parse(updatedAt)), actions: inTimeOrder(actions), photoUrls };
}

/** Gives `known` itself when nothing was learnt, so that nothing is redrawn or written. */
export function mergeProgress(known: Progress, heard: Progress): Progress {
  const newerBy =
    heard.newest.at - known.newest.at || rankOf(heard.newest.status) - rankOf(known.newest.status);
  const hasBetterPhotos = (heard.photoUrls.length - known.photoUrls.length || newerBy || 1) > 0;
  const merged: Progress = {
    furthest: rankOf(heard.furthest) > rankOf(known.furthest) ? heard.furthest : known.furthest,
    newest: newerBy > 0 ? heard.newest : known.newest,
    actions: inTimeOrder([...known.actions, ...heard.actions]),
    photoUrls: hasBetterPhotos ? heard.photoUrls : known.photoUrls,
  };
  return JSON.stringify(merged) === JSON.stringify(known) ? known : merged;
}

/** The backend's own record of receiving the report, which is not the operator's doing. */
export const receiptActionOf = ({ actions }: Progress): IncidentAction | undefined =>
  actions.find((action) => action.status === 'SUBMITTED');

export const latestNoteOf = ({ actions }: Progress): IncidentAction | undefined =>
  actions.filter((action) => action.note).pop();

/** The latest note, unless it is an earlier step's: "On the way" would misdescribe a report that was then closed. */
export function currentNoteOf(progress: Progress | undefined): IncidentAction | undefined {
  const latest = progress && latestNoteOf(progress);
  return latest && latest.status === statusOf(progress) ? latest : undefined;
}

/** Whether the reporter would want to be told: a new status, or a new latest note from the operator. */
export function isNews(before: Progress, after: Progress): boolean {
  const note = latestNoteOf(after);
  const hasNewNote =
    note !== undefined &&
    note !== receiptActionOf(after) &&
    !before.actions.some((action) => identityOf(action) === identityOf(note));
  return hasNewNote || statusOf(before) !== statusOf(after);
}
