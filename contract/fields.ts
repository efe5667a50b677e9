import * as v from 'valibot';

export const DIRECTIONS = ['UP', 'DOWN'] as const;
/** UP is increasing chainage. */
export type Direction = (typeof DIRECTIONS)[number];

export const Id = v.pipe(v.string(), v.nonEmpty());
export const Finite = v.pipe(v.number(), v.finite());
export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const LatLngSchema = v.object({ lat: Latitude, lng: Longitude });
export type LatLng = v.InferOutput<typeof LatLngSchema>;

// Date.parse rolls 30 February into March, so the day has to survive a round trip.
const isOnCalendar = (day: string): boolean => new Date(day).toJSON()?.slice(0, 10) === day;

/** YYYY-MM-DD. Such dates sort as text. */
export const CalendarDate = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isOnCalendar, 'Not a day on the calendar'),
);

/** ISO 8601 with any offset. Compare these with Date.parse, never as text. */
export const Instant = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/,
    'Not an ISO 8601 time with an offset',
  ),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Not a real time'),
);

/** Its length is counted in code points. */
export const textOfAtMost = (length: number, message = `At most ${length} characters`) =>
  v.pipe(
    v.string(),
    v.check((text) => [...text].length <= length, message),
  );

/** A value that may be absent or null on the wire, and is undefined once parsed. */
export function maybe<S extends v.GenericSchema>(schema: S) {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value): v.InferOutput<S> | undefined => value ?? undefined),
    ),
  );
}

export const ErrorReplySchema = v.object({ message: v.string() });
