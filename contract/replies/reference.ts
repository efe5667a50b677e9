import * as v from 'valibot';
import { DIRECTIONS } from '../fields';
import {
  AMENITY_CATEGORIES,
  CONTACT_ROLES,
  ContactSchema,
  Positive,
  Rupees,
  SIDES,
  VEHICLE_CLASSES,
  type Reference,
} from '../reference';
import { readPairRates, readRates } from './fares';
import {
  countRows,
  looseEnum,
  LooseFinite,
  LooseId,
  looseLatLng,
  looseNumber,
  LooseText,
  looseText,
  orBlank,
  readRow,
} from './fields';
import { allAtOnce, mapStepwise, type Steps } from './stepwise';

const Count = looseNumber(v.pipe(Positive, v.integer()));
const Speed = looseNumber(Positive);
const place = {
  id: LooseId,
  name: LooseText,
  nameHi: orBlank(LooseText),
  chainageKm: LooseFinite,
  ...looseLatLng,
};

/** An object whose keys are an enum's values, which may come in any case. */
const keyedByEnum = <S extends v.GenericSchema>(schema: S) =>
  v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((record): unknown =>
      Object.fromEntries(Object.entries(record).map(([key, value]) => [key.toUpperCase(), value])),
    ),
    schema as v.GenericSchema<unknown, v.InferOutput<S>>,
  );

export const InterchangeReply = v.object({ ...place, order: looseNumber(v.pipe(v.number(), v.integer())) });
export const PlazaReply = v.object({ ...place, direction: orBlank(looseEnum([...DIRECTIONS, 'BOTH'])) });
export const PointReply = v.object(looseLatLng);
export const SegmentReply = v.object({
  fromChainage: LooseFinite,
  toChainage: LooseFinite,
  speedLimitKmh: keyedByEnum(v.object(v.entriesFromList(VEHICLE_CLASSES, orBlank(Speed)))),
  avgSpeedKmh: Speed,
});
export const AmenityReply = v.object({
  ...place,
  category: looseEnum(AMENITY_CATEGORIES),
  side: looseEnum(SIDES),
  phone: orBlank(LooseText),
});
export const ContactReply = v.object({
  role: looseEnum(CONTACT_ROLES),
  label: v.fallback(LooseText, ''),
  labelHi: orBlank(LooseText),
  number: looseText(ContactSchema.entries.number),
});

/** A list whose rows are read later, a few at a time. */
export const UnreadRows = v.custom<unknown[]>(Array.isArray, 'Not a list');
const RowsOrNone = v.nullish(
  v.union(
    [
      UnreadRows,
      v.pipe(
        v.literal(''),
        v.transform(() => []),
      ),
    ],
    'Not a list',
  ),
  [],
);
const EndNames = orBlank(keyedByEnum(v.object({ UP: LooseText, DOWN: LooseText })));

/** GET /reference, with its lists still to be read by `readReference`. */
export const ServedReferenceSchema = v.object({
  version: LooseFinite,
  name: orBlank(LooseText),
  nameHi: orBlank(LooseText),
  attribution: orBlank(LooseText),
  demo: orBlank(v.boolean()),
  towards: EndNames,
  towardsHi: EndNames,
  monthlyTripCap: orBlank(Count),
  annualPass: orBlank(v.object({ price: looseNumber(Rupees), crossings: Count })),
  features: orBlank(v.array(LooseText)),
  smsNumber: orBlank(LooseText),
  interchanges: v.pipe(UnreadRows, v.minLength(2, 'A road needs at least two interchanges')),
  plazas: UnreadRows,
  rates: RowsOrNone,
  // Never left blank for being unreadable, which would make every trip free.
  pairRates: RowsOrNone,
  segments: UnreadRows,
  amenities: RowsOrNone,
  contacts: RowsOrNone,
  line: orBlank(UnreadRows),
});

export interface ReferenceReply extends Reference {
  unreadableAmenities: number;
  /** Plazas with a rate that could not be read. They charge, though no rate of theirs may be left. */
  spoiltPlazaIds: string[];
}

