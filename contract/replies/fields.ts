// How ordinary servers spell a value. The strict schemas, which the stand-in and check-backend use, allow none of this.
import * as v from 'valibot';
import { CalendarDate, Finite, Id, Instant, Latitude, Longitude } from '../fields';

const respelt = <S extends v.GenericSchema>(respell: (value: unknown) => unknown, schema: S) =>
  v.pipe(v.unknown(), v.transform(respell), schema as v.GenericSchema<unknown, v.InferOutput<S>>);

const asText = (value: unknown): unknown => (typeof value === 'number' ? String(value) : value);

// Number() alone would read "" as 0 and "0x10" as 16.
const asNumber = (value: unknown): unknown =>
  typeof value === 'string' && /^\s*[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?\s*$/i.test(value)
    ? Number(value)
    : value;

const asEnum = (value: unknown): unknown =>
  typeof value === 'string' ? value.trim().toUpperCase().replace(/[ -]/g, '_') : value;

const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(\.\d{1,3})?\d* ?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/i;

/** In the one form that every engine's Date.parse has to read. A time with no offset is India's. */
function asInstant(value: unknown): unknown {
  const parts = typeof value === 'string' && TIME.exec(value.trim());
  if (!parts) return value;
  const [, day, time, seconds = ':00', fraction, utc, hours, minutes = '00'] = parts;
  const offset = utc ? 'Z' : hours ? `${hours}:${minutes}` : '+05:30';
  return `${day}T${time}${seconds}${fraction?.padEnd(4, '0') ?? ''}${offset}`;
}

const INDIA_OFFSET_MS = 330 * 60_000;

/** A date column often comes as its midnight, in some zone or none. */
function asDate(value: unknown): unknown {
  const instant = asInstant(value);
  return v.is(Instant, instant)
    ? new Date(Date.parse(instant) + INDIA_OFFSET_MS).toJSON().slice(0, 10)
    : value;
}

export const looseText = <S extends v.GenericSchema<string>>(schema: S) => respelt(asText, schema);
export const looseNumber = <S extends v.GenericSchema<number>>(schema: S) => respelt(asNumber, schema);
export const looseEnum = <const Options extends readonly string[]>(options: Options) =>
  respelt(asEnum, v.picklist(options));

export const LooseText = looseText(v.string());
export const LooseId = looseText(Id);
export const LooseFinite = looseNumber(Finite);
export const LooseInstant = respelt(asInstant, Instant);
export const LooseDate = respelt(asDate, CalendarDate);
export const looseLatLng = { lat: looseNumber(Latitude), lng: looseNumber(Longitude) };

/** An optional field. Absent, null, "" or unreadable, it is left blank, and its record stays. */
export const orBlank = <S extends v.GenericSchema>(schema: S) =>
  v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value): v.InferOutput<S> | undefined => {
        if (value === null || value === '') return undefined;
        const parsed = v.safeParse(schema, value);
        return parsed.success ? parsed.output : undefined;
      }),
    ),
  );

/** A list as it was read. What could not be read is counted, and never taken for "none". */
export interface Rows<Row> {
  rows: Row[];
  unreadable: number;
}

/** From each row's reading, which is undefined where it failed. Undefined if rows came and none could be read. */
export function countRows<Row>(readings: readonly (Row | undefined)[]): Rows<Row> | undefined {
  const rows = readings.filter((row) => row !== undefined);
  return rows.length === 0 && readings.length > 0
    ? undefined
    : { rows, unreadable: readings.length - rows.length };
}

export function readRow<S extends v.GenericSchema>(schema: S, row: unknown): v.InferOutput<S> | undefined {
  const parsed = v.safeParse(schema, row, { abortEarly: true });
  return parsed.success ? parsed.output : undefined;
}
