import * as v from 'valibot';
import { DIRECTIONS, LatLngSchema, type LatLng } from '../../../contract/fields';
import { Description, INCIDENT_TYPES, type NewIncident } from '../../../contract/incidents';
import { OwnMessageSchema } from '../outbox/messages';
import { photosThatAre, type OwnReport } from '../outbox/ownReport';
import { toKm } from '../road/chainage';
import { metresBetween } from '../road/polyline';
import type { RoadLine } from '../road/roadLine';
import { MINUTE_MS } from '../time';
import { blurred, unblurred } from './blur';
import { readMobileNumber, withoutMobileNumbers } from './typedNumbers';

const LEFT_AFTER_MS = 5 * MINUTE_MS;
const STILL_THERE = { withinM: 500, forMs: 30 * MINUTE_MS };

/** A report that has started. Its times are by the phone's own clock. */
export const DraftSchema = v.object({
  /** Becomes the report's key, which is its idempotency key. */
  key: v.string(),
  startedAt: v.number(),
  /** When the user last changed it. */
  touchedAt: v.number(),
  /** Set once it has been left alone, which a later change does not undo. */
  absence: v.optional(v.picklist(['unanswered', 'answered'])),
  type: v.optional(v.picklist(INCIDENT_TYPES)),
  /** Set once by GPS, then moved only by the user's hand. */
  point: v.optional(LatLngSchema),
  /** `held`: the user asked to keep the place that GPS gave. */
  placedBy: v.optional(v.picklist(['gps', 'held', 'hand'])),
  direction: v.optional(v.picklist(DIRECTIONS)),
  isDirectionChosen: v.optional(v.boolean()),
  description: v.string(),
  phone: v.string(),
  /** File names, never paths: iOS moves the documents folder on update. */
  photos: v.array(v.string()),
  /** The refused report that it was made from, with what had been written about that. */
  replaces: v.optional(v.object({ key: v.string(), messages: v.array(OwnMessageSchema) })),
});

export type Draft = v.InferOutput<typeof DraftSchema>;
export type DraftField = 'type' | 'place' | 'description' | 'phone';

export const blankDraft = (key: string, now: number): Draft => ({
  key,
  startedAt: now,
  touchedAt: now,
  description: '',
  phone: '',
  photos: [],
});

/** Whether the user has put anything into it. What GPS put there does not count. */
export function holdsSomething({
  type,
  description,
  phone,
  photos,
  placedBy = 'gps',
  isDirectionChosen,
}: Draft): boolean {
  return !!(type || description || phone || photos.length > 0 || placedBy !== 'gps' || isDirectionChosen);
}

export const wasLeft = ({ absence, touchedAt }: Draft, now: number): boolean =>
  absence === 'unanswered' || Math.abs(now - touchedAt) >= LEFT_AFTER_MS;

export const touched = (draft: Draft, now: number): Draft => ({
  ...draft,
  touchedAt: now,
  absence: wasLeft(draft, now) ? 'unanswered' : draft.absence,
});

/** Whether a fix near its place would spare the user the question. */
export const isRecent = ({ point, startedAt }: Draft, now: number): boolean =>
  point !== undefined && Math.abs(now - startedAt) < STILL_THERE.forMs;

/** Whether the user has to choose between its place and time, and here and now. */
export function needsAnswer(draft: Draft, now: number, here: LatLng | undefined): boolean {
  const isStillThere =
    here && isRecent(draft, now) && metresBetween(here, draft.point!) <= STILL_THERE.withinM;
  return wasLeft(draft, now) && !isStillThere;
}

/** The fields that stand in the way of Submit, in the form's order. */
export function faultsIn(draft: Draft): DraftField[] {
  const isFaulty: Partial<Record<DraftField, boolean>> = {
    type: !draft.type,
    place: !draft.point,
    description: !v.is(Description, draft.description.trim()),
    phone: draft.phone.trim() !== '' && !readMobileNumber(draft.phone),
  };
  return (Object.keys(isFaulty) as DraftField[]).filter((field) => isFaulty[field]);
}

/** What goes to the patrol, or undefined while the draft has faults. Off the road it has no km or direction. */
export function contentOf(draft: Draft, line: RoadLine): NewIncident | undefined {
  if (!draft.type || !draft.point || faultsIn(draft).length > 0) return undefined;
  const snap = line.snap(draft.point);
  const { text, numbers } = withoutMobileNumbers(draft.description);
  return {
    type: draft.type,
    ...blurred(draft.point, draft.key),
    chainageKm: snap && toKm(snap.chainageM),
    direction: snap && draft.direction,
    description: text,
    callbackPhone: readMobileNumber(draft.phone) ?? numbers[0],
    observedAt: new Date(draft.startedAt).toISOString(),
  };
}

/** A refused report, back in the form under a new key. Its place and time are the user's own choice. */
export function draftFrom(report: OwnReport, key: string, now: number, correctionMs = 0): Draft {
  const { content, key: oldKey, messages } = report;
  // Back to the phone's clock, since Submit will correct it again.
  const shiftMs = report.isClockUnchecked ? 0 : correctionMs;
  return {
    ...blankDraft(key, now),
    startedAt: content.observedAt ? Date.parse(content.observedAt) - shiftMs : now,
    type: content.type,
    point: unblurred(content, oldKey),
    placedBy: 'held',
    direction: content.direction,
    description: content.description ?? '',
    phone: content.callbackPhone ?? '',
    photos: photosThatAre(report, 'waiting'),
    replaces: { key: oldKey, messages },
  };
}
