import * as v from 'valibot';
import { CalendarDate, DIRECTIONS, Finite, Id, LatLngSchema, maybe } from './fields';

export const VEHICLE_CLASSES = ['CAR', 'LCV', 'BUS_TRUCK', 'THREE_AXLE', 'HCM_EME', 'OVERSIZED'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export const AMENITY_CATEGORIES = [
  'ATM',
  'HOSPITAL',
  'RESTAURANT',
  'POLICE',
  'TOLL_PLAZA',
  'WORKSHOP',
  'FUEL',
] as const;
export type AmenityCategory = (typeof AMENITY_CATEGORIES)[number];

export const CONTACT_ROLES = ['CONTROL', 'POLICE', 'HELPLINE'] as const;
export type ContactRole = (typeof CONTACT_ROLES)[number];

/** LHS is the side of the UP carriageway. */
export const SIDES = ['LHS', 'RHS', 'BOTH'] as const;
export const PHOTO_UPLOAD_FEATURE = 'photoUpload';
export const MESSAGES_FEATURE = 'messages';

export const Rupees = v.pipe(Finite, v.minValue(0));
export const Positive = v.pipe(Finite, v.gtValue(0));
const placeOnRoad = {
  id: Id,
  name: v.string(),
  nameHi: maybe(v.string()),
  chainageKm: Finite,
  ...LatLngSchema.entries,
};

export const InterchangeSchema = v.object({ ...placeOnRoad, order: v.pipe(v.number(), v.integer()) });

export const PlazaSchema = v.object({
  ...placeOnRoad,
  direction: maybe(v.picklist([...DIRECTIONS, 'BOTH'])),
});

export const RateSchema = v.object({
  plazaId: Id,
  vehicleClass: v.picklist(VEHICLE_CLASSES),
  single: Rupees,
  returnTrip: Rupees,
  monthly: Rupees,
  effectiveFrom: CalendarDate,
});

/** A fare by entry and exit. It serves both directions, unless the reverse has a row of its own. */
export const PairRateSchema = v.object({
  entryId: Id,
  exitId: Id,
  vehicleClass: v.picklist(VEHICLE_CLASSES),
  single: Rupees,
  returnTrip: maybe(Rupees),
  monthly: maybe(Rupees),
  effectiveFrom: CalendarDate,
});

export const SegmentSchema = v.object({
  fromChainage: Finite,
  toChainage: Finite,
  speedLimitKmh: v.object(v.entriesFromList(VEHICLE_CLASSES, maybe(Positive))),
  avgSpeedKmh: Positive,
});

export const AmenitySchema = v.object({
  ...placeOnRoad,
  category: v.picklist(AMENITY_CATEGORIES),
  side: v.picklist(SIDES),
  phone: maybe(v.string()),
});

export const ContactSchema = v.object({
  role: v.picklist(CONTACT_ROLES),
  label: v.string(),
  labelHi: maybe(v.string()),
  number: v.pipe(v.string(), v.regex(/\d/, 'Not a phone number')),
});

const EndNames = v.object({ UP: v.string(), DOWN: v.string() });

/** The body of GET /reference, and of a road file, with every row valid. */
export const ReferenceSchema = v.object({
  version: Finite,
  name: maybe(v.string()),
  nameHi: maybe(v.string()),
  attribution: maybe(v.string()),
  /** The app labels a road that sets this as demo data. */
  demo: maybe(v.boolean()),
  towards: maybe(EndNames),
  towardsHi: maybe(EndNames),
  monthlyTripCap: maybe(v.pipe(Positive, v.integer())),
  annualPass: maybe(v.object({ price: Rupees, crossings: v.pipe(Positive, v.integer()) })),
  features: maybe(v.array(v.string())),
  /** Takes the SMS that a reporter with no data sends. */
  smsNumber: maybe(v.string()),
  interchanges: v.pipe(v.array(InterchangeSchema), v.minLength(2, 'A road needs at least two interchanges')),
  plazas: v.array(PlazaSchema),
  rates: v.array(RateSchema),
  pairRates: maybe(v.array(PairRateSchema)),
  segments: v.array(SegmentSchema),
  amenities: v.array(AmenitySchema),
  contacts: v.array(ContactSchema),
  line: maybe(v.array(LatLngSchema)),
});

/** What a build bundles, so that SOS and reporting work before the first download. Never the rates. */
export const RoadOutlineSchema = v.pick(ReferenceSchema, [
  'name',
  'nameHi',
  'attribution',
  'demo',
  'towards',
  'towardsHi',
  'interchanges',
  'plazas',
  'contacts',
  'smsNumber',
  'line',
]);

export type Interchange = v.InferOutput<typeof InterchangeSchema>;
export type Plaza = v.InferOutput<typeof PlazaSchema>;
export type Rate = v.InferOutput<typeof RateSchema>;
export type PairRate = v.InferOutput<typeof PairRateSchema>;
export type Segment = v.InferOutput<typeof SegmentSchema>;
export type Amenity = v.InferOutput<typeof AmenitySchema>;
export type Contact = v.InferOutput<typeof ContactSchema>;
export type Reference = v.InferOutput<typeof ReferenceSchema>;
export type RoadOutline = v.InferOutput<typeof RoadOutlineSchema>;
