import * as v from 'valibot';
import { DIRECTIONS, LatLngSchema, type LatLng } from '../../../contract/fields';
import { Description, INCIDENT_TYPES, type NewIncident } from '../../../contract/incidents';
import { toKm } from '../road/chainage';
import type { RoadLine } from '../road/roadLine';
import { MINUTE_MS } from '../time';
import { readMobileNumber } from './typedNumbers';

const PLACE_HOLDS_FOR_MS = 30 * MINUTE_MS;
const COORDINATE_DECIMALS = 7;

export const DraftSchema = v.object({
  /** Becomes the report's key, which is its idempotency key. */
  key: v.string(),
  startedAt: v.number(),
  type: v.optional(v.picklist(INCIDENT_TYPES)),
  /** Set once by GPS, then moved only by the user's hand. */
  point: v.optional(LatLngSchema),
  direction: v.optional(v.picklist(DIRECTIONS)),
  /** When the place was last set or said to hold. */
  placedAt: v.optional(v.number()),
  description: v.string(),
  phone: v.string(),
  /** File names, never paths: iOS moves the documents folder on update. */
  photos: v.array(v.string()),
});

export type Draft = v.InferOutput<typeof DraftSchema>;
export type DraftField = 'type' | 'place' | 'description' | 'phone';

export const blankDraft = (key: string, now: number): Draft => ({
  key,
  startedAt: now,
  description: '',
  phone: '',
  photos: [],
});

export const isPlaceOld = ({ placedAt }: Draft, now: number): boolean =>
  placedAt !== undefined && Math.abs(now - placedAt) > PLACE_HOLDS_FOR_MS;

/** The fields that stand in the way of Submit, in the form's order. */
export function faultsIn(draft: Draft): DraftField[] {
  const isFaulty: Record<DraftField, boolean> = {
    type: !draft.type,
    place: !draft.point,
    description: !v.is(Description, draft.description.trim()),
    phone: draft.phone.trim() !== '' && !readMobileNumber(draft.phone),
  };
  return (Object.keys(isFaulty) as DraftField[]).filter((field) => isFaulty[field]);
}

const rounded = ({ lat, lng }: LatLng): LatLng => ({
  lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
  lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
});

/** What goes to the patrol, or undefined while the draft has faults. Off the road it has no km or direction. */
export function contentOf(draft: Draft, line: RoadLine): NewIncident | undefined {
  if (!draft.type || !draft.point || faultsIn(draft).length > 0) return undefined;
  const snap = line.snap(draft.point);
  return {
    type: draft.type,
    ...rounded(draft.point),
    chainageKm: snap && toKm(snap.chainageM),
    direction: snap && draft.direction,
    description: draft.description.trim(),
    callbackPhone: readMobileNumber(draft.phone),
    observedAt: new Date(draft.startedAt).toISOString(),
  };
}

/** A refused report, back in the form under a new key. */
export function draftFrom(content: NewIncident, photos: string[], key: string, now: number): Draft {
  return {
    ...blankDraft(key, content.observedAt ? Date.parse(content.observedAt) : now),
    type: content.type,
    point: { lat: content.lat, lng: content.lng },
    direction: content.direction,
    placedAt: now,
    description: content.description ?? '',
    phone: content.callbackPhone ?? '',
    photos,
  };
}
