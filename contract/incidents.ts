import * as v from 'valibot';
import { DIRECTIONS, Finite, Id, Instant, LatLngSchema, maybe, textOfAtMost } from './fields';
import { MAX_DESCRIPTION_LENGTH } from './limits';

export const INCIDENT_TYPES = ['ACCIDENT', 'BREAKDOWN', 'FIRE', 'OBSTRUCTION', 'ANIMAL', 'OTHER'] as const;
export type IncidentType = (typeof INCIDENT_TYPES)[number];

/** The statuses that a backend gives. QUEUED exists only on the phone. */
export const SERVER_STATUSES = [
  'SUBMITTED',
  'ACKNOWLEDGED',
  'TEAM_DISPATCHED',
  'RESOLVED',
  'REJECTED',
] as const;
export type ServerStatus = (typeof SERVER_STATUSES)[number];

export const INSTALL_ID_HEADER = 'X-Install-Id';
export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

export const Description = textOfAtMost(MAX_DESCRIPTION_LENGTH);
export const MobileNumber = v.pipe(
  v.string(),
  v.regex(/^[6-9]\d{9}$/, 'Not a 10-digit Indian mobile number'),
);

/** The fields of POST /incidents, which travel as multipart text beside `photos`. Absent ones are left out. */
export const NewIncidentSchema = v.object({
  type: v.picklist(INCIDENT_TYPES),
  ...LatLngSchema.entries,
  chainageKm: v.optional(Finite),
  direction: v.optional(v.picklist(DIRECTIONS)),
  description: v.optional(Description),
  callbackPhone: v.optional(MobileNumber),
  observedAt: v.optional(Instant),
});

export const IncidentActionSchema = v.object({
  at: Instant,
  status: v.picklist(SERVER_STATUSES),
  note: maybe(v.string()),
  noteHi: maybe(v.string()),
});

/** A public record as a backend should send it: it holds no installId and no callbackPhone. */
export const PublicIncidentSchema = v.object({
  id: Id,
  ref: Id,
  type: v.picklist(INCIDENT_TYPES),
  ...LatLngSchema.entries,
  chainageKm: maybe(Finite),
  direction: maybe(v.picklist(DIRECTIONS)),
  description: maybe(v.string()),
  photoUrls: v.nullish(v.array(v.string()), []),
  status: v.picklist(SERVER_STATUSES),
  actions: v.nullish(v.array(IncidentActionSchema), []),
  createdAt: Instant,
  updatedAt: Instant,
});

export const ReceiptSchema = v.pick(PublicIncidentSchema, ['id', 'ref', 'status']);

export type NewIncident = v.InferOutput<typeof NewIncidentSchema>;
export type PublicIncident = v.InferOutput<typeof PublicIncidentSchema>;
