import * as v from 'valibot';
import { SERVER_STATUSES } from '../../../contract/incidents';
import type { Incident, IncidentAction, IncidentStatus } from '../../../contract/replies/incidents';

export const StatusSchema = v.picklist([...SERVER_STATUSES, 'UNKNOWN']);

export const ActionSchema = v.object({
  at: v.optional(v.string()),
  status: v.optional(StatusSchema),
  note: v.optional(v.string()),
  noteHi: v.optional(v.string()),
});

/** All that has been heard of one incident. Replies merge into it in any order, to the same result. */
export const ProgressSchema = v.object({
  furthest: v.picklist(SERVER_STATUSES),
  /** The newest reply's status, which may be one that this release does not know. */
  newest: v.object({ status: StatusSchema, at: v.number() }),
  /** By the backend's clock. A receipt does not give it. */
  createdAt: v.optional(v.number()),
  actions: v.array(ActionSchema),
  photoUrls: v.array(v.string()),
});

export type Progress = v.InferOutput<typeof ProgressSchema>;

/** An unknown status ranks below every known one. */
export const rankOf = (status: IncidentStatus | undefined): number =>
  (SERVER_STATUSES as readonly unknown[]).indexOf(status);

export const isFinal = (status: string): boolean => status === 'RESOLVED' || status === 'REJECTED';

export function statusOf({ furthest, newest }: Progress): IncidentStatus {
  return newest.status === 'UNKNOWN' && !isFinal(furthest) ? 'UNKNOWN' : furthest;
}

export function progressAt(status: IncidentStatus, at: number): Progress {
  const furthest = status === 'UNKNOWN' ? 'SUBMITTED' : status;
  return { furthest, newest: { status, at }, actions: [], photoUrls: [] };
}

export const timeOf = ({ at }: IncidentAction): number | undefined =>
  at === undefined ? undefined : Date.parse(at);

const identityOf = (action: IncidentAction): string =>
  `${timeOf(action)} ${action.status} ${action.note ?? ''}`;

/** An action that gives no time goes after those of its status and of earlier ones. */
function inTimeOrder(actions: IncidentAction[]): IncidentAction[] {
  if (actions.length < 2) return actions;
  const distinct = new Map<string, IncidentAction>();
  for (const action of actions) {
    const identity = identityOf(action);
    if (!distinct.get(identity)?.noteHi) distinct.set(identity, action);
  }
  const placeOf = (action: IncidentAction): number =>
    timeOf(action) ??
    Math.max(
      0,
      ...actions.map((other) =>
        !action.status || rankOf(other.status) <= rankOf(action.status) ? (timeOf(other) ?? 0) + 1 : 0,
      ),
    );
  return [...distinct]
    .map(([identity, action]) => ({ identity, action, place: placeOf(action) }))
    .sort(
      (a, b) =>
        a.place - b.place ||
        rankOf(a.action.status) - rankOf(b.action.status) ||
        (a.identity < b.identity ? -1 : 1),
    )
    .map(({ action }) => action);
}

export function progressOf({
  status,
  createdAt,
  updatedAt = createdAt,
  actions,
  photoUrls,
}: Incident): Progress {
  return {
    ...progressAt(status, Date.parse(updatedAt)),
    createdAt: Date.parse(createdAt),
    actions: inTimeOrder(actions),
    photoUrls,
  };
}

/** Gives `known` itself when nothing was learnt, so that nothing is redrawn or written. */
export function mergeProgress(known: Progress, heard: Progress): Progress {
  const newerBy =
    heard.newest.at - known.newest.at || rankOf(heard.newest.status) - rankOf(known.newest.status);
  const hasBetterPhotos = (heard.photoUrls.length - known.photoUrls.length || newerBy || 1) > 0;
  const merged: Progress = {
    furthest: rankOf(heard.furthest) > rankOf(known.furthest) ? heard.furthest : known.furthest,
    newest: newerBy > 0 ? heard.newest : known.newest,
    createdAt: heard.createdAt ?? known.createdAt,
    actions: inTimeOrder([...known.actions, ...heard.actions]),
    photoUrls: hasBetterPhotos ? heard.photoUrls : known.photoUrls,
  };
  const isSame = (field: string): boolean =>
    JSON.stringify(merged[field as keyof Progress]) === JSON.stringify(known[field as keyof Progress]);
  return Object.keys(merged).every(isSame) ? known : merged;
}

/** The backend's own record of receiving the report. A note that came any later is the operator's. */
export function receiptActionOf({
  actions: [first],
  createdAt = Infinity,
}: Progress): IncidentAction | undefined {
  return first?.status === 'SUBMITTED' && (!first.note || timeOf(first)! <= createdAt) ? first : undefined;
}

/** What the operator has done, oldest first. */
export function operatorActionsOf(progress: Progress): IncidentAction[] {
  return receiptActionOf(progress) ? progress.actions.slice(1) : progress.actions;
}

/** The latest note, unless it is an earlier step's: "On the way" would misdescribe a report that was then closed. */
export function currentNoteOf(progress: Progress | undefined): IncidentAction | undefined {
  const latest = progress?.actions.filter((action) => action.note).pop();
  return latest && (!latest.status || latest.status === statusOf(progress!)) ? latest : undefined;
}

/** What the reporter would want to be told: a new status, and each new note from the operator. */
export function newsBetween(before: Progress, after: Progress): { notes: IncidentAction[] } | undefined {
  const known = new Set(before.actions.map(identityOf));
  const notes = operatorActionsOf(after).filter((action) => action.note && !known.has(identityOf(action)));
  return notes.length > 0 || statusOf(before) !== statusOf(after) ? { notes } : undefined;
}