/** The reply cannot be used as a whole. Its message says why. */
export class UnusableReference extends Error {}

function refuse(reason: string): never {
  throw new UnusableReference(reason);
}

/** For a list from which a row cannot be left out: without a plaza, the toll would be too low. */
const readEvery = <S extends v.GenericSchema>(name: string, schema: S, rows: unknown[]) =>
  mapStepwise(rows, (row, index): v.InferOutput<S> => {
    const parsed = v.safeParse(schema, row, { abortEarly: true });
    if (parsed.success) return parsed.output;
    const [issue] = parsed.issues;
    return refuse(`${[name, index, v.getDotPath(issue) ?? []].flat().join('.')}: ${issue.message}`);
  });

const readEach = <S extends v.GenericSchema>(schema: S, rows: unknown[]) =>
  mapStepwise(rows, (row) => readRow(schema, row));

type Served = v.InferOutput<typeof ServedReferenceSchema>;
type Places = Pick<Reference, 'interchanges' | 'plazas'>;

function* readTariff(
  served: Served,
  { interchanges, plazas }: Places,
): Steps<Pick<ReferenceReply, 'rates' | 'pairRates' | 'spoiltPlazaIds'>> {
  const rates = yield* readRates(served.rates);
  const pairs = yield* readPairRates(served.pairRates);
  if (rates.spoilt.includes(undefined)) refuse('A bad row of rates names no plaza');
  if (pairs.spoilt.includes(undefined)) refuse('A bad row of pairRates names no entry and exit');

  const plazaIds = new Set(plazas.map(({ id }) => id));
  const interchangeIds = new Set(interchanges.map(({ id }) => id));
  const spoiltPlazaIds = [...plazaIds].filter((id) => rates.spoilt.includes(id));
  const hasRates = rates.rows.some(({ plazaId }) => plazaIds.has(plazaId));
  const hasPairs = pairs.rows.some(
    (row) => interchangeIds.has(row.entryId) && interchangeIds.has(row.exitId),
  );
  if (served.pairRates.length > 0 && !hasPairs)
    refuse('No readable row of pairRates is for its interchanges');
  if (served.rates.length > 0 && !hasRates && spoiltPlazaIds.length === 0)
    refuse('No row of rates is for one of its plazas');
  if (plazas.length > 0 && !hasRates && !hasPairs) refuse('It has plazas, and no fare that can be read');
  return { rates: rates.rows, pairRates: hasPairs ? pairs.rows : undefined, spoiltPlazaIds };
}

/** Throws UnusableReference. A bad rate, segment, amenity or contact does not cost the rest. */
export function* readReference(served: Served): Steps<ReferenceReply> {
  const interchanges = yield* readEvery('interchanges', InterchangeReply, served.interchanges);
  const plazas = yield* readEvery('plazas', PlazaReply, served.plazas);
  const { rates, pairRates, spoiltPlazaIds } = yield* readTariff(served, { interchanges, plazas });
  const segments =
    countRows(yield* readEach(SegmentReply, served.segments)) ?? refuse('No row of segments can be read');
  const amenities =
    countRows(yield* readEach(AmenityReply, served.amenities)) ?? refuse('No row of amenities can be read');
  const contacts = countRows(yield* readEach(ContactReply, served.contacts));
  const line = served.line && countRows(yield* readEach(PointReply, served.line));
  return {
    ...served,
    rates,
    pairRates,
    spoiltPlazaIds,
    interchanges,
    plazas,
    segments: segments.rows,
    amenities: amenities.rows,
    unreadableAmenities: amenities.unreadable,
    contacts: contacts?.rows ?? [],
    // With points left out it would cut corners, and still pass for surveyed.
    line: line?.unreadable === 0 ? line.rows : undefined,
  };
}

/** GET /reference as the app reads it, in one go. */
export const ReferenceReplySchema = v.pipe(
  ServedReferenceSchema,
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    try {
      return allAtOnce(readReference(dataset.value));
    } catch (error) {
      if (!(error instanceof UnusableReference)) throw error;
      addIssue({ message: error.message });
      return NEVER;
    }
  }),
);
