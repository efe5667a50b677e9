// A bad row must never let an older or a reverse fare stand in for it, so it takes those with it.
import * as v from 'valibot';
import { Rupees, VEHICLE_CLASSES, type PairRate, type Rate } from '../reference';
import { LooseDate, looseEnum, LooseId, looseNumber, orBlank } from './fields';
import { mapStepwise, type Steps } from './stepwise';

const Fare = looseNumber(Rupees);
const everyFare = { vehicleClass: looseEnum(VEHICLE_CLASSES), single: Fare, effectiveFrom: LooseDate };
export const RATE_FIELDS = { ...everyFare, plazaId: LooseId, returnTrip: Fare, monthly: Fare };
export const PAIR_RATE_FIELDS = {
  ...everyFare,
  entryId: LooseId,
  exitId: LooseId,
  returnTrip: orBlank(Fare),
  monthly: orBlank(Fare),
};

/** Such as TWO_WHEELER. A label like "Car/Jeep/Van" could be any class of ours. */
const OtherClass = v.pipe(v.string(), v.regex(/^[a-z]\w*$/i));
const ANY_CLASS = '*';

type Reading<Row> = { isWhole: true; fields: Row } | { isWhole: false; fields: Partial<Row> };

/** Gives what can be read of a row. A tariff repeats a few ids, dates and fares, so each is parsed only once. */
function rowReader<Row>(schemas: v.ObjectEntries): (row: Record<string, unknown> | null) => Reading<Row> {
  const columns = Object.entries(schemas).map(([name, schema]) => ({
    name,
    schema,
    seen: new Map<unknown, v.SafeParseResult<typeof schema>>(),
  }));
  return (row) => {
    const fields: Record<string, unknown> = {};
    let isWhole = true;
    for (const { name, schema, seen } of columns) {
      const value = row?.[name];
      let parsed = seen.get(value);
      if (!parsed) seen.set(value, (parsed = v.safeParse(schema, value)));
      if (parsed.success) fields[name] = parsed.output;
      else isWhole = false;
    }
    return { isWhole, fields } as Reading<Row>;
  };
}

export interface FaresRead<Row> {
  rows: Row[];
  /** The plazas or pairs that had a bad row. Undefined stands for a row that names none. */
  spoilt: (string | undefined)[];
}

function* readFares<Row extends Rate | PairRate>(
  served: unknown[],
  schemas: v.ObjectEntries,
  subjectOf: (row: Partial<Row>) => string | undefined,
): Steps<FaresRead<Row>> {
  const read = rowReader<Row>(schemas);
  const whole: Row[] = [];
  const spoiltClasses = new Map<string | undefined, Set<string>>();
  for (const row of served as (Record<string, unknown> | null)[]) {
    const { isWhole, fields } = read(row);
    if (isWhole) {
      whole.push(fields);
    } else {
      const classes = spoiltClasses.get(subjectOf(fields)) ?? new Set();
      if (fields.vehicleClass) classes.add(fields.vehicleClass);
      else if (!v.is(OtherClass, row?.vehicleClass)) classes.add(ANY_CLASS);
      spoiltClasses.set(subjectOf(fields), classes);
    }
    yield;
  }
  if (spoiltClasses.size === 0) return { rows: whole, spoilt: [] };

  const isSpoilt = yield* mapStepwise(whole, (row) => {
    const classes = spoiltClasses.get(subjectOf(row));
    return classes?.has(row.vehicleClass) || classes?.has(ANY_CLASS);
  });
  return { rows: whole.filter((_, index) => !isSpoilt[index]), spoilt: [...spoiltClasses.keys()] };
}

export const readRates = (served: unknown[]): Steps<FaresRead<Rate>> =>
  readFares<Rate>(served, RATE_FIELDS, ({ plazaId }) => plazaId);

export const readPairRates = (served: unknown[]): Steps<FaresRead<PairRate>> =>
  readFares<PairRate>(
    served,
    PAIR_RATE_FIELDS,
    ({ entryId, exitId }) => entryId && exitId && [entryId, exitId].sort().join('\n'),
  );
